import type { ThemePreference } from '../../theme';

export const THEME_LABELS: Record<ThemePreference, { label: string; description: string }> = {
  system: { label: 'Same as phone', description: 'Changes when your phone does' },
  light: { label: 'Light', description: 'Easier to read in daylight' },
  dark: { label: 'Dark', description: 'Less noticeable at night' },
};
