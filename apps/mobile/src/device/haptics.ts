import * as Haptics from 'expo-haptics';

/** A failure to vibrate is ignored, since the screen shows the result too. */
export function signalRefusal() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(() => undefined);
}
