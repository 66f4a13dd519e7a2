import { useMemo, type ReactNode } from 'react';
import { maxTextScale } from './metrics';
import { ThemeContext, useTheme } from './theme';

/** Around a header or footer. With large text, they would otherwise leave no room for the page between them. */
export function BarText({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const limited = useMemo(
    () => (theme.textScale > maxTextScale.bar ? { ...theme, textScale: maxTextScale.bar } : theme),
    [theme],
  );
  return <ThemeContext value={limited}>{children}</ThemeContext>;
}
