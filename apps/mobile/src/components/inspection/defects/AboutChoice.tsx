import { FAULT_SUBJECTS, subjectOf, type Check } from '@loadgate/shared';
import { ChipGroup, Stack, Text } from '../../common';
import { useChecklistState, useChecklistTools } from '../checklist/checklist-context';

/** Whom a NOK stays with, where neither its point nor its repeat says. */
export function AboutChoice({ check }: { check: Check }) {
  const { reader, change } = useChecklistTools();
  const { t } = reader;
  const hasTrailer = useChecklistState((state) => state.hasTrailer);
  const { point, instance, answer, recheck } = check;
  // A repair on the spot leaves no defect to place.
  if (recheck || answer.beforeRepair || subjectOf(point, instance, hasTrailer)) return null;
  const options = FAULT_SUBJECTS.filter((subject) => subject !== 'trailer' || hasTrailer).map((value) => ({
    value,
    label: t(value === 'load' ? 'recheck.about.load' : `holder.${value}`),
  }));
  return (
    <Stack gap="xs">
      <Text variant="meta" color="muted">
        {t('recheck.about.question')}
      </Text>
      <ChipGroup
        label={t('recheck.about.question')}
        options={options}
        value={answer.about}
        onChange={(about) => change(check, { about: about === answer.about ? undefined : about })}
        testID="about"
      />
    </Stack>
  );
}
