import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  isUnreachable,
  QueryState,
  Row,
  Screen,
  SearchField,
  Stack,
} from '../../components/common';
import { ActiveFilters } from '../../components/reports/ActiveFilters';
import { DeviceReports } from '../../components/reports/DeviceReports';
import type { ReportSearch } from '../../components/reports/report-filters';
import { ReportFilterSheet } from '../../components/reports/ReportFilterSheet';
import { ReportSummaryList } from '../../components/reports/ReportSummaryList';
import { useReportSearch } from '../../components/reports/useReportSearch';
import { usePagedList } from '../../hooks/usePagedList';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { device, useLocalInspections } from '../../stores';

const NO_SEARCH: ReportSearch = { filters: {}, names: {} };

/** The Reports tab, and the same search opened from a link with filters set. */
export function ReportsScreen() {
  const { t } = useTranslation();
  const { search, setSearch, filters } = useReportSearch();
  const [choosing, setChoosing] = useState(false);
  const { query, paging } = usePagedList(['reports', 'search', filters], (cursor, signal) =>
    device()
      .api()
      .reports.list({ query: { ...filters, cursor }, signal }),
  );
  useRefetchOnFocus('reports');
  const local = useLocalInspections();
  const { plate, ...serverFilters } = filters;
  const deviceAnswers =
    !query.data &&
    isUnreachable(query.error) &&
    local.length > 0 &&
    !Object.values(serverFilters).some(Boolean);

  const toolbar = (
    <>
      <Row>
        <Stack grow>
          <SearchField
            placeholder={t('reportList.searchPlate')}
            maxLength={64}
            value={search.filters.plate ?? ''}
            onChangeText={(typed) => setSearch({ ...search, filters: { ...search.filters, plate: typed } })}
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
      {deviceAnswers ? (
        <DeviceReports reports={local} plate={plate} />
      ) : (
        <QueryState query={query} isEmpty={(reports) => reports.length === 0} empty={empty}>
          {(reports) => <ReportSummaryList reports={reports} paging={paging} />}
        </QueryState>
      )}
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
