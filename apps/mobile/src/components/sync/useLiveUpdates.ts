import type { LiveEvent } from '@loadgate/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { device, useOnline, useSession } from '../../stores';
import { useInForeground } from '../alerts/useInForeground';
import { reportKey } from '../report/useReport';
import { openLiveSocket } from './live-socket';

async function freshAccessToken() {
  // Any request renews an expired token.
  await device().api().me.get();
  return (await device().session.accessToken()) ?? '';
}

/** Holds the app's one socket while it is online and in front, and keeps the device's copies current from it. */
export function useLiveUpdates(onEvent?: (event: LiveEvent) => void) {
  const queryClient = useQueryClient();
  const online = useOnline();
  const inForeground = useInForeground();
  const serverAddress = useSession((session) => session.serverAddress);
  const handle = useEffectEvent((event: LiveEvent) => {
    // Whatever changed while the socket was down.
    if (event.type === 'ready') void device().sync();
    if (event.type === 'changed') device().noteChange(event.what);
    if (event.type === 'voided') {
      void device().master.refresh();
      void queryClient.invalidateQueries({ queryKey: reportKey(event.inspectionId) });
    }
    onEvent?.(event);
  });
  useEffect(() => {
    if (online && inForeground)
      return openLiveSocket({
        serverAddress,
        accessToken: freshAccessToken,
        onEvent: (event) => handle(event),
        onRefused: () => void device().checkIn(),
      });
  }, [online, inForeground, serverAddress]);
}
