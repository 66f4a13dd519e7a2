import type { MasterKind } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useBranchTime } from '../../../hooks/useBranchTime';
import { device } from '../../../stores';
import { Card, ListRow, QueryState, ResultBadge, RowGroup, Section, Text } from '../../common';
import { RECORDS } from '../record-queries';
import { useRecordWording } from '../useRecordWording';

const FILTERS = {
  vehicles: 'vehicleId',
  carriers: 'carrierId',
  drivers: 'driverId',
  depots: 'depotId',
  products: 'productId',
} as const;

export function RecordInspections({ kind, id }: { kind: MasterKind; id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const branchTime = useBranchTime();
  const wording = useRecordWording();
  const filter = { [FILTERS[kind]]: id };
  const reports = useQuery({
    queryKey: [RECORDS, kind, 'reports', id],
    queryFn: () =>
      device()
        .api()
        .reports.list({ query: { ...filter, limit: 5 } }),
    select: (page) => ({ ...page, items: page.items.filter(({ voided }) => !voided) }),
  });
  const seeAll = {
    label: t('records.action.more'),
    onPress: () => navigation.navigate('ReportSearch', filter),
  };
  return (
    <Section
      title={t('records.page.inspections')}
      testID="record-inspections"
      action={reports.data?.nextCursor ? seeAll : undefined}
    >
      <QueryState
        query={reports}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <Card>
            <Text color="muted">{t('records.page.noInspections')}</Text>
          </Card>
        }
      >
        {({ items }) => (
          <RowGroup>
            {items.map((report) => (
              <ListRow
                key={report.id}
                title={branchTime(report.submittedAt, report.branchId)}
                subtitle={wording.line([report.plate, report.driverName, report.depotName])}
                onPress={() => navigation.navigate('Report', { id: report.id })}
              >
                <ResultBadge result={report.result} />
              </ListRow>
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}
