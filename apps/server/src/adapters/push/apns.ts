import apn from '@parse/node-apn';
import type { PushSender } from './push-sender';

const KEEP_SECONDS = 24 * 3600;
const DEAD_TOKEN_REASONS = ['Unregistered', 'ExpiredToken'];
/** The token, or the key, is not for this one of Apple's environments. */
const ELSEWHERE_REASONS = ['BadDeviceToken', 'BadEnvironmentKeyInToken'];

/** A token does not say whether a store build or a development build made it, so each environment is tried in turn. */
export function apnsSender(token: apn.ProviderToken, bundleId: string, environments: URL[]): PushSender {
  // The job queue does the retrying.
  const providers = environments.map(
    ({ hostname, port }) =>
      new apn.Provider({ token, address: hostname, port: Number(port || 443), connectionRetryLimit: 1 }),
  );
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
      for (const provider of providers) {
        const [failure] = (await provider.send(notification, deviceToken)).failed;
        if (!failure) return 'sent';
        const reason = failure.response?.reason ?? failure.error?.message ?? '';
        if (DEAD_TOKEN_REASONS.includes(reason)) break;
        if (!ELSEWHERE_REASONS.includes(reason)) throw new Error(`APNs: ${reason}`);
      }
      return 'deadToken';
    },
    close: async () => void (await Promise.all(providers.map((provider) => provider.shutdown()))),
  };
}
