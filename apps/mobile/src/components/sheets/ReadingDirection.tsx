import { useMemo, type ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';

import { ThemeContext, useTheme } from '../../theme/theme';
import type { SheetReader } from './useSheetReader';

interface ReadingDirectionProps {
  reader: SheetReader;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Lays a sheet out in the direction of its own language, which may not be the app's. */
export function ReadingDirection({ reader: { rtl, language }, style, children }: ReadingDirectionProps) {
  const app = useTheme();
  const theme = useMemo(() => (app.rtl === rtl ? app : { ...app, rtl }), [app, rtl]);
  const direction = rtl ? 'rtl' : 'ltr';
  const inBrowser = Platform.OS === 'web';
  return (
    <ThemeContext value={theme}>
      <View
        {...(inBrowser && { dir: direction, lang: language })}
        style={[style, !inBrowser && { direction }]}
      >
        {children}
      </View>
    </ThemeContext>
  );
}
