import { Camera, CameraView } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

type CameraAccess = 'asking' | 'granted' | 'denied' | 'unavailable';

async function requestAccess(): Promise<CameraAccess> {
  // A browser with no camera, or on plain HTTP, would otherwise look like a refusal.
  if (Platform.OS === 'web' && !(await CameraView.isAvailableAsync())) return 'unavailable';
  if ((await Camera.getCameraPermissionsAsync()).granted) return 'granted';
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** Asks for the camera once, and notices when the user comes back from allowing it in the settings. */
export function useCameraAccess() {
  const [access, setAccess] = useState<CameraAccess>('asking');
  const reportUnavailable = useCallback(() => setAccess('unavailable'), []);
  const ask = useCallback(() => void requestAccess().then(setAccess, reportUnavailable), [reportUnavailable]);

  useEffect(ask, [ask]);

  useEffect(() => {
    if (access !== 'denied') return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      Camera.getCameraPermissionsAsync().then(
        ({ granted }) => granted && setAccess('granted'),
        reportUnavailable,
      );
    });
    return () => subscription.remove();
  }, [access, reportUnavailable]);

  return { access, ask, reportUnavailable };
}
