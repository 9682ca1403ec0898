import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FootnoteProps {
  icon?: IconName;
  text: string;
}

/** A line of explanation below a card. */
export function Footnote({ icon, text }: FootnoteProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={18} />}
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
