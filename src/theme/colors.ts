export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'neutral';

interface ToneColors {
  text: string;
  fill: string;
  border: string;
  /** Saturated background that carries `onSolid` text. */
  solid: string;
}

export interface ColorPalette extends Record<Tone, ToneColors> {
  background: string;
  surface: string;
  /** Surface of the selected segment, which lies on a `border`-coloured track. */
  surfaceRaised: string;
  border: string;
  /** Outline of inputs and switches, which needs 3:1 contrast where `border` does not. */
  controlBorder: string;
  text: string;
  textSecondary: string;
  primary: string;
  onPrimary: string;
  /** Text on a gradient, an avatar or a tone's `solid`. */
  onSolid: string;
  backdrop: string;
}

export const lightColors: ColorPalette = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  border: '#E2E8F0',
  controlBorder: '#8190A5',
  text: '#0F172A',
  textSecondary: '#5B6B82',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  onSolid: '#FFFFFF',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  info: { text: '#1D4ED8', fill: '#EFF6FF', border: '#DBEAFE', solid: '#1D4ED8' },
  success: { text: '#047857', fill: '#ECFDF5', border: '#A7F3D0', solid: '#047857' },
  warning: { text: '#B45309', fill: '#FFFBEB', border: '#FDE68A', solid: '#B45309' },
  danger: { text: '#B91C1C', fill: '#FEF2F2', border: '#FECACA', solid: '#B91C1C' },
  neutral: { text: '#475569', fill: '#F1F5F9', border: '#E2E8F0', solid: '#475569' },
};

export const darkColors: ColorPalette = {
  background: '#0F172A',
  surface: '#1E293B',
  surfaceRaised: '#55657D',
  border: '#334155',
  controlBorder: '#6B7B93',
  text: '#F8FAFC',
  textSecondary: '#A3B1C6',
  primary: '#60A5FA',
  onPrimary: '#0F172A',
  onSolid: '#FFFFFF',
  backdrop: 'rgba(2, 6, 23, 0.7)',
  info: { text: '#93C5FD', fill: '#172A4D', border: '#1E3A8A', solid: '#1D4ED8' },
  success: { text: '#6EE7B7', fill: '#0F302F', border: '#065F46', solid: '#047857' },
  warning: { text: '#FCD34D', fill: '#332A1A', border: '#78350F', solid: '#B45309' },
  danger: { text: '#FCA5A5', fill: '#3A1A25', border: '#7F1D1D', solid: '#B91C1C' },
  neutral: { text: '#CBD5E1', fill: '#283548', border: '#334155', solid: '#334155' },
};

const discreetTone: ToneColors = {
  text: '#9AA4B2',
  fill: '#161B24',
  border: '#232A36',
  solid: '#161B24',
};

/** Dim and without hue, so that nothing on the screen draws attention. */
export const discreetColors: ColorPalette = {
  ...darkColors,
  background: '#05070B',
  surface: '#0D1118',
  border: '#232A36',
  text: '#AEB7C4',
  textSecondary: '#8A94A3',
  primary: '#232A36',
  onPrimary: '#AEB7C4',
  onSolid: '#AEB7C4',
  info: discreetTone,
  success: discreetTone,
  warning: discreetTone,
  danger: discreetTone,
  neutral: discreetTone,
};

/** Start and end colours, the same in both themes. */
export const gradients = {
  sos: ['#DC2626', '#B91C1C'],
  countdown: ['#DC2626', '#991B1B'],
  brand: ['#2563EB', '#1E3A8A'],
  success: ['#05875F', '#046C4E'],
} as const;

export type GradientName = keyof typeof gradients;

/** Translucent layers for ring tracks and panels on a gradient or a solid colour. */
export const overlayColors = {
  light: 'rgba(255, 255, 255, 0.22)',
  dark: 'rgba(0, 0, 0, 0.16)',
} as const;

/** Has no red, which is reserved for an SOS, a failure or a deletion. */
export const avatarColors = [
  '#4F46E5',
  '#A21CAF',
  '#0E7490',
  '#0369A1',
  '#7C3AED',
  '#0F766E',
  '#2563EB',
] as const;

export type ColorRole = Tone | 'text' | 'textSecondary' | 'primary' | 'onPrimary' | 'onSolid';

/** Returns the foreground colour for `role`. A tone gives its `text` colour. */
export function getForegroundColor(colors: ColorPalette, role: ColorRole): string {
  const color = colors[role];
  return typeof color === 'string' ? color : color.text;
}
