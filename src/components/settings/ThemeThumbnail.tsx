import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import {
  darkColors,
  gradients,
  lightColors,
  radii,
  useAppTheme,
  type ColorPalette,
  type ThemePreference,
} from '../../theme';

const WIDTH_PT = 56;
const HEIGHT_PT = 88;

function HomeDrawing({ colors }: { colors: ColorPalette }): ReactElement {
  return (
    <Svg width={WIDTH_PT} height={HEIGHT_PT}>
      <Rect width={WIDTH_PT} height={HEIGHT_PT} fill={colors.background} />
      <Rect x={7} y={9} width={42} height={8} rx={3} fill={colors.success.border} />
      <Circle cx={28} cy={41} r={17} fill={colors.danger.border} />
      <Circle cx={28} cy={41} r={13} fill={gradients.sos[0]} />
      <Rect x={7} y={65} width={19} height={15} rx={4} fill={colors.border} />
      <Rect x={30} y={65} width={19} height={15} rx={4} fill={colors.border} />
    </Svg>
  );
}

/** A miniature of Home. For `system`, its left half is light and its right half dark. */
export function ThemeThumbnail({ preference }: { preference: ThemePreference }): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View aria-hidden style={[styles.frame, { borderColor: colors.border }]}>
      <HomeDrawing colors={preference === 'light' ? lightColors : darkColors} />
      {preference === 'system' && (
        <View style={styles.leftHalf}>
          <HomeDrawing colors={lightColors} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.control, borderWidth: 1 },
  leftHalf: { position: 'absolute', width: WIDTH_PT / 2, overflow: 'hidden' },
});
