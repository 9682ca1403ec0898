import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { showError } from '../../hooks/showError';
import { useIsPast } from '../../hooks/useIsPast';
import { useStoreDispatch } from '../../store/hooks';
import type { TrackedTimer } from '../../store/timer/timerSelectors';
import { cancelTimer, extendTimer } from '../../store/timer/timerThunks';
import { formatCount } from '../../utils/text';
import { getExtensionSec } from '../../utils/timer/timerDuration';
import { describeRunningTimer } from '../../utils/timer/timerMessages';
import { Banner, Button, FadeInView, ListGroup, ListRow, Screen } from '../common';
import { TimerRequestNotices, TimerWarningNotice } from './TimerNotices';
import { TimerRing } from './TimerRing';
import { UnconfirmedBanner } from './UnconfirmedBanner';
import { useDoubleTapGuard } from './useDoubleTapGuard';

export function RunningTimerView({ timer }: { timer: TrackedTimer }): ReactElement {
  const dispatch = useStoreDispatch();
  const isOverdue = useIsPast(timer.alertsAtMs);
  const isGuarded = useDoubleTapGuard();
  const message = describeRunningTimer(timer, { isOverdue });
  const extensionMin = Math.floor(getExtensionSec(timer.durationSec) / 60);

  const footer = (
    <>
      <Button
        icon="more-time"
        label={
          extensionMin > 0 ? `Add ${formatCount(extensionMin, 'minute')}` : '24 hours is the limit'
        }
        isDisabled={extensionMin === 0 || isOverdue}
        onPress={() => dispatch(extendTimer()).catch(showError)}
      />
      <Button
        variant="secondary"
        label={isOverdue ? 'Stop the alert' : 'Cancel timer'}
        isDisabled={isGuarded}
        onPress={() => dispatch(cancelTimer()).catch(showError)}
      />
    </>
  );

  return (
    <Screen title="Timer" footer={footer}>
      <TimerRequestNotices />
      <FadeInView style={styles.ring}>
        <TimerRing timer={timer} />
      </FadeInView>
      {timer.status === 'confirmed' ? (
        <Banner isAnnounced {...message} />
      ) : (
        <UnconfirmedBanner message={message} />
      )}
      <TimerWarningNotice />
      {timer.note !== '' && (
        <ListGroup>
          <ListRow icon="notes" iconTone="neutral" title="Your note" subtitle={timer.note} />
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  ring: { flexGrow: 1, justifyContent: 'center' },
});
