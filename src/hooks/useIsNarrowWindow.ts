import { useWindowDimensions } from 'react-native';

const MAX_NARROW_WINDOW_WIDTH_PT = 240;

/** Returns whether, at the user's text size, a row has no room for decoration beside its text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= MAX_NARROW_WINDOW_WIDTH_PT;
}
