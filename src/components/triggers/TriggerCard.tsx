import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme';
import { Button, Card, type ButtonProps } from '../common';

interface TriggerCardProps {
  /** List rows. */
  children: ReactNode;
  notice?: ReactNode;
  testAction?: Omit<ButtonProps, 'label'>;
  action: ButtonProps;
}

export function TriggerCard({
  children,
  notice,
  testAction,
  action,
}: TriggerCardProps): ReactElement {
  const isRow = !useHasLargeText();

  return (
    <Card style={styles.card}>
      {children}
      <View style={styles.footer}>
        {notice}
        <View style={[styles.actions, isRow && styles.actionRow]}>
          {testAction && (
            <Button
              label="Test"
              icon="touch-app"
              variant="secondary"
              size="small"
              style={isRow && styles.testAction}
              {...testAction}
            />
          )}
          <Button variant="secondary" size="small" style={isRow && styles.action} {...action} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: spacing.xs },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  actions: { gap: spacing.sm },
  actionRow: { flexDirection: 'row' },
  testAction: { width: '36%' },
  action: { flex: 1 },
});
