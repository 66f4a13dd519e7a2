import { isRightToLeft } from '@loadgate/shared';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { LayoutDirection } from './LayoutDirection';
import { maxTextScale } from './metrics';
import { buildTheme, ThemeContext, type Theme } from './theme';

function toPaperTheme({ dark, colors, tones }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    roundness: 8,
    colors: {
      ...base.colors,
      primary: tones.primary.text,
      error: tones.nok.text,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      inversePrimary: dark ? tones.primary.solid : tones.primary.tint,
      elevation: { ...base.colors.elevation, level2: dark ? tones.neutral.tint : colors.card },
    },
  };
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { i18n } = useTranslation();
  const dark = useColorScheme() === 'dark';
  const rtl = isRightToLeft(i18n.language);
  const textScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), maxTextScale.page);
  const theme = useMemo(() => buildTheme(dark, rtl, textScale), [dark, rtl, textScale]);
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <LayoutDirection>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </LayoutDirection>
    </ThemeContext>
  );
}
