import { tabletCode } from '@loadgate/shared';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useBranchTime } from '../../hooks/useBranchTime';
import { device, useUser } from '../../stores';
import { ListRow, resultLook, RowGroup, Section } from '../common';
import { useGateBoard, useTablets } from '../gate/gate-queries';
import { LoadingRow } from '../gate/GateRows';
import { DuplicatesRow } from '../master-data/duplicates/DuplicatesRow';
import { useOverview } from '../master-data/record-queries';
import { SET_ASIDE_PDFS_KEY } from '../report/SetAsidePdf';

const NEWEST_ALERTS = 3;
/** More loadings and tablets show as these are dealt with. */
const MOST_OF_A_KIND = 5;

/** What waits for a manager. Absent when nothing does. */
export const Attention = memo(function Attention() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const branchTime = useBranchTime();
  const subscribed = useIsFocused();
  const isAdmin = useUser().role === 'admin';
  const overview = useOverview().data;
  const loadings = useGateBoard().data?.unacknowledged.slice(0, MOST_OF_A_KIND) ?? [];
  const silent =
    useTablets()
      .data?.filter(({ state }) => state === 'silent')
      .slice(0, MOST_OF_A_KIND) ?? [];
  const alerts = useQuery({
    subscribed,
    queryKey: ['alerts', 'newest'],
    queryFn: ({ signal }) =>
      device()
        .api()
        .alerts.list({ query: { open: true, limit: NEWEST_ALERTS }, signal }),
  }).data?.items;
  const setAside = useQuery({
    subscribed,
    queryKey: SET_ASIDE_PDFS_KEY,
    queryFn: ({ signal }) => device().api().reports.setAsidePdfs({ signal }),
  }).data?.items;
  const users = useQuery({
    subscribed,
    enabled: isAdmin,
    queryKey: ['users', 'first-two'],
    queryFn: ({ signal }) =>
      device()
        .api()
        .users.list({ query: { limit: 2 }, signal }),
  }).data?.items;

  const addedAtGate = overview ? overview.provisional.vehicles + overview.provisional.drivers : 0;
  const expired = overview?.documents.expired ?? 0;
  const duplicatePlates = overview?.duplicatePlates ?? 0;
  const alone = users?.length === 1;
  if (
    !alerts?.length &&
    !setAside?.length &&
    addedAtGate + expired + duplicatePlates + loadings.length + silent.length === 0 &&
    !alone
  )
    return null;
  return (
    <Section title={t('home.attention')} testID="attention">
      <RowGroup>
        {loadings.map((loading) => (
          <LoadingRow key={loading.id} loading={loading} unacknowledged testID="attention-loading" />
        ))}
        {alerts?.map(({ id, kind, plate, carrierName, createdAt, branchId, inspectionId }) => (
          <ListRow
            key={id}
            {...resultLook[kind === 'refused' ? 'fail' : 'passWithRemarks']}
            title={`${plate} · ${t(`alertKind.${kind}`)}`}
            subtitle={`${branchTime(createdAt, branchId)} · ${carrierName}`}
            onPress={() => navigation.navigate('Report', { id: inspectionId })}
            testID="attention-alert"
          />
        ))}
        {silent.map(({ id, lastContactAt, branchId, userName }) => (
          <ListRow
            key={id}
            icon="cloud-off-outline"
            tone="warning"
            title={t('tablets.silentTitle', { code: tabletCode(id) })}
            subtitle={t('tablets.lastContactAt', {
              time: branchTime(lastContactAt, branchId),
              name: userName,
            })}
            onPress={() => navigation.navigate('Tablets')}
            testID="attention-tablet"
          />
        ))}
        {setAside?.map(({ id, plate, carrierName, submittedAt, branchId }) => (
          <ListRow
            key={id}
            icon="file-alert-outline"
            tone="warning"
            title={`${plate} · ${t('report.pdfSetAside.title')}`}
            subtitle={`${branchTime(submittedAt, branchId)} · ${carrierName}`}
            onPress={() => navigation.navigate('Report', { id })}
            testID="attention-pdf"
          />
        ))}
        {duplicatePlates > 0 && <DuplicatesRow plates={duplicatePlates} />}
        {addedAtGate > 0 && (
          <ListRow
            icon="boom-gate-outline"
            tone="warning"
            title={t('records.provisional.title')}
            subtitle={t('records.provisional.waiting', { number: addedAtGate })}
            onPress={() => navigation.navigate('ProvisionalRecords')}
            testID="attention-gate"
          />
        )}
        {overview && expired > 0 && (
          <ListRow
            icon="calendar-alert-outline"
            tone="warning"
            title={t('records.due.title')}
            subtitle={t('records.due.summary', overview.documents)}
            onPress={() => navigation.navigate('DueDocuments', { state: 'expired' })}
            testID="attention-documents"
          />
        )}
        {alone && (
          <ListRow
            icon="account-plus-outline"
            title={t('home.team.title')}
            subtitle={t('home.team.hint')}
            onPress={() => navigation.navigate('Users')}
            testID="attention-team"
          />
        )}
      </RowGroup>
    </Section>
  );
});
