import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import type { PushHandlers } from './push.types';

const RETRY_MS = 30_000;

let asked = false;
let registering: Promise<unknown> | undefined;
let stopping: Promise<unknown> = Promise.resolve();

/** Asks once a launch, since Android would show its prompt again. */
async function isAllowed(channelName: string) {
  // Android 13 asks for permission only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('alerts', {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const answer = asked ? Notifications.getPermissionsAsync() : Notifications.requestPermissionsAsync();
  asked = true;
  return (await answer).granted;
}

/** Registers the device's own APNs or FCM token, trying again until the server has it. Returns a function that ends this. */
function keepRegistered(channelName: string, register: NonNullable<PushHandlers['register']>) {
  let stopped = false;
  let registered: string | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function attempt(renewed?: Notifications.DevicePushToken) {
    try {
      // A token read while the previous user's is being dropped would be dropped with it.
      await stopping;
      if (!(await isAllowed(channelName)) || stopped) return;
      const token = String((renewed ?? (await Notifications.getDevicePushTokenAsync())).data);
      if (stopped || token === registered) return;
      registering = register({ token, platform: Platform.OS === 'ios' ? 'ios' : 'android' });
      await registering;
      registered = token;
    } catch {
      // A build without push credentials ends here too. Its alerts still arrive while the app is open.
      clearTimeout(retry);
      if (!stopped) retry = setTimeout(() => void attempt(), RETRY_MS);
    }
  }

  const subscriptions = [
    Notifications.addPushTokenListener((token) => void attempt(token)),
    // The user may have allowed notifications in the settings.
    AppState.addEventListener('change', (state) => state === 'active' && !registered && void attempt()),
  ];
  void attempt();

  return () => {
    stopped = true;
    clearTimeout(retry);
    for (const subscription of subscriptions) subscription.remove();
  };
}

/** Keeps the device registered, and hands over taps on notifications, until the returned function is called. */
export function listenForPush({ channelName, register, onOpenReport }: PushHandlers) {
  const open = (response: Notifications.NotificationResponse | null) => {
    const inspectionId = response?.notification.request.content.data?.inspectionId;
    if (typeof inspectionId !== 'string') return;
    Notifications.clearLastNotificationResponse();
    onOpenReport(inspectionId);
  };

  const taps = Notifications.addNotificationResponseReceivedListener(open);
  // The tap that started the app came before anyone listened.
  open(Notifications.getLastNotificationResponse());
  const stopRegistering = register && keepRegistered(channelName, register);

  return () => {
    taps.remove();
    stopRegistering?.();
  };
}

/** Drops the token on the device, so that nothing arrives whatever the server still holds, and clears what did arrive. */
export async function stopPush() {
  Notifications.clearLastNotificationResponse();
  stopping = Promise.allSettled([
    stopping,
    // If this registration arrived after the next user's, the device would get the previous user's alerts.
    registering,
    Notifications.unregisterForNotificationsAsync(),
    Notifications.dismissAllNotificationsAsync(),
  ]).then(() => undefined);
  await stopping;
}
