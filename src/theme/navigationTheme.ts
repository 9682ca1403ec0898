import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';

import type { AppTheme } from './AppThemeProvider';

/** Returns the theme for `NavigationContainer`, which paints behind screen transitions. */
export function createNavigationTheme({ colors, isDark }: AppTheme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger.solid,
    },
  };
}
