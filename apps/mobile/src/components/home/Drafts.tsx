import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { device, useDrafts } from '../../stores';
import { confirm, errorMessage, IconButton, ListRow, RowGroup, Section, toast } from '../common';

export function Drafts() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const drafts = useDrafts();

  const discard = async (id: string) => {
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

  if (drafts.length === 0) return null;
  return (
    <Section title={t('home.drafts')} testID="drafts">
      <RowGroup>
        {drafts.map(({ id, plate, startedAt, answers }) => (
          <ListRow
            key={id}
            icon="file-edit-outline"
            tone="warning"
            title={plate || t('home.noVehicleYet')}
            subtitle={t('home.startedAt', { time: format.dateTime(startedAt) })}
            onPress={() =>
              navigation.navigate(answers.length > 0 ? 'ControlPoints' : 'InspectionDetails', { draftId: id })
            }
            action={
              <IconButton
                icon="trash-can-outline"
                label={t('home.discard.label')}
                onPress={() => discard(id)}
                testID="discard-draft"
              />
            }
            testID="draft"
          />
        ))}
      </RowGroup>
    </Section>
  );
}
