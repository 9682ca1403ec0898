import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, shadows, spacing, useAppTheme, type Tone } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  tone?: Tone;
  onPress?: () => void;
  /** Takes effect only together with `onPress`. */
  onLongPress?: () => void;
}

export function Card({ tone, onPress, onLongPress, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useAppTheme();
  const colorStyle = tone
    ? { backgroundColor: colors[tone].fill, borderColor: colors[tone].border }
    : { backgroundColor: colors.surface, borderColor: colors.border, ...shadows.card };
  const cardStyle = [styles.card, colorStyle, style];

  if (onPress) {
    return (
      <Touchable onPress={onPress} onLongPress={onLongPress} style={cardStyle} {...viewProps} />
    );
  }
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
});
