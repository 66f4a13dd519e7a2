import type { Kpis } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { goToTab } from '../../navigation/navigation-ref';
import { Columns, Icon, Row, Text } from '../common';
import { FigureCard } from './FigureCard';

export function RateFigures({ kpis }: { kpis: Kpis }) {
  const { t } = useTranslation();
  const format = useFormat();
  const percent = (rate: number | null) => (rate === null ? '—' : format.percent(rate));
  return (
    <Columns min={150}>
      {(['passRate', 'conditionScore'] as const).map((rate) => (
        <FigureCard
          key={rate}
          label={t(`kpis.${rate}`)}
          value={percent(kpis[rate])}
          testID={rate === 'passRate' ? 'pass-rate' : 'condition-score'}
        >
          <Previous
            text={percent(kpis.previous[rate])}
            change={
              kpis[rate] === null || kpis.previous[rate] === null ? 0 : kpis[rate] - kpis.previous[rate]
            }
          />
        </FigureCard>
      ))}
      <FigureCard label={t('kpis.submitted')} value={format.number(kpis.submitted)} testID="submitted">
        <Previous text={format.number(kpis.previous.submitted)} change={0} />
      </FigureCard>
      <FigureCard
        label={t('kpis.openActions')}
        value={format.number(kpis.openActions)}
        onPress={() => goToTab('Actions', { view: 'unfinished' })}
        testID="open-actions"
      />
      <FigureCard
        label={t('kpis.overdueActions')}
        value={format.number(kpis.overdueActions)}
        tone={kpis.overdueActions > 0 ? 'nok' : undefined}
        onPress={() => goToTab('Actions', { view: 'overdue' })}
        testID="overdue-actions"
      />
    </Columns>
  );
}

function Previous({ text, change }: { text: string; change: number }) {
  const { t } = useTranslation();
  const color = change === 0 ? 'muted' : change > 0 ? 'ok' : 'nok';
  return (
    <Row gap="xs">
      {change !== 0 && <Icon name={change > 0 ? 'arrow-up' : 'arrow-down'} size={16} color={color} />}
      <Text variant="meta" color={color} style={{ flexShrink: 1 }}>
        {t('kpis.previous', { value: text })}
      </Text>
    </Row>
  );
}
