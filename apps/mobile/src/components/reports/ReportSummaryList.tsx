import type { ReportSummary } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBranchTime } from '../../hooks/useBranchTime';
import type { usePagedList } from '../../hooks/usePagedList';
import { DataList, ResultBadge, Row, Stack, Text, type Column } from '../common';
import { FlagBadges } from '../report/ReportFlags';

interface ReportSummaryListProps {
  reports: readonly ReportSummary[];
  paging: ReturnType<typeof usePagedList>['paging'];
}

export function ReportSummaryList({ reports, paging }: ReportSummaryListProps) {
  const { t } = useTranslation();
  const branchTime = useBranchTime();
  const navigation = useNavigation();
  const when = ({ submittedAt, branchId }: ReportSummary) => branchTime(submittedAt, branchId);

  const columns: Column<ReportSummary>[] = [
    {
      key: 'plate',
      title: t('holder.vehicle'),
      render: ({ plate, trailerPlate }) => (
        <>
          <Text variant="cardTitle">{plate}</Text>
          {!!trailerPlate && (
            <Text variant="meta" color="muted">
              {trailerPlate}
            </Text>
          )}
        </>
      ),
    },
    {
      key: 'result',
      title: t('reportList.filter.result'),
      flex: 1.6,
      render: ({ result, voided }) => <ResultBadge result={result} voided={!!voided} />,
    },
    { key: 'carrier', title: t('holder.carrier'), flex: 1.4, render: (report) => report.carrierName },
    { key: 'driver', title: t('holder.driver'), flex: 1.2, render: (report) => report.driverName },
    { key: 'depot', title: t('reportList.filter.depotId'), flex: 1.2, render: (report) => report.depotName },
    {
      key: 'date',
      title: t('reportList.date'),
      flex: 1.5,
      render: (report) => (
        <Stack gap="xs">
          <Text>{when(report)}</Text>
          <FlagBadges flags={report.flags} />
        </Stack>
      ),
    },
  ];

  return (
    <DataList
      {...paging}
      testID="reports"
      items={reports}
      keyOf={(report) => report.id}
      columns={columns}
      onPress={({ id }) => navigation.navigate('Report', { id })}
      renderCard={(report) => (
        <>
          <Row wrap justify="space-between">
            <Text variant="cardTitle">{report.plate}</Text>
            <ResultBadge result={report.result} voided={!!report.voided} />
          </Row>
          <Text>{`${report.carrierName} · ${report.driverName}`}</Text>
          <Text variant="meta" color="muted">{`${when(report)} · ${report.depotName}`}</Text>
          <FlagBadges flags={report.flags} />
        </>
      )}
    />
  );
}
