import {
  createContext,
  use,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

type Scheme = 'light' | 'dark';

const SchemeContext = createContext<Scheme>('light');

/** Follows the system unless `scheme` is given; the camera screens are always dark. */
export function ThemeProvider({
  scheme,
  children,
}: PropsWithChildren<{ scheme?: Scheme }>): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme ?? systemScheme}>{children}</SchemeContext>
  );
}

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return useScheme() === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet for each theme, and returns the hook that selects the current one. */
export function createStyleHook<
  TStyles extends StyleSheet.NamedStyles<TStyles>,
>(createStyles: (colors: Colors) => TStyles): () => TStyles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(lightColors)),
    dark: StyleSheet.create(createStyles(darkColors)),
  };
  return function useStyles() {
    return stylesByScheme[useScheme()];
  };
}
