import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** `surface` is for a tile on a card that has the same tone. */
  variant?: 'tinted' | 'surface';
  size?: number;
}

export function IconTile({
  icon,
  tone = 'info',
  variant = 'tinted',
  size = 40,
}: IconTileProps): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = variant === 'tinted' ? colors[tone].fill : colors.surface;

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
