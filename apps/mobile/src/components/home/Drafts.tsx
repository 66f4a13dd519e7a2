import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { device, useDrafts } from '../../stores';
import { confirm, errorMessage, IconButton, ListRow, RowGroup, Section, toast } from '../common';

export function Drafts() {
  const { t } = useTranslation();
  const drafts = useDrafts();
  if (drafts.length === 0) return null;
  return (
    <Section title={t('home.drafts')} testID="drafts">
      <RowGroup>
        {drafts.map(({ id, plate, startedAt, answers }) => (
          <DraftRow key={id} id={id} plate={plate} startedAt={startedAt} answered={answers.length > 0} />
        ))}
      </RowGroup>
    </Section>
  );
}

interface DraftRowProps {
  id: string;
  plate: string;
  startedAt: string;
  answered: boolean;
}

// Home stays mounted under an inspection, whose draft changes with every tap.
const DraftRow = memo(function DraftRow({ id, plate, startedAt, answered }: DraftRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  const discard = async () => {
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
      subtitle={t('home.startedAt', { time: format.dateTime(startedAt) })}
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
});
