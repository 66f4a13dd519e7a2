import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

export type Breakpoint = 'phone' | 'tablet' | 'desktop';

function subscribe(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

function currentBreakpoint(): Breakpoint {
  const { width } = Dimensions.get('window');
  if (width < 720) return 'phone';
  return width < 1200 ? 'tablet' : 'desktop';
}

/** Renders again only when the window crosses a breakpoint. */
export const useBreakpoint = () => useSyncExternalStore(subscribe, currentBreakpoint);
