import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from './theme';

/** react-native-web mirrors start and end below a `dir`; modals sit outside it, so the document gets one too. */
export function LayoutDirection({ children }: { children: ReactNode }) {
  const { rtl, colors } = useTheme();
  const { language } = useTranslation().i18n;
  const dir = rtl ? 'rtl' : 'ltr';
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { dir, lang: language });
  }, [dir, language]);
  return (
    <View {...{ dir }} style={{ flex: 1, backgroundColor: colors.page }}>
      {children}
    </View>
  );
}
