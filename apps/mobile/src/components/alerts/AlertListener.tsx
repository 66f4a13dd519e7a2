import type { Device } from '@loadgate/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listenForPush } from '../../device/push';
import { navigationRef } from '../../navigation/navigation-ref';
import { device, useOnline, useSession } from '../../stores';
import { toast } from '../common';
import { openAlertSocket } from './alert-socket';
import { useInForeground } from './useInForeground';

const openReport = (id: string) => navigationRef.navigate('Report', { id });

async function freshAccessToken() {
  // Any request renews an expired token.
  await device().api().me.get();
  return (await device().session.accessToken()) ?? '';
}

/** In front, the socket tells of an alert and its push shows no banner. Put away, the app has only the push. */
function useLiveAlerts() {
  const { t } = useTranslation();
  const client = useQueryClient();
  const online = useOnline();
  const inForeground = useInForeground();
  const serverAddress = useSession((session) => session.serverAddress);
  const onEvent = useEffectEvent<Parameters<typeof openAlertSocket>[0]['onEvent']>((event) => {
    // On `ready` too, for whatever happened while the socket was down.
    for (const root of ['alerts', 'reports', 'actions']) void client.invalidateQueries({ queryKey: [root] });
    if (event.type !== 'alert' || event.alert.acknowledgedAt) return;
    const { kind, plate, inspectionId } = event.alert;
    toast(t('alerts.arrived', { kind: t(`alertKind.${kind}`), plate }), {
      label: t('alerts.openReport'),
      onPress: () => openReport(inspectionId),
    });
  });
  useEffect(() => {
    if (online && inForeground)
      return openAlertSocket({
        serverAddress,
        accessToken: freshAccessToken,
        onEvent: (event) => onEvent(event),
      });
  }, [online, inForeground, serverAddress]);
}

function usePushAlerts() {
  const channelName = useTranslation().t('nav.Alerts');
  const online = useOnline();
  const [pushDevice, setPushDevice] = useState<Device>();
  useEffect(
    () => listenForPush({ channelName, onDevice: setPushDevice, onOpenReport: openReport }),
    [channelName],
  );
  useEffect(() => {
    // A failure is made good at the next connection.
    if (pushDevice && online)
      device()
        .api()
        .devices.register({ body: pushDevice })
        .catch(() => undefined);
  }, [pushDevice, online]);
}

/** Mounted for those who receive alerts, once navigation is ready. */
export function AlertListener() {
  useLiveAlerts();
  usePushAlerts();
  return null;
}
