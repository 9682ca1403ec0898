import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';
import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../services/ServicesContext';
import { updateSchedule } from '../../store/checkIns/checkInsThunks';
import { useStoreDispatch } from '../../store/hooks';
import { useAppTheme } from '../../theme';
import { formatResumeDate } from '../../utils/checkIns/scheduleText';
import { Button, ListRow } from '../common';

export function PauseRow({ pausedUntil }: { pausedUntil: string | null }): ReactElement {
  const dispatch = useStoreDispatch();
  const { isDark } = useAppTheme();
  const { DateTimePicker } = useServices().views;
  const [isPicking, setIsPicking] = useState(false);
  const saving = useAction((date: string | null) =>
    dispatch(updateSchedule({ pausedUntil: date })),
  );

  function pauseSchedule(resumeDate: Date): void {
    setIsPicking(false);
    void saving.runAction(format(resumeDate, 'yyyy-MM-dd'));
  }

  return (
    <>
      {pausedUntil === null ? (
        <ListRow
          icon="pause"
          iconTone="neutral"
          title="Pause until a date"
          subtitle="For a holiday or a hospital stay"
          isDisabled={saving.isRunning}
          onPress={() => setIsPicking(true)}
        />
      ) : (
        <ListRow
          icon="pause"
          iconTone="warning"
          title="Paused"
          subtitle={`Starts again on ${formatResumeDate(pausedUntil)}`}
          trailing={
            <Button
              variant="secondary"
              size="small"
              label="Resume"
              isLoading={saving.isRunning}
              onPress={() => saving.runAction(null)}
            />
          }
        />
      )}
      <DateTimePicker
        isVisible={isPicking}
        mode="date"
        value={startOfTomorrow()}
        minimumDate={startOfTomorrow()}
        maximumDate={addYears(startOfToday(), 1)}
        isDark={isDark}
        onConfirm={pauseSchedule}
        onCancel={() => setIsPicking(false)}
      />
    </>
  );
}
