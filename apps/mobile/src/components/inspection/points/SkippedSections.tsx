import { countPointOf, placeName } from '@loadgate/shared';
import { Callout } from '../../common';
import { useChecklistState, useChecklistTools } from '../checklist/checklist-context';

/** Under a number of items that is 0: the sections that it takes away. */
export function SkippedSections({ pointId }: { pointId: string }) {
  const { reader } = useChecklistTools();
  const sections = useChecklistState(({ template }) => template.sections)
    .filter((section) => countPointOf(section) === pointId)
    .map((section) => placeName({ section }, reader))
    .join(reader.t('answer.separator'));
  if (!sections) return null;
  return (
    <Callout
      tone="warning"
      message={reader.t('checklist.repeat.none', { sections })}
      testID="skipped-sections"
    />
  );
}
