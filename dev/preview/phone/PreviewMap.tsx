import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../../src/services/views/DeviceViews';

const LIGHT_COLORS = { land: '#E8ECF1', park: '#CBE7CF', water: '#B5D6F5', road: '#FFFFFF' };
const DARK_COLORS = { land: '#1B2537', park: '#1A3833', water: '#16355C', road: '#36445B' };

const MIN_ACCURACY_RADIUS_PX = 24;
const MAX_ACCURACY_RADIUS_PX = 90;

/** An invented street plan, the same for every position. */
export function PreviewMap({
  accuracyM,
  isDark,
  accessibilityLabel,
  style,
}: MapViewProps): ReactElement {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const accuracyRadiusPx =
    accuracyM === null
      ? 0
      : Math.min(MIN_ACCURACY_RADIUS_PX + accuracyM / 2, MAX_ACCURACY_RADIUS_PX);

  return (
    <View role="img" aria-label={accessibilityLabel} style={style}>
      <View style={StyleSheet.absoluteFill}>
        <svg width="100%" height="100%" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">
          <rect width="400" height="300" fill={colors.land} />
          <path d="m48 66 98-12 10 84-98 14zm122 168 68-12 10 78h-70z" fill={colors.park} />
          <g fill="none" stroke={colors.road}>
            <path
              d="M34 0l36 300M108 152l18 148M214 0l38 300M372 0l20 300M0 64l400-50M154 98l246-34M0 212l400-60M0 256l400-66"
              strokeWidth="4"
            />
            <path d="M292-10c-22 90 50 170 14 320" stroke={colors.water} strokeWidth="46" />
            <path d="M148 0l22 300M0 170l400-58" strokeWidth="10" />
          </g>
          <g transform="translate(200 150)">
            <circle r={accuracyRadiusPx} fill="#DC262622" stroke="#DC262666" />
            <path d="M0 0c-8-11-14-18-14-26a14 14 0 0 1 28 0c0 8-6 15-14 26z" fill="#DC2626" />
            <circle cy="-26" r="5" fill="#FFFFFF" />
          </g>
        </svg>
      </View>
    </View>
  );
}
