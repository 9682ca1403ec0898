import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { startOfToday } from 'date-fns/startOfToday';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useServices } from '../../services/ServicesContext';
import { spacing, useAppTheme } from '../../theme';
import { insertTime, MAX_TIMES_PER_DAY } from '../../utils/checkIns/scheduleForm';
import { AppText, Button, IconButton, IconTile, ListGroup, Touchable } from '../common';

const SUGGESTED_TIME = '18:00';

interface TimeListProps {
  /** As `HH:mm`. */
  times: string[];
  onChange: (times: string[]) => void;
}

function parseTimeOfDay(time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return set(startOfToday(), { hours, minutes });
}

export function TimeList({ times, onChange }: TimeListProps): ReactElement {
  const { isDark } = useAppTheme();
  const { DateTimePicker } = useServices().views;
  const isNarrowWindow = useIsNarrowWindow();
  const [isPicking, setIsPicking] = useState(false);
  const [replacedTime, setReplacedTime] = useState<string | null>(null);

  function openPicker(time: string | null): void {
    setReplacedTime(time);
    setIsPicking(true);
  }

  function saveTime(date: Date): void {
    setIsPicking(false);
    onChange(insertTime(times, format(date, 'HH:mm'), replacedTime));
  }

  return (
    <>
      <ListGroup>
        {times.map(time => (
          <View key={time} style={styles.row}>
            <Touchable
              aria-label={`Change ${time}`}
              onPress={() => openPicker(time)}
              style={styles.timeButton}
            >
              {!isNarrowWindow && <IconTile icon="schedule" />}
              <AppText variant="titleSmall" role="none" style={styles.time}>
                {time}
              </AppText>
              <AppText variant="bodyStrong" color="primary">
                Change
              </AppText>
            </Touchable>
            {times.length > 1 && (
              <IconButton
                icon="close"
                variant="muted"
                label={`Remove ${time}`}
                onPress={() => onChange(times.filter(other => other !== time))}
              />
            )}
          </View>
        ))}
        {times.length < MAX_TIMES_PER_DAY && (
          <Button
            variant="link"
            icon="add"
            label="Add a time"
            onPress={() => openPicker(null)}
            style={styles.addButton}
          />
        )}
      </ListGroup>
      <DateTimePicker
        isVisible={isPicking}
        mode="time"
        value={parseTimeOfDay(replacedTime ?? SUGGESTED_TIME)}
        isDark={isDark}
        onConfirm={saveTime}
        onCancel={() => setIsPicking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  timeButton: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  addButton: { marginVertical: spacing.xs },
  time: { flexGrow: 1, fontVariant: ['tabular-nums'] },
});
