import apn from '@parse/node-apn';
import type { PushSender } from './push-sender';

const KEEP_SECONDS = 24 * 3600;
const DEAD_TOKEN_REASONS = ['Unregistered', 'ExpiredToken', 'BadDeviceToken'];

export function apnsSender(token: apn.ProviderToken, bundleId: string, { hostname, port }: URL): PushSender {
  // The job queue does the retrying.
  const provider = new apn.Provider({
    token,
    address: hostname,
    port: Number(port || 443),
    connectionRetryLimit: 1,
  });
  return {
    async send(deviceToken, { id, title, body, inspectionId }) {
      // The token becomes part of the request's path.
      if (!/^[0-9a-f]+$/i.test(deviceToken)) return 'deadToken';
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        collapseId: id,
        expiry: Math.floor(Date.now() / 1000) + KEEP_SECONDS,
        alert: { title, body },
        sound: 'default',
        // expo-notifications gives the app what stands under `body`.
        payload: { body: { inspectionId } },
      });
      const [failure] = (await provider.send(notification, deviceToken)).failed;
      if (!failure) return 'sent';
      if (DEAD_TOKEN_REASONS.includes(failure.response?.reason ?? '')) return 'deadToken';
      throw new Error(`APNs: ${failure.response?.reason ?? failure.error?.message}`);
    },
    close: () => provider.shutdown(),
  };
}
