import { reportFiltersSchema } from '@loadgate/shared';
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryState, Row, Screen, SearchField, Stack } from '../../components/common';
import { ActiveFilters } from '../../components/reports/ActiveFilters';
import type { ReportSearch } from '../../components/reports/report-filters';
import { ReportFilterSheet } from '../../components/reports/ReportFilterSheet';
import { ReportSummaryList } from '../../components/reports/ReportSummaryList';
import { usePagedList } from '../../hooks/usePagedList';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useSettled } from '../../hooks/useSettled';
import type { ScreenProps } from '../../navigation/types';
import { device } from '../../stores';

const NO_SEARCH: ReportSearch = { filters: {}, names: {} };

function searchFromLink(params: ScreenProps<'ReportSearch'>['route']['params']): ReportSearch {
  const filters = reportFiltersSchema.safeParse(params).data ?? {};
  const subject = Object.keys(filters).find((key) => key.endsWith('Id') && key !== 'branchId');
  return { filters, names: { branchId: params?.branchName, ...(subject && { [subject]: params?.name }) } };
}

/** The Reports tab, and the same search opened from a link with filters set. */
export function ReportsScreen() {
  const { t } = useTranslation();
  const { params } = useRoute<ScreenProps<'ReportSearch'>['route']>();
  const [search, setSearch] = useState(() => searchFromLink(params));
  const [choosing, setChoosing] = useState(false);
  const filters = { ...search.filters, plate: useSettled(search.filters.plate?.trim()) || undefined };
  const { query, paging } = usePagedList(['reports', 'search', filters], (cursor, signal) =>
    device()
      .api()
      .reports.list({ query: { ...filters, cursor }, signal }),
  );
  useRefetchOnFocus('reports');

  const toolbar = (
    <>
      <Row>
        <Stack grow>
          <SearchField
            placeholder={t('reportList.searchPlate')}
            maxLength={64}
            value={search.filters.plate ?? ''}
            onChangeText={(plate) => setSearch({ ...search, filters: { ...search.filters, plate } })}
            testID="report-search"
          />
        </Stack>
        <Button
          variant="outline"
          icon="filter-variant"
          label={t('reportList.filters')}
          onPress={() => setChoosing(true)}
          testID="open-filters"
        />
      </Row>
      <ActiveFilters search={search} onChange={setSearch} />
    </>
  );
  const empty = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon="magnify"
      title={t('reportList.noMatch')}
      action={{ label: t('reportList.clearFilters'), onPress: () => setSearch(NO_SEARCH) }}
    />
  ) : (
    <EmptyState
      icon="file-document-outline"
      title={t('reportList.empty.title')}
      message={t('reportList.empty.message')}
    />
  );

  return (
    <Screen testID="reports-screen" title={t('nav.Reports')} scroll={false} width="list" toolbar={toolbar}>
      <QueryState query={query} isEmpty={(reports) => reports.length === 0} empty={empty}>
        {(reports) => <ReportSummaryList reports={reports} paging={paging} />}
      </QueryState>
      {choosing && (
        <ReportFilterSheet
          search={search}
          onClose={() => setChoosing(false)}
          onApply={(next) => {
            setChoosing(false);
            setSearch(next);
          }}
        />
      )}
    </Screen>
  );
}
