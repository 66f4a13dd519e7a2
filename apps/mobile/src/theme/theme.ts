import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palette';

export interface Theme extends Palette {
  dark: boolean;
  rtl: boolean;
  /** How much the system's text size enlarges text here. Boxes do not grow by themselves. */
  textScale: number;
}

export const buildTheme = (dark: boolean, rtl: boolean, textScale = 1): Theme => ({
  ...(dark ? darkPalette : lightPalette),
  dark,
  rtl,
  textScale,
});

export const ThemeContext = createContext(buildTheme(false, false));

export const useTheme = () => useContext(ThemeContext);

/** Makes a hook for styles that depend on the theme. They are built once a theme, not once a component. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    let styles = built.get(theme);
    if (!styles) built.set(theme, (styles = StyleSheet.create(build(theme))));
    return styles;
  };
}
