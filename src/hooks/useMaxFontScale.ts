import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme';

const SMALLEST_WINDOW_HEIGHT_PT = 568;

/**
 * Returns the limit for text that must leave room for the rest of the screen. It is
 * `smallestWindowScale` on the smallest phone, and grows with the window's height.
 */
export function useMaxFontScale(smallestWindowScale: number): number {
  const heightRatio = useWindowDimensions().height / SMALLEST_WINDOW_HEIGHT_PT;
  return Math.min(MAX_FONT_SCALE, smallestWindowScale * Math.max(1, heightRatio));
}
