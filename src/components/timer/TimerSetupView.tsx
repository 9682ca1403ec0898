import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectCancellingTimer } from '../../store/timer/timerSelectors';
import { selectTimerNotice } from '../../store/timer/timerSlice';
import { startTimer } from '../../store/timer/timerThunks';
import { spacing } from '../../theme';
import { MAX_TEXT_LENGTH } from '../../utils/forms/fieldSchemas';
import {
  createDurationFields,
  parseDurationSec,
  timerFormSchema,
} from '../../utils/timer/timerForm';
import { AppText, Banner, Button, FormTextField, Screen } from '../common';
import { SendBlockerBanner } from '../triggers/SendBlockerBanner';
import { DurationPicker } from './DurationPicker';
import { ExpiryPreview } from './ExpiryPreview';
import { TimerPermissionNotices } from './TimerPermissionNotices';
import { TimerRequestNotices } from './TimerRequestNotices';
import { useDoubleTapGuard } from './useDoubleTapGuard';

const DEFAULT_TIMER = { durationSec: 30 * 60, note: '' };

interface TimerSetupViewProps {
  /** This view has replaced a running timer. */
  isAfterTimer: boolean;
}

export function TimerSetupView({ isAfterTimer }: TimerSetupViewProps): ReactElement {
  const dispatch = useStoreDispatch();
  const notice = useStoreSelector(selectTimerNotice);
  const isCancelling = useStoreSelector(selectCancellingTimer) !== null;
  const initial = notice?.type === 'refused' ? notice : DEFAULT_TIMER;
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(timerFormSchema),
    defaultValues: { duration: createDurationFields(initial.durationSec), note: initial.note },
  });
  const [duration, note] = useWatch({ control, name: ['duration', 'note'] });
  const { discardPrompt } = useDiscardPrompt(note !== initial.note);
  const isGuarded = useDoubleTapGuard();
  // With large text, the preview would push the durations off the screen.
  const hasLargeText = useHasLargeText();
  const hasTimerEnded = isAfterTimer && !isCancelling && notice === null;
  // Next to a cancel, the preview's time would read as a deadline that still applies.
  const isAfterCancel = isCancelling || hasTimerEnded || notice?.type === 'lateCancel';
  const preview = !isAfterCancel && <ExpiryPreview durationSec={parseDurationSec(duration)} />;

  const submitForm = handleSubmit(values =>
    dispatch(startTimer(parseDurationSec(values.duration), values.note)),
  );

  return (
    <Screen
      title="Timer"
      footer={
        <Button icon="timer" label="Start timer" isDisabled={isGuarded} onPress={submitForm} />
      }
    >
      <TimerRequestNotices />
      {hasTimerEnded && (
        <Banner
          tone="neutral"
          icon="timer-off"
          title="No timer is running"
          body="You can start another below."
        />
      )}
      <SendBlockerBanner />
      {!hasLargeText && preview}
      <AppText variant="label" color="textSecondary" style={styles.field}>
        How long do you need?
      </AppText>
      <DurationPicker control={control} />
      {hasLargeText && preview}
      <TimerPermissionNotices />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Where are you going?"
        hint="Contacts see it only if the timer runs out."
        characterLimit={MAX_TEXT_LENGTH}
        multiline
        containerStyle={styles.field}
      />
      {discardPrompt}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: spacing.sm },
});
