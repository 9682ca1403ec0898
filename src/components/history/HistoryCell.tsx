import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AlertSummary } from '../../store/alerts/AlertSummary';
import { radii, spacing, useAppTheme } from '../../theme';
import { AlertRow } from './AlertRow';

interface HistoryCellProps {
  alert: AlertSummary;
  isFirst: boolean;
  isLast: boolean;
}

/** Draws its own part of the month's card, since a virtualised list has no view per section. */
export const HistoryCell = memo(({ alert, isFirst, isLast }: HistoryCellProps): ReactElement => {
  const { colors } = useAppTheme();

  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {!isFirst && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
      <AlertRow alert={alert} />
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    marginTop: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { height: 1, marginHorizontal: spacing.lg },
});
