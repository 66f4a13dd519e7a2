import { MANAGERS } from '@loadgate/shared';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useBranchTime } from '../../hooks/useBranchTime';
import { useApi, useUser } from '../../stores';
import { useAcknowledge } from '../alerts/useAcknowledge';
import { Callout } from '../common';

/** Whether a manager has taken up this report's alert. A notification leads here, so they can do it here. */
export function ReportAlert({ inspectionId }: { inspectionId: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const branchTime = useBranchTime();
  const manages = MANAGERS.includes(useUser().role);
  const { mutate, isPending } = useAcknowledge();
  const { data } = useQuery({
    queryKey: ['alerts', 'of-report', inspectionId],
    queryFn: ({ signal }) => api.alerts.list({ query: { inspectionId }, signal }),
  });
  const alert = data?.items.find((item) => item.inspectionId === inspectionId);
  if (!alert) return null;

  if (alert.acknowledgedAt) {
    const by = t('alerts.acknowledgedBy', { name: alert.acknowledgedByName });
    const message = `${by} · ${branchTime(alert.acknowledgedAt, alert.branchId)}`;
    return <Callout tone="ok" icon="bell-check-outline" message={message} testID="report-alert" />;
  }
  const acknowledge = {
    label: t('alerts.acknowledge'),
    onPress: () => mutate(alert),
    disabled: isPending,
    testID: 'acknowledge',
  };
  return (
    <Callout
      icon="bell-outline"
      message={t('alerts.notAcknowledged')}
      action={manages ? acknowledge : undefined}
      testID="report-alert"
    />
  );
}
