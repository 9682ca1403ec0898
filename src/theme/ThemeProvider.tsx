import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, discreetColors, lightColors, type ThemeColors } from './colors';

export type ThemePreference = 'light' | 'dark' | 'system';

export interface Theme {
  colors: ThemeColors;
  isDark: boolean;
  isDiscreet: boolean;
}

const lightTheme: Theme = { colors: lightColors, isDark: false, isDiscreet: false };
const darkTheme: Theme = { colors: darkColors, isDark: true, isDiscreet: false };
const discreetTheme: Theme = { colors: discreetColors, isDark: true, isDiscreet: true };

const ThemeContext = createContext(lightTheme);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

/** Provides the theme. Nest a second provider to force a theme on one screen. */
export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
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
  const theme = useTheme();

  return <ThemeContext value={isEnabled ? discreetTheme : theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
