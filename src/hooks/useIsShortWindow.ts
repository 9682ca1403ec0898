import { useWindowDimensions } from 'react-native';

const MAX_SHORT_WINDOW_HEIGHT_PT = 720;

/** Ignores the text size, unlike `useIsTallWindow`: a control must not shrink as the text grows. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MAX_SHORT_WINDOW_HEIGHT_PT;
}
