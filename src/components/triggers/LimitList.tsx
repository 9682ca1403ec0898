import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, Card, Icon, SectionHeader } from '../common';

export function LimitList({ limits }: { limits: string[] }): ReactElement {
  return (
    <>
      <SectionHeader title="Limits" />
      <Card style={styles.list}>
        {limits.map(limit => (
          <View key={limit} style={styles.item}>
            <Icon name="info-outline" size={18} />
            <AppText variant="caption" style={styles.text}>
              {limit}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  item: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
