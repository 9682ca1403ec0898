import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { showError } from '../../hooks/showError';
import { useIsPast } from '../../hooks/useIsPast';
import { useStoreDispatch } from '../../store/hooks';
import type { TrackedTimer } from '../../store/timer/timerSelectors';
import { cancelTimer, extendTimer } from '../../store/timer/timerThunks';
import { formatCount } from '../../utils/text';
import { getExtensionSec, getWarningTimeMs } from '../../utils/timer/timerDuration';
import { describeRunningTimer } from '../../utils/timer/timerMessages';
import { Banner, Button, FadeInView, ListGroup, ListRow, Screen } from '../common';
import { SendBlockerBanner } from '../triggers/SendBlockerBanner';
import { TimerCountdown } from './TimerCountdown';
import { TimerPermissionNotices } from './TimerPermissionNotices';
import { TimerRequestNotices } from './TimerRequestNotices';
import { UnconfirmedBanner } from './UnconfirmedBanner';
import { useDoubleTapGuard } from './useDoubleTapGuard';

export function RunningTimerView({ timer }: { timer: TrackedTimer }): ReactElement {
  const dispatch = useStoreDispatch();
  const isOverdue = useIsPast(timer.alertsAtMs);
  const isEndingSoon = useIsPast(getWarningTimeMs(timer));
  const isGuarded = useDoubleTapGuard();
  const message = describeRunningTimer(timer, { isEndingSoon, isOverdue });
  const extensionMin = Math.floor(getExtensionSec(timer.durationSec) / 60);

  const footer = (
    <>
      {!isOverdue && (
        <Button
          icon="more-time"
          label={
            extensionMin > 0
              ? `Add ${formatCount(extensionMin, 'minute')}`
              : '24 hours is the limit'
          }
          isDisabled={extensionMin === 0}
          onPress={() => dispatch(extendTimer()).catch(showError)}
        />
      )}
      <Button
        variant={isOverdue ? 'primary' : 'secondary'}
        label={isOverdue ? 'Stop the alert' : 'Cancel timer'}
        isDisabled={isGuarded}
        onPress={() => dispatch(cancelTimer()).catch(showError)}
      />
    </>
  );

  return (
    <Screen title="Timer" footer={footer}>
      <TimerRequestNotices />
      <SendBlockerBanner />
      <FadeInView style={styles.countdown}>
        <TimerCountdown timer={timer} />
      </FadeInView>
      {timer.status === 'confirmed' ? (
        <Banner isAnnounced {...message} />
      ) : (
        <UnconfirmedBanner message={message} />
      )}
      <TimerPermissionNotices />
      {timer.note !== '' && (
        <ListGroup>
          <ListRow icon="notes" iconTone="neutral" title="Your note" subtitle={timer.note} />
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { flexGrow: 1, justifyContent: 'center' },
});
