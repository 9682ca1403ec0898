import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface FieldMessageProps {
  hint?: string;
  /** Replaces `hint`, and is announced to screen readers. */
  error?: string;
  counter?: { count: number; limit: number };
}

/** The line below an input: its hint or error, and a character counter. */
export function FieldMessage({ hint, error, counter }: FieldMessageProps): ReactElement | null {
  const hasLargeText = useHasLargeText();
  useAnnouncement(error);

  if (!error && !hint && !counter) {
    return null;
  }
  return (
    <View style={!hasLargeText && styles.row}>
      {error && !hasLargeText ? <Icon name="error" size={18} color="danger" /> : null}
      <AppText
        role={error ? 'alert' : undefined}
        variant="caption"
        color={error ? 'danger' : 'textSecondary'}
        style={styles.message}
      >
        {error || hint}
      </AppText>
      {counter && (
        <AppText
          variant="caption"
          color={counter.count > counter.limit ? 'danger' : 'textSecondary'}
          align="right"
          style={styles.counter}
        >
          {`${counter.count}/${counter.limit}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  message: { flexGrow: 1, flexShrink: 1 },
  counter: { marginLeft: spacing.sm, fontVariant: ['tabular-nums'] },
});
