import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { overlayColors, radii, sizes, useAppTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: 'plain' | 'muted' | 'primary' | 'tinted' | 'danger' | 'onSolid';
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const colorsByVariant = {
    plain: { tintColor: colors.text, backgroundColor: 'transparent' },
    muted: { tintColor: colors.textSecondary, backgroundColor: 'transparent' },
    primary: { tintColor: colors.onPrimary, backgroundColor: colors.primary },
    tinted: { tintColor: colors.info.text, backgroundColor: colors.info.border },
    danger: { tintColor: colors.danger.text, backgroundColor: 'transparent' },
    onSolid: { tintColor: colors.onSolid, backgroundColor: overlayColors.dark },
  };
  const { tintColor, backgroundColor } = colorsByVariant[variant];

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor }, style]}
      {...touchableProps}
    >
      <Icon name={icon} tintColor={tintColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
