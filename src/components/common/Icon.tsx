import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type { ReactElement } from 'react';

import { getForegroundColor, useAppTheme, type ColorRole } from '../../theme';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** A colour value that overrides `color`, such as the one that `tabBarIcon` receives. */
  tintColor?: string;
}

/** A decorative icon. The text or control next to it carries the accessible name. */
export function Icon({
  name,
  size = 24,
  color = 'textSecondary',
  tintColor,
}: IconProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={tintColor ?? getForegroundColor(colors, color)}
    />
  );
}
