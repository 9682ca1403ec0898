import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT_PT = 720;

/** Returns whether the window has room for large decoration at the user's text size. */
export function useIsTallWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) >= MIN_TALL_WINDOW_HEIGHT_PT;
}
