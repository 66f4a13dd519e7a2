import { Dimensions, Platform, useWindowDimensions } from 'react-native';

/** Whether the app is in Split View, Slide Over or a window on an iPad. */
export function useSharesScreen(): boolean {
  const window = useWindowDimensions();
  const screen = Dimensions.get('screen');
  return (
    Platform.OS === 'ios' && Platform.isPad && window.width * window.height < screen.width * screen.height
  );
}
