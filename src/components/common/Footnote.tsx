import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FootnoteProps {
  icon?: IconName;
  text: string;
}

/** A line of explanation below a card. */
export function Footnote({ icon, text }: FootnoteProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.row}>
      {icon && !hasLargeText && <Icon name={icon} size={18} />}
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
