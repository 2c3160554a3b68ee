import type {Theme as NavigationTheme} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';

import {fonts, type Theme} from './theme';

export function paperThemeOf({dark, colors}: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const raised = dark ? colors.panel : colors.page;
  return {
    ...base,
    roundness: 2,
    fonts: configureFonts({
      config: {fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0},
    }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.panel,
      onPrimaryContainer: colors.text,
      secondaryContainer: colors.panel,
      onSecondaryContainer: colors.text,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.page,
      onSurface: colors.text,
      surfaceVariant: colors.panel,
      onSurfaceVariant: colors.quiet,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      error: colors.danger,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}

export function navigationThemeOf({dark, colors}: Theme): NavigationTheme {
  const face = (fontFamily: string) =>
    ({fontFamily, fontWeight: 'normal'}) as const;
  return {
    dark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.bar,
      text: colors.onBar,
      border: colors.bar,
      notification: colors.danger,
    },
    fonts: {
      regular: face(fonts.regular),
      medium: face(fonts.semibold),
      bold: face(fonts.bold),
      heavy: face(fonts.bold),
    },
  };
}
