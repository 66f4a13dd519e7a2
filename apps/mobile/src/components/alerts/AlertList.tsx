import { MANAGERS, type Alert } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBranchTime } from '../../hooks/useBranchTime';
import type { usePagedList } from '../../hooks/usePagedList';
import { useUser } from '../../stores';
import { Badge, Button, DataList, resultLook, Row, Text, type Column } from '../common';
import { useAcknowledge } from './useAcknowledge';

interface AlertListProps {
  alerts: readonly Alert[];
  paging: ReturnType<typeof usePagedList>['paging'];
}

export function AlertList({ alerts, paging }: AlertListProps) {
  const { t } = useTranslation();
  const branchTime = useBranchTime();
  const navigation = useNavigation();
  const manages = MANAGERS.includes(useUser().role);
  const findings = ({ stopped, findingCount }: Alert) =>
    stopped
      ? [t('turnAway.finding', { reason: t(`turnAway.reason.${stopped.reason}`) }), stopped.note]
          .filter(Boolean)
          .join(' · ')
      : t('alerts.findings', { count: findingCount });
  const acknowledgement = ({ acknowledgedAt, acknowledgedByName: name }: Alert) =>
    acknowledgedAt ? t('alerts.acknowledgedBy', { name }) : t('alerts.waiting');
  const lines = (first: string, second: string) => (
    <>
      <Text numberOfLines={2}>{first}</Text>
      <Text variant="meta" color="muted" numberOfLines={3}>
        {second}
      </Text>
    </>
  );

  const columns: Column<Alert>[] = [
    { key: 'plate', title: t('holder.vehicle'), render: (alert) => alert.plate },
    { key: 'kind', title: t('alerts.alert'), flex: 1.3, render: (alert) => <KindBadge alert={alert} /> },
    {
      key: 'carrier',
      title: t('holder.carrier'),
      flex: 1.5,
      render: (alert) => lines(alert.carrierName, alert.depotName),
    },
    {
      key: 'time',
      title: t('reportList.date'),
      flex: 1.4,
      render: (alert) => lines(branchTime(alert.createdAt, alert.branchId), findings(alert)),
    },
    {
      key: 'state',
      title: t('actions.status.label'),
      flex: 1.3,
      render: (alert) => (
        <Text variant="meta" color="muted">
          {acknowledgement(alert)}
        </Text>
      ),
    },
  ];

  return (
    <DataList
      {...paging}
      testID="alerts"
      items={alerts}
      keyOf={(alert) => alert.id}
      columns={columns}
      onPress={(alert) => navigation.navigate('Report', { id: alert.inspectionId })}
      renderAction={
        manages ? (alert) => !alert.acknowledgedAt && <AcknowledgeButton alert={alert} /> : undefined
      }
      actionWidth={150}
      actionBelow
      renderCard={(alert) => (
        <>
          <Row wrap>
            <Text variant="cardTitle">{alert.plate}</Text>
            <KindBadge alert={alert} />
          </Row>
          {lines(
            `${alert.carrierName} · ${alert.depotName}`,
            `${branchTime(alert.createdAt, alert.branchId)} · ${findings(alert)}`,
          )}
          {!!alert.acknowledgedAt && (
            <Text variant="meta" color="ok">
              {acknowledgement(alert)}
            </Text>
          )}
        </>
      )}
    />
  );
}

function KindBadge({ alert: { kind, acknowledgedAt, voided } }: { alert: Alert }) {
  const { t } = useTranslation();
  if (voided)
    return <Badge icon="file-cancel-outline" label={`${t('voiding.badge')} · ${t(`alertKind.${kind}`)}`} />;
  const refused = kind === 'refused';
  return (
    <Badge
      {...resultLook[refused ? 'fail' : 'passWithRemarks']}
      solid={refused && !acknowledgedAt}
      label={t(`alertKind.${kind}`)}
    />
  );
}

function AcknowledgeButton({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useAcknowledge();
  return (
    <Button
      label={t('alerts.acknowledge')}
      variant="tint"
      size="min"
      onPress={() => mutate(alert)}
      loading={isPending}
      testID="acknowledge"
    />
  );
}
