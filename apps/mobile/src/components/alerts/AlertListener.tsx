import type { Device } from '@loadgate/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { listenForPush } from '../../device/push';
import { navigationRef } from '../../navigation/navigation-ref';
import { useApi, useOnline } from '../../stores';
import { toast } from '../common';
import { useRefreshGate } from '../gate/gate-queries';
import { useLiveUpdates } from '../sync/useLiveUpdates';

const openReport = (id: string) => navigationRef.navigate('Report', { id });

/** In the foreground, alerts come over the socket and a push shows no banner. In the background, only push arrives. */
function useLiveAlerts() {
  const { t } = useTranslation();
  const client = useQueryClient();
  const refreshGate = useRefreshGate();
  useLiveUpdates((event) => {
    // Blocks and defects change the gate as passes do. Only a screen in view fetches.
    if (event.type !== 'alert') void refreshGate();
    if (event.type === 'changed') return;
    // On `ready` too, for whatever happened while the socket was down.
    for (const root of ['alerts', 'reports', 'actions']) void client.invalidateQueries({ queryKey: [root] });
    if (event.type === 'voided') {
      const open = { label: t('alerts.openReport'), onPress: () => openReport(event.inspectionId) };
      toast(t('voiding.notice', { plate: event.plate }), open);
    }
    if (event.type !== 'alert' || event.alert.acknowledgedAt) return;
    const { kind, plate, inspectionId } = event.alert;
    toast(t('alerts.arrived', { kind: t(`alertKind.${kind}`), plate }), {
      label: t('alerts.openReport'),
      onPress: () => openReport(inspectionId),
    });
  });
}

function usePushAlerts() {
  const channelName = useTranslation().t('nav.Alerts');
  const online = useOnline();
  const api = useApi();
  useEffect(() => {
    const register = online ? (body: Device) => api.devices.register({ body }) : undefined;
    return listenForPush({ channelName, register, onOpenReport: openReport });
  }, [api, channelName, online]);
}

/** Mounted for those who receive alerts, once navigation is ready. */
export function AlertListener() {
  useLiveAlerts();
  usePushAlerts();
  return null;
}
