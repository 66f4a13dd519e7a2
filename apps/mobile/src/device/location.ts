import type { Position } from '@loadgate/shared';
import * as Location from 'expo-location';

const FRESH_MS = 2 * 60_000;

// `maximumAge` is the browser's own option. Left out, Expo accepts a position of any age there.
const FIX = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false, maximumAge: FRESH_MS };

/** Null where location is refused or off. A fix can take minutes, so nothing may wait for this. */
export async function findPosition({ ask }: { ask: boolean }): Promise<Position | null> {
  try {
    const { status } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (status !== Location.PermissionStatus.GRANTED) return null;
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: FRESH_MS, requiredAccuracy: 100 })) ??
      (await Location.getCurrentPositionAsync(FIX));
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
