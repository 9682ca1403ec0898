import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface HaloIconProps {
  icon: IconName;
  tone?: Tone;
  variant?: 'solid' | 'tinted';
  /** Diameter of the inner circle. The halo adds a third. */
  size?: number;
}

export function HaloIcon({
  icon,
  tone = 'info',
  variant = 'solid',
  size = 120,
}: HaloIconProps): ReactElement {
  const { colors } = useAppTheme();
  const { solid, border } = colors[tone];
  const isSolid = variant === 'solid';

  return (
    <View style={[styles.container, { padding: size / 6 }]}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: border }]} />
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: isSolid ? solid : border },
        ]}
      >
        <Icon name={icon} size={Math.round(size * 0.47)} color={isSolid ? 'onSolid' : tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  halo: { borderRadius: radii.pill, opacity: 0.4 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
