import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

import {type Colors, darkTheme, lightTheme, type Theme} from './theme';

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes the light and the dark sheet once, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create<Styles>(describe(lightTheme.colors));
  const dark = StyleSheet.create<Styles>(describe(darkTheme.colors));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
