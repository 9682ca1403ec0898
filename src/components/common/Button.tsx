import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type GestureResponderEvent } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useMaxFontScale } from '../../hooks/useMaxFontScale';
import {
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  textStyles,
  useAppTheme,
  type ColorPalette,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** Above this scale, two buttons in a footer leave the smallest phone no room for its body. */
const SMALLEST_WINDOW_FONT_SCALE = 1.5;

export type ButtonVariant =
  'primary' | 'secondary' | 'danger' | 'dangerOutline' | 'success' | 'onSolid' | 'ghost' | 'link';

interface ButtonColors {
  text: string;
  fill?: string;
  border?: string;
}

function getButtonColors(colors: ColorPalette, variant: ButtonVariant): ButtonColors {
  const colorsByVariant: Record<ButtonVariant, ButtonColors> = {
    primary: { text: colors.onPrimary, fill: colors.primary },
    secondary: { text: colors.text, fill: colors.surface, border: colors.border },
    danger: { text: colors.onSolid, fill: colors.danger.solid },
    dangerOutline: { text: colors.danger.text, fill: colors.surface, border: colors.danger.border },
    success: { text: colors.onSolid, fill: colors.success.solid },
    onSolid: { text: colors.danger.solid, fill: colors.onSolid },
    ghost: { text: colors.textSecondary },
    link: { text: colors.primary },
  };
  return colorsByVariant[variant];
}

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  /** May be asynchronous, but must handle its own errors. */
  onPress?: (event: GestureResponderEvent) => unknown;
  variant?: ButtonVariant;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { text, fill, border } = getButtonColors(colors, variant);
  const isNarrowWindow = useIsNarrowWindow();
  const maxFontScale = useMaxFontScale(SMALLEST_WINDOW_FONT_SCALE);
  const isTextOnly = fill === undefined;

  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isTextOnly ? styles.textOnly : styles[size],
        { backgroundColor: fill, borderColor: border ?? fill },
        isLoading && styles.loading,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={text} />}
      {icon && !isLoading && !isNarrowWindow && <Icon name={icon} size={20} tintColor={text} />}
      <AppText
        variant={isTextOnly ? 'bodyStrong' : 'rowTitle'}
        align="center"
        maxFontSizeMultiplier={variant === 'link' ? MAX_FONT_SCALE : maxFontScale}
        style={[styles.label, size === 'large' && textStyles.heading, { color: text }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  small: { paddingHorizontal: spacing.md },
  medium: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  large: { minHeight: sizes.controlLarge, paddingHorizontal: spacing.lg },
  textOnly: { borderWidth: 0, paddingHorizontal: spacing.xs },
  loading: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
