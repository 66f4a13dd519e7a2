import * as Haptics from 'expo-haptics';

/** A device that cannot vibrate stays still: the screen says it too. */
export function signalRefusal() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(() => undefined);
}
