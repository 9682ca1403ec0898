import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, discreetColors, lightColors, type ColorPalette } from './colors';

export type ThemePreference = 'light' | 'dark' | 'system';

export interface AppTheme {
  colors: ColorPalette;
  isDark: boolean;
  isDiscreet: boolean;
}

const LIGHT_THEME: AppTheme = { colors: lightColors, isDark: false, isDiscreet: false };
const DARK_THEME: AppTheme = { colors: darkColors, isDark: true, isDiscreet: false };
const DISCREET_THEME: AppTheme = { colors: discreetColors, isDark: true, isDiscreet: true };

const AppThemeContext = createContext(LIGHT_THEME);

interface AppThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Provides the theme. Nest a second provider to force a theme on one screen. */
export function AppThemeProvider({ preference, children }: AppThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <AppThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </AppThemeContext>
  );
}

interface DiscreetThemeProviderProps {
  isEnabled: boolean;
  children: ReactNode;
}

/** Replaces the surrounding theme with the discreet one while `isEnabled`. */
export function DiscreetThemeProvider({
  isEnabled,
  children,
}: DiscreetThemeProviderProps): ReactElement {
  const theme = useAppTheme();

  return <AppThemeContext value={isEnabled ? DISCREET_THEME : theme}>{children}</AppThemeContext>;
}

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}
