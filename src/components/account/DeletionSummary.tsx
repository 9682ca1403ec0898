import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText, Card, Icon, type IconName } from '../common';

const DELETED_DATA: { icon: IconName; text: string }[] = [
  { icon: 'person', text: 'Your profile and notes' },
  { icon: 'people', text: 'Contacts, settings and plan' },
  { icon: 'history', text: 'Alerts, locations and photos' },
  { icon: 'timer', text: 'Timers and check-ins' },
];

export function DeletionSummary(): ReactElement {
  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="heading">This can’t be undone</AppText>
        <AppText color="textSecondary">We delete all of this for good:</AppText>
      </View>
      {DELETED_DATA.map(({ icon, text }) => (
        <View key={icon} style={styles.item}>
          <Icon name={icon} size={20} color="danger" />
          <AppText style={styles.itemText}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  itemText: { flex: 1 },
});
