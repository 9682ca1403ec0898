import type { ReactElement } from 'react';
import { ScheduleForm } from '../../components/checkIn/ScheduleForm';
import { LoadErrorView, SkeletonView, Screen } from '../../components/common';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { selectSchedule } from '../../store/checkIns/checkInsSlice';
import { refreshSchedule } from '../../store/checkIns/syncCheckIns';
import { useStoreSelector } from '../../store/hooks';

export function RemindersScreen(): ReactElement {
  const schedule = useStoreSelector(selectSchedule);
  const { errorMessage, retryRefresh } = useRefreshOnFocus(refreshSchedule);

  if (schedule) {
    return <ScheduleForm schedule={schedule} />;
  }
  return (
    <Screen title="Reminders">
      {errorMessage ? (
        <LoadErrorView
          title="Your reminders didn’t load"
          body={errorMessage}
          onRetry={retryRefresh}
        />
      ) : (
        <SkeletonView label="Loading your reminders" />
      )}
    </Screen>
  );
}
