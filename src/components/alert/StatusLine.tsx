import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, Icon, type AppTextProps, type IconName } from '../common';

export interface StatusLineProps extends Pick<AppTextProps, 'variant' | 'color'> {
  icon: IconName;
  label: string;
}

export function StatusLine({
  icon,
  label,
  variant = 'caption',
  color = 'textSecondary',
}: StatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  label: { flex: 1 },
});
