import type { LocalInspection } from '@loadgate/offline';
import { plateKey } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBranchTime } from '../../hooks/useBranchTime';
import { DataList, EmptyState, ResultBadge, Row, Text } from '../common';

/** What can be looked up with no network: the user's own reports that this device still holds. */
export function DeviceReports({ reports, plate = '' }: { reports: LocalInspection[]; plate?: string }) {
  const { t } = useTranslation();
  const branchTime = useBranchTime();
  const navigation = useNavigation();
  return (
    <DataList
      testID="device-reports"
      items={reports.filter((report) => plateKey(report.plate).includes(plateKey(plate)))}
      keyOf={({ id }) => id}
      onPress={({ id }) => navigation.navigate('Report', { id })}
      header={<Text color="muted">{t('reportList.onDevice')}</Text>}
      empty={<EmptyState icon="magnify" title={t('ui.noMatch')} />}
      renderCard={(report) => (
        <>
          <Row wrap justify="space-between">
            <Text variant="cardTitle">{report.plate}</Text>
            <ResultBadge result={report.result} voided={!!report.voided} />
          </Row>
          <Text>{report.carrierName}</Text>
          <Text variant="meta" color="muted">
            {`${branchTime(report.submittedAt, report.branchId)} · ${report.depotName}`}
          </Text>
        </>
      )}
    />
  );
}
