import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** A browser tab counts as in front even when hidden, since it has no push to fall back on. */
export const useInForeground = () =>
  useSyncExternalStore(subscribe, () => Platform.OS === 'web' || AppState.currentState !== 'background');
