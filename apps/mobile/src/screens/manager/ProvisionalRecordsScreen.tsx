import type { Names } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, QueryState, Screen, Section, Stack, Touchable } from '../../components/common';
import { RecordCard } from '../../components/master-data/list/RecordCard';
import { STATUS_QUERIES } from '../../components/master-data/list/useListQuery';
import { MoreButton } from '../../components/master-data/MoreButton';
import { ApprovalButtons } from '../../components/master-data/page/RecordNotices';
import { useRecordActions } from '../../components/master-data/page/useRecordActions';
import { useRecordList, type StoredRecord } from '../../components/master-data/record-queries';
import { useRecordChanges } from '../../components/master-data/useRecordChanges';

const WAITING = { ...STATUS_QUERIES.provisional, sort: 'updatedAt', limit: 20 } as const;

export function ProvisionalRecordsScreen() {
  const { t } = useTranslation();
  const { refresh } = useRecordChanges();
  const lists = { vehicles: useRecordList('vehicles', WAITING), drivers: useRecordList('drivers', WAITING) };
  const { vehicles, drivers } = lists;
  const both = {
    data: vehicles.data && drivers.data && vehicles.data.total + drivers.data.total,
    error: vehicles.error ?? drivers.error,
    refetch: refresh,
  };
  return (
    <Screen testID="provisional" title={t('records.provisional.title')} onRefresh={refresh}>
      <QueryState
        query={both}
        isEmpty={(total) => total === 0}
        empty={
          <EmptyState
            icon="boom-gate-outline"
            title={t('records.provisional.none')}
            message={t('records.provisional.explain')}
          />
        }
      >
        {() =>
          (['vehicles', 'drivers'] as const).map((kind) => {
            const { data } = lists[kind];
            if (!data?.total) return null;
            return (
              <Section key={kind} title={t(`records.kind.${kind}.title`)}>
                {data.items.map((record) => (
                  <Waiting key={record.id} kind={kind} record={record} names={data.names} />
                ))}
                <MoreButton pages={lists[kind]} />
              </Section>
            );
          })
        }
      </QueryState>
    </Screen>
  );
}

function Waiting({
  kind,
  record,
  names,
}: {
  kind: 'vehicles' | 'drivers';
  record: StoredRecord;
  names: Names;
}) {
  const navigation = useNavigation();
  const actions = useRecordActions(kind, record);
  return (
    <Card testID="waiting-record">
      <Touchable feedback="fade" onPress={() => navigation.navigate('Record', { kind, id: record.id })}>
        <Stack gap="xs">
          <RecordCard kind={kind} record={{ ...record, provisional: false }} names={names} />
        </Stack>
      </Touchable>
      <ApprovalButtons actions={actions} />
    </Card>
  );
}
