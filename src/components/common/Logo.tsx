import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { gradients, useAppTheme } from '../../theme';

interface LogoProps {
  size?: number;
  variant?: 'brand' | 'onSolid';
}

/** The Holdfast mark: a dot inside a three-quarter ring. */
export function Logo({ size = 28, variant = 'brand' }: LogoProps): ReactElement {
  const { colors } = useAppTheme();
  const isBrand = variant === 'brand';

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d="M24 4 A20 20 0 1 1 4.4 20"
          fill="none"
          stroke={isBrand ? colors.primary : colors.onSolid}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle cx={24} cy={24} r={10} fill={isBrand ? gradients.sos[0] : colors.onSolid} />
      </Svg>
    </View>
  );
}
