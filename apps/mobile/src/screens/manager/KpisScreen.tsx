import { kpiQuerySchema } from '@loadgate/shared';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipGroup,
  Columns,
  DateField,
  QueryState,
  Screen,
  SelectField,
  Text,
} from '../../components/common';
import { ActionCounts } from '../../components/kpis/ActionCounts';
import { periodEnding, PERIODS, type Period } from '../../components/kpis/periods';
import { Rankings } from '../../components/kpis/Rankings';
import { RateFigures } from '../../components/kpis/RateFigures';
import { isBackwards } from '../../components/reports/report-filters';
import { useFormat } from '../../hooks/useFormat';
import { device, useSession, useToday } from '../../stores';

export function KpisScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const branches = useSession((session) => session.branches);
  const [period, setPeriod] = useState<Period>('month');
  const [custom, setCustom] = useState(() => periodEnding(today, 'month'));
  const [branchId, setBranchId] = useState<string>();
  const range = period === 'custom' ? custom : periodEnding(today, period);
  const complete = kpiQuerySchema.safeParse(range).success && !isBackwards(range);
  const query = useQuery({
    queryKey: ['kpis', range, branchId],
    queryFn: ({ signal }) =>
      device()
        .api()
        .kpis.get({ query: { ...range, branchId }, signal }),
    enabled: complete,
  });

  return (
    <Screen
      testID="kpis-screen"
      title={t('nav.Kpis')}
      subtitle={complete ? `${format.day(range.from)} – ${format.day(range.to)}` : undefined}
      width="list"
    >
      <Columns min={420}>
        <ChipGroup
          label={t('kpis.period.label')}
          options={PERIODS.map((value) => ({ value, label: t(`kpis.period.${value}`) }))}
          value={period}
          onChange={setPeriod}
          testID="period"
        />
        {branches.length > 1 && (
          <SelectField
            hideLabel
            label={t('reportList.filter.branchId')}
            placeholder={t('kpis.allBranches')}
            options={branches.map(({ id, name }) => ({ value: id, label: name }))}
            value={branchId}
            onChange={setBranchId}
            onClear={() => setBranchId(undefined)}
            testID="kpi-branch"
          />
        )}
      </Columns>
      {period === 'custom' && (
        <Columns min={200}>
          <DateField
            label={t('reportList.filter.from')}
            value={custom.from}
            onChange={(from) => setCustom({ ...custom, from: from ?? '' })}
            error={custom.from ? undefined : t('field.required')}
            testID="period-from"
          />
          <DateField
            label={t('reportList.filter.to')}
            value={custom.to}
            onChange={(to) => setCustom({ ...custom, to: to ?? '' })}
            error={
              isBackwards(custom) ? t('reportList.backwards') : custom.to ? undefined : t('field.required')
            }
            testID="period-to"
          />
        </Columns>
      )}
      {complete && (
        <QueryState query={query}>
          {(kpis) => (
            <>
              <RateFigures kpis={kpis} />
              <Text variant="meta" color="muted">
                {t('kpis.definitions')}
              </Text>
              <Rankings
                kpis={kpis}
                scope={{
                  ...range,
                  ...(branchId && { branchId, branchName: branches.find(({ id }) => id === branchId)?.name }),
                }}
              />
              <ActionCounts counts={kpis.actionCounts} />
            </>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
