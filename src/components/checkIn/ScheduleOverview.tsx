import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { selectSchedule } from '../../store/checkIns/checkInsSlice';
import { refreshCheckIns } from '../../store/checkIns/checkInsThunks';
import { useStoreSelector } from '../../store/hooks';
import { formatSchedule } from '../../utils/checkIns/scheduleText';
import { Banner, ListGroup, ListRow, SkeletonView } from '../common';
import { MissedAlertRow } from './MissedAlertRow';
import { PauseRow } from './PauseRow';
import { ReminderNotice } from './ReminderNotice';

export function ScheduleOverview({
  onChooseContact,
}: {
  onChooseContact: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const schedule = useStoreSelector(selectSchedule);
  const { errorMessage, retryRefresh } = useRefreshOnFocus(refreshCheckIns);

  if (!schedule) {
    return errorMessage ? (
      <Banner
        tone="neutral"
        icon="cloud-off"
        title="Your reminders didn’t load"
        body={errorMessage}
        action={{ label: 'Retry', onPress: retryRefresh }}
      />
    ) : (
      <SkeletonView label="Loading your reminders" rowCount={2} />
    );
  }

  const hasDueTimes = schedule.remindersEnabled || schedule.missedAlertEnabled;
  return (
    <>
      {hasDueTimes && <ReminderNotice />}
      <ListGroup>
        <ListRow
          icon="notifications"
          title="Remind me"
          subtitle={schedule.remindersEnabled ? formatSchedule(schedule) : 'Off'}
          onPress={() => navigation.navigate('Reminders')}
        />
        <MissedAlertRow schedule={schedule} onChooseContact={onChooseContact} />
        {hasDueTimes && <PauseRow pausedUntil={schedule.pausedUntil} />}
      </ListGroup>
    </>
  );
}
