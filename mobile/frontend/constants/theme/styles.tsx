import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './colors';

const ThemeContext = createContext(lightTheme);

/** The only listener to the phone's scheme, so that every part changes in the same frame. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  return <ThemeContext value={useColorScheme() === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => use(ThemeContext);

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
