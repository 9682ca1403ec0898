import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import Toast from 'react-native-toast-message';
import type { CheckInSchedule } from '../../api/types';
import { createSubmitHandler } from '../../hooks/createSubmitHandler';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useServices } from '../../services/ServicesContext';
import { updateSchedule } from '../../store/checkIns/checkInsThunks';
import { useStoreDispatch } from '../../store/hooks';
import { scheduleFormSchema, type ScheduleFormValues } from '../../utils/checkIns/scheduleForm';
import { formatSchedule, formatTimeZone } from '../../utils/checkIns/scheduleText';
import {
  Banner,
  Button,
  FieldMessage,
  ListGroup,
  Screen,
  SectionHeader,
  SwitchRow,
} from '../common';
import { GracePeriodPicker } from './GracePeriodPicker';
import { ReminderNotice } from './ReminderNotice';
import { TimeList } from './TimeList';
import { WeekdayPicker } from './WeekdayPicker';

/** Saves all fields at once, so that a half-edited schedule can't raise an alert. */
export function ScheduleForm({ schedule }: { schedule: CheckInSchedule }): ReactElement {
  const dispatch = useStoreDispatch();
  const isPhoneTimeZone = useServices().device.getTimeZone() === schedule.timeZone;
  const form = useForm({
    resolver: yupResolver(scheduleFormSchema),
    mode: 'onChange',
    defaultValues: scheduleFormSchema.cast(schedule, { stripUnknown: true }),
  });
  const { control, formState } = form;
  const { field: remindersEnabled } = useController({ control, name: 'remindersEnabled' });
  const { field: times } = useController({ control, name: 'times' });
  const { field: weekdays } = useController({ control, name: 'weekdays' });
  const { field: graceMin } = useController({ control, name: 'graceMin' });
  const { discardPrompt, leaveScreen } = useDiscardPrompt(formState.isDirty);

  /** As with an alarm clock, setting a time turns it on. The switch is easy to overlook. */
  function changeTimes(nextTimes: string[]): void {
    times.onChange(nextTimes);
    remindersEnabled.onChange(true);
  }

  async function saveSchedule(values: ScheduleFormValues): Promise<void> {
    await dispatch(updateSchedule(values));
    Toast.show(
      values.remindersEnabled
        ? { type: 'success', text1: 'Reminders are on', text2: formatSchedule(values) }
        : { type: 'info', text1: 'Saved. Reminders are off.' },
    );
    leaveScreen();
  }

  return (
    <Screen
      title="Reminders"
      footer={
        <Button
          label="Save"
          isLoading={formState.isSubmitting}
          onPress={createSubmitHandler(form, saveSchedule)}
        />
      }
    >
      <ListGroup>
        <SwitchRow
          icon="notifications"
          title="Remind me to check in"
          subtitle={remindersEnabled.value ? 'A notification at each time below' : 'Off'}
          value={remindersEnabled.value}
          onValueChange={remindersEnabled.onChange}
        />
      </ListGroup>
      {remindersEnabled.value && <ReminderNotice />}
      {!remindersEnabled.value && schedule.missedAlertEnabled && (
        <Banner
          isAnnounced
          tone="warning"
          title="You still need to check in"
          body="Your contacts are alerted if you miss a time below."
        />
      )}
      <SectionHeader title="At what times?" />
      <TimeList times={times.value} onChange={changeTimes} />
      <FieldMessage
        hint={
          isPhoneTimeZone ? undefined : `These are times in ${formatTimeZone(schedule.timeZone)}.`
        }
        error={formState.errors.times?.message}
      />
      <SectionHeader title="On which days?" />
      <WeekdayPicker weekdays={weekdays.value} onChange={weekdays.onChange} />
      <FieldMessage error={formState.errors.weekdays?.message} />
      {schedule.missedAlertEnabled && (
        <GracePeriodPicker graceMin={graceMin.value} onChange={graceMin.onChange} />
      )}
      {discardPrompt}
    </Screen>
  );
}
