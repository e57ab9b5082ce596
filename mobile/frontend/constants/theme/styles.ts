import { StyleSheet, useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './colors';

export const useTheme = (): Theme => (useColorScheme() === 'dark' ? darkTheme : lightTheme);

/** Gives a hook for a style sheet that is built once for each scheme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T) {
  const sheets = new Map<Theme, T>();
  function sheetFor(theme: Theme) {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles(): T {
    return sheetFor(useTheme());
  };
}
