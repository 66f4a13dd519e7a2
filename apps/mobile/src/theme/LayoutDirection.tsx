import { useEffect, type ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import { useTheme } from './theme';

/** Mirrors the layout at once; the system's own views follow at the next launch. */
export function LayoutDirection({ children }: { children: ReactNode }) {
  const { rtl, colors } = useTheme();
  useEffect(() => {
    I18nManager.allowRTL(rtl);
    I18nManager.forceRTL(rtl);
  }, [rtl]);
  return (
    <View style={{ flex: 1, direction: rtl ? 'rtl' : 'ltr', backgroundColor: colors.page }}>{children}</View>
  );
}
