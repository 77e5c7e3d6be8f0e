import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

const IsDarkContext = createContext(false);

/** Follows the system's colour scheme with one subscription for the whole app. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  return <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>;
}

export function useColors(): Colors {
  return use(IsDarkContext) ? darkColors : lightColors;
}

/** Builds the style sheet of each colour scheme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return use(IsDarkContext) ? darkStyles : lightStyles;
  };
}
