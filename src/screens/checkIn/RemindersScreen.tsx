import type { ReactElement } from 'react';
import { ScheduleForm } from '../../components/checkIn/ScheduleForm';
import { ErrorState, LoadingState, Screen } from '../../components/common';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { selectSchedule } from '../../store/checkIns/checkInsSlice';
import { refreshSchedule } from '../../store/checkIns/syncCheckIns';
import { useAppSelector } from '../../store/hooks';

export function RemindersScreen(): ReactElement {
  const schedule = useAppSelector(selectSchedule);
  const { errorMessage, retryRefresh } = useRefreshOnFocus(refreshSchedule);

  if (schedule) {
    return <ScheduleForm schedule={schedule} />;
  }
  return (
    <Screen title="Reminders">
      {errorMessage ? <ErrorState body={errorMessage} onRetry={retryRefresh} /> : <LoadingState />}
    </Screen>
  );
}
