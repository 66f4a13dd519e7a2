import { ACTION_KINDS, ACTION_STATUSES, type Kpis } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Card, Columns, Row, Section, Text } from '../common';

export function ActionCounts({ counts }: { counts: Kpis['actionCounts'] }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('kpis.actionPlans')}>
      <Columns gap="lg">
        {ACTION_KINDS.map((kind) => (
          <Card key={kind} testID={`action-counts-${kind}`}>
            <Text variant="cardTitle">{t(`actions.kind.${kind}`)}</Text>
            {ACTION_STATUSES.map((status) => (
              <Row key={status} justify="space-between">
                <Text color="muted">{t(`actions.status.${status}`)}</Text>
                <Text bold>
                  {format.number(
                    counts.find((entry) => entry.kind === kind && entry.status === status)?.count ?? 0,
                  )}
                </Text>
              </Row>
            ))}
          </Card>
        ))}
      </Columns>
    </Section>
  );
}
