import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';

/**
 * Mirrors the layout at once. I18nManager is left alone, and stays left to right: it changes only at a launch,
 * so on a shared tablet it would place the menus of one user by the language of another.
 */
export function LayoutDirection({ children }: { children: ReactNode }) {
  const { rtl, colors } = useTheme();
  return (
    <View style={{ flex: 1, direction: rtl ? 'rtl' : 'ltr', backgroundColor: colors.page }}>{children}</View>
  );
}
