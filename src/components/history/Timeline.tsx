import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '../../api/types';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing, useAppTheme } from '../../theme';
import { listTimelineEvents } from '../../utils/history/alertTimeline';
import { formatClockTime, formatDayAndTime } from '../../utils/time';
import { AppText, Card, IconTile } from '../common';

const MARKER_SIZE = 30;

export function Timeline({ alert }: { alert: Alert }): ReactElement {
  const { colors } = useAppTheme();
  const hasLargeText = useHasLargeText();
  const events = listTimelineEvents(alert);

  return (
    <Card>
      {events.map(({ label, icon, tone, timeMs }, index) => {
        const isLast = index === events.length - 1;
        return (
          <View key={index} accessible style={styles.event}>
            <View style={styles.markerColumn}>
              <IconTile icon={icon} tone={tone} size={MARKER_SIZE} />
              {!isLast && <View style={[styles.connector, { backgroundColor: colors.border }]} />}
            </View>
            <View
              style={[
                styles.text,
                !hasLargeText && styles.inlineText,
                !isLast && styles.spacedText,
              ]}
            >
              <AppText style={!hasLargeText && styles.inlineLabel}>{label}</AppText>
              <AppText variant="caption" color="textSecondary">
                {isSameDay(timeMs, alert.triggeredAt)
                  ? formatClockTime(timeMs)
                  : formatDayAndTime(timeMs, Date.now())}
              </AppText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: spacing.md },
  markerColumn: { alignItems: 'center' },
  connector: { flex: 1, width: 2 },
  text: { flex: 1 },
  inlineText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
  spacedText: { paddingBottom: spacing.lg },
  inlineLabel: { flex: 1, minWidth: '75%' },
});
