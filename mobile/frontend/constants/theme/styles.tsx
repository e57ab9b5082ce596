import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';
import { darkTheme, lightTheme, type Theme, type Tone } from './colors';

const ThemeContext = createContext(lightTheme);

/** The only listener to the phone's scheme, so that every part changes in the same frame. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  return <ThemeContext value={useColorScheme() === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => use(ThemeContext);

/** Gives a hook for a style sheet that is built once for each scheme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T) {
  const [light, dark] = [StyleSheet.create(build(lightTheme)), StyleSheet.create(build(darkTheme))];
  return function useStyles(): T {
    return useTheme().dark ? dark : light;
  };
}

/** A style for each named value of one property. Shared parts choose among these, and build none as they draw. */
export function stylesFor<Property extends keyof TextStyle, Name extends string>(
  property: Property,
  values: Record<Name, TextStyle[Property]>,
) {
  const styles = Object.entries(values).map(([name, value]) => [name, { [property]: value }]);
  return StyleSheet.create(Object.fromEntries(styles)) as Record<Name, Pick<TextStyle, Property>>;
}

const ofTones = ({ tones }: Theme, part: 'text' | 'tint') =>
  Object.fromEntries(Object.entries(tones).map(([tone, parts]) => [tone, parts[part]])) as Record<
    Tone,
    string
  >;

/** A text colour for each `ColorName`. */
export const useInks = makeStyles((theme) =>
  stylesFor('color', { ...theme.colors, ...ofTones(theme, 'text') }),
);

/** A background for each `Tone`. */
export const useTints = makeStyles((theme) => stylesFor('backgroundColor', ofTones(theme, 'tint')));
