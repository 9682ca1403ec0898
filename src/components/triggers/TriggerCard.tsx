import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button, Card, type ButtonProps } from '../common';

interface TriggerCardProps {
  /** List rows. */
  children: ReactNode;
  notice?: ReactNode;
  actions: ButtonProps[];
}

export function TriggerCard({ children, notice, actions }: TriggerCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {children}
      <View style={styles.footer}>
        {notice}
        <View style={styles.actions}>
          {actions.map(action => (
            <Button
              key={action.label}
              variant="secondary"
              size="small"
              style={styles.action}
              {...action}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: spacing.xs },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
