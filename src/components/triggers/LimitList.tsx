import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText, ListGroup, SectionHeader } from '../common';

export function LimitList({ limits }: { limits: string[] }): ReactElement {
  return (
    <>
      <SectionHeader title="Limits" />
      <ListGroup>
        {limits.map(limit => (
          <AppText key={limit} variant="caption" style={styles.limit}>
            {limit}
          </AppText>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  limit: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
