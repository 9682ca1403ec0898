import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { CheckInSchedule, CheckInScheduleUpdate } from '../../api/types';
import { useAction } from '../../hooks/useAction';
import { selectHasNoCheckInContacts } from '../../store/checkIns/checkInSelectors';
import { updateSchedule } from '../../store/checkIns/checkInsThunks';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { formatSchedule } from '../../utils/checkIns/scheduleText';
import { formatLongDuration } from '../../utils/time';
import { Banner, ConfirmSheet, SwitchRow } from '../common';
import { GracePeriodPicker } from './GracePeriodPicker';

interface MissedAlertRowProps {
  schedule: CheckInSchedule;
  onChooseContact: () => void;
}

/** Turning the alert on asks first, because a stray tap would lead to a false alarm. */
export function MissedAlertRow({ schedule, onChooseContact }: MissedAlertRowProps): ReactElement {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const hasNoContacts = useStoreSelector(selectHasNoCheckInContacts);
  const [isConfirming, setIsConfirming] = useState(false);
  const [graceMin, setGraceMin] = useState(schedule.graceMin);
  const saving = useAction((update: CheckInScheduleUpdate) => dispatch(updateSchedule(update)));

  function toggleAlert(isEnabled: boolean): void {
    if (!isEnabled) {
      void saving.runAction({ missedAlertEnabled: false });
    } else if (hasNoContacts) {
      onChooseContact();
    } else {
      setGraceMin(schedule.graceMin);
      setIsConfirming(true);
    }
  }

  function enableAlert(): void {
    setIsConfirming(false);
    void saving.runAction({ missedAlertEnabled: true, remindersEnabled: true, graceMin });
  }

  return (
    <>
      <SwitchRow
        icon="notification-important"
        iconTone="warning"
        title="Tell contacts if I miss one"
        subtitle={`Once I’m ${formatLongDuration(schedule.graceMin)} late`}
        value={schedule.missedAlertEnabled}
        isDisabled={saving.isRunning}
        onValueChange={toggleAlert}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Tell contacts if you miss a check-in?"
        confirmLabel="Turn on"
        cancelLabel="Not now"
        onConfirm={enableAlert}
        onCancel={() => setIsConfirming(false)}
      >
        {/* The sheet hides while Reminders is open, and asks again on return. */}
        <Banner
          icon="notifications"
          title={formatSchedule(schedule)}
          body="Change the times"
          onPress={() => navigation.navigate('Reminders')}
        />
        <GracePeriodPicker graceMin={graceMin} onChange={setGraceMin} />
      </ConfirmSheet>
    </>
  );
}
