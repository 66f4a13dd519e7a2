import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBranchTime } from '../../hooks/useBranchTime';
import { device, useDrafts } from '../../stores';
import { confirm, errorMessage, IconButton, ListRow, RowGroup, Section, toast } from '../common';
import { offerTurningAway } from '../inspection/turn-away/open-turn-away';

export function Drafts() {
  const { t } = useTranslation();
  const ids = useDrafts((drafts) => drafts.map(({ id }) => id));
  if (ids.length === 0) return null;
  return (
    <Section title={t('home.drafts')} testID="drafts">
      <RowGroup>
        {ids.map((id) => (
          <DraftRow key={id} id={id} />
        ))}
      </RowGroup>
    </Section>
  );
}

// Home stays mounted under an inspection, whose draft changes with every tap: a row watches only what it shows.
function DraftRow({ id }: { id: string }) {
  const { t } = useTranslation();
  const branchTime = useBranchTime();
  const navigation = useNavigation();
  const summary = useDrafts((drafts) => {
    const draft = drafts.find((other) => other.id === id);
    return (
      draft && {
        plate: draft.plate,
        startedAt: draft.startedAt,
        branchId: draft.branchId,
        answered: draft.answers.length > 0,
      }
    );
  });
  if (!summary) return null;
  const { plate, startedAt, branchId, answered } = summary;

  const discard = async () => {
    if (!device().drafts.canDiscard(id)) return offerTurningAway(t, id);
    const question = {
      title: t('home.discard.question'),
      message: t('home.discard.message'),
      confirmLabel: t('home.discard.label'),
      destructive: true,
    };
    if (await confirm(question))
      await device()
        .drafts.discard(id)
        .catch((error: unknown) => toast(errorMessage(t, error)));
  };

  return (
    <ListRow
      icon="file-edit-outline"
      tone="warning"
      title={plate || t('home.noVehicleYet')}
      subtitle={t('home.startedAt', { time: branchTime(startedAt, branchId) })}
      onPress={() => navigation.navigate(answered ? 'ControlPoints' : 'InspectionDetails', { draftId: id })}
      action={
        <IconButton
          icon="trash-can-outline"
          label={t('home.discard.label')}
          onPress={discard}
          testID="discard-draft"
        />
      }
      testID="draft"
    />
  );
}
