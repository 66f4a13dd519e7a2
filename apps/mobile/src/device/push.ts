import type { Device } from '@loadgate/shared';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

interface PushHandlers {
  /** What Android's settings call these notifications. */
  channelName: string;
  onDevice: (device: Device) => void;
  onOpenReport: (inspectionId: string) => void;
}

async function askForToken(channelName: string) {
  // Android 13 asks for permission only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('alerts', {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? Notifications.getDevicePushTokenAsync() : undefined;
}

/** Hands over the device's own APNs or FCM token, and taps on notifications, until the returned function is called. */
export function listenForPush({ channelName, onDevice, onOpenReport }: PushHandlers) {
  let stopped = false;
  const handOver = (token?: Notifications.DevicePushToken) => {
    if (token && !stopped)
      onDevice({ token: String(token.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' });
  };
  const open = (response: Notifications.NotificationResponse | null) => {
    const inspectionId = response?.notification.request.content.data?.inspectionId;
    if (typeof inspectionId !== 'string') return;
    Notifications.clearLastNotificationResponse();
    onOpenReport(inspectionId);
  };

  const subscriptions = [
    Notifications.addPushTokenListener(handOver),
    Notifications.addNotificationResponseReceivedListener(open),
  ];
  // The tap that started the app came before anyone listened.
  open(Notifications.getLastNotificationResponse());
  // A build without push credentials has no token; its alerts still arrive while the app is open.
  askForToken(channelName).then(handOver, () => undefined);

  return () => {
    stopped = true;
    for (const subscription of subscriptions) subscription.remove();
  };
}

/** Drops the token on the device too, so that nothing arrives even if the server never hears of the sign-out. */
export async function stopPush() {
  await Promise.allSettled([
    Notifications.unregisterForNotificationsAsync(),
    Notifications.dismissAllNotificationsAsync(),
  ]);
}
