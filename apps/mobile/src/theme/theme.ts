import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palette';

export interface Theme extends Palette {
  dark: boolean;
  rtl: boolean;
}

export const buildTheme = (dark: boolean, rtl: boolean): Theme => ({
  ...(dark ? darkPalette : lightPalette),
  dark,
  rtl,
});

export const ThemeContext = createContext(buildTheme(false, false));

export const useTheme = () => useContext(ThemeContext);

/** Makes a hook for styles that depend on the theme. They are built once a theme, not once a component. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const built = new WeakMap<Theme, Styles>();
  const stylesFor = (theme: Theme) => {
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
