import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_WIDTH_PT = 360;

/** Returns whether, at the user's text size, a crowded row has no room for a leading picture. */
export function useIsCompactWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WINDOW_WIDTH_PT;
}
