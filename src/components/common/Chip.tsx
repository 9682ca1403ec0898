import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { radii, spacing, useAppTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ICON_SIZE = 14;

interface ChipProps extends ViewProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  maxFontScale?: number;
}

export function Chip({
  label,
  tone = 'neutral',
  icon,
  maxFontScale = 2,
  style,
  ...viewProps
}: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const iconSize = ICON_SIZE * Math.min(fontScale, maxFontScale);

  return (
    <View style={[styles.chip, { backgroundColor: colors[tone].fill }, style]} {...viewProps}>
      {icon && <Icon name={icon} size={iconSize} color={tone} />}
      <AppText
        variant="chip"
        color={tone}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

/** Lays out chips in a row that wraps. */
export function ChipRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: 2 },
});
