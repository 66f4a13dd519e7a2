import { MANAGERS, type CorrectiveAction } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useFormat } from '../../hooks/useFormat';
import { useReader } from '../../hooks/useReader';
import { useApi, useUser } from '../../stores';
import { actionTitle } from '../actions/action-title';
import { ActionStatusBadge } from '../actions/ActionStatusBadge';
import { Button, errorMessage, ListRow, Section, Text } from '../common';
import { LongRowGroup } from '../inspection/LongRowGroup';

const MOST_ACTIONS = 1000;

export function ReportActions({ inspectionId, voided }: { inspectionId: string; voided: boolean }) {
  const reader = useReader();
  const { t } = reader;
  const api = useApi();
  const format = useFormat();
  const navigation = useNavigation();
  const manages = MANAGERS.includes(useUser().role);
  const { data, error } = useQuery({
    queryKey: ['actions', 'of-report', inspectionId, voided],
    queryFn: ({ signal }) => api.actions.list({ query: { inspectionId, limit: MOST_ACTIONS }, signal }),
  });

  const renderRow = (action: CorrectiveAction) => (
    <ListRow
      key={action.id}
      title={actionTitle(action, reader)}
      subtitle={[
        t(`actions.kind.${action.kind}`),
        action.ownerName,
        action.dueDate && format.day(action.dueDate),
      ]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => navigation.navigate('Action', { id: action.id })}
      testID="report-action"
    >
      <ActionStatusBadge action={action} />
    </ListRow>
  );
  return (
    <Section title={t('report.actions')} testID="report-actions">
      {data?.items.length ? (
        <LongRowGroup items={data.items} first={10} renderRow={renderRow} />
      ) : (
        <Text color="muted">
          {data ? t('report.noActions') : error ? errorMessage(t, error) : t('ui.loading')}
        </Text>
      )}
      {manages && !voided && (
        <Button
          variant="outline"
          icon="plus"
          label={t('report.addPreventive')}
          onPress={() => navigation.navigate('Action', { inspectionId })}
          testID="add-preventive-action"
        />
      )}
    </Section>
  );
}
