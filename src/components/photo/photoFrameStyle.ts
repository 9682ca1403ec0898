import type { ImageStyle } from 'react-native';
import { radii } from '../../theme';

/** Makes the camera, the draft and the saved photo fill the free height of the screen. */
export const photoFrameStyle = {
  flex: 1,
  minHeight: 180,
  overflow: 'hidden',
  borderRadius: radii.sheet,
} satisfies ImageStyle;
