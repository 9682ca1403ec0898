import type { TextStyle } from 'react-native';

/**
 * iOS finds a font by PostScript name and Android by file name, so the two are kept equal.
 * Each weight is its own family: adding `fontWeight` makes Android use the system font.
 */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

const DISPLAY_LINE_HEIGHT_RATIO = 1.2;

export const textStyles = {
  display: { fontFamily: fonts.bold, fontSize: 56, lineHeight: 64, fontVariant: ['tabular-nums'] },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  titleSmall: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26, letterSpacing: -0.2 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    fontVariant: ['tabular-nums'],
  },
  chip: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Returns the style that resizes `display` text. A phone clips text taller than its line. */
export function createDisplaySizeStyle(fontSize: number): TextStyle {
  return { fontSize, lineHeight: Math.ceil(fontSize * DISPLAY_LINE_HEIGHT_RATIO) };
}

/** Variants that are already large scale less, so that one word still fits a 320 pt screen. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1,
  title: 1.4,
  titleSmall: 1.6,
};

/** The text size that every layout is designed for. */
export const MAX_FONT_SCALE = 2;

/** Limit for text in bars that don't scroll, which would otherwise cover the content. */
export const PINNED_TEXT_MAX_FONT_SCALE = 1.3;
