import type { ReactElement } from 'react';
import { useIsPast } from '../../hooks/useIsPast';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectCancellingTimer, type TrackedTimer } from '../../store/timer/timerSelectors';
import { selectTimerNotice, timerNoticeDismissed } from '../../store/timer/timerSlice';
import { describeTimerNotice, describeUnconfirmedCancel } from '../../utils/timer/timerMessages';
import { useTelephony } from '../alert/useTelephony';
import { Banner } from '../common';
import { UnconfirmedBanner } from './UnconfirmedBanner';

/** Offers a text, which often gets through on a signal that is too weak for data. */
function UnconfirmedCancelBanner({ timer }: { timer: TrackedTimer }): ReactElement {
  const isOverdue = useIsPast(timer.alertsAtMs);
  const { composeAllClear } = useTelephony();

  return (
    <UnconfirmedBanner
      message={describeUnconfirmedCancel(timer, { isOverdue })}
      action={{ label: 'Text them you’re safe', icon: 'sms', onPress: composeAllClear }}
    />
  );
}

/** Reports each request that is waiting, was refused or arrived too late. */
export function TimerRequestNotices(): ReactElement {
  const dispatch = useStoreDispatch();
  const cancellingTimer = useStoreSelector(selectCancellingTimer);
  const notice = useStoreSelector(selectTimerNotice);
  const message = describeTimerNotice(notice);

  return (
    <>
      {cancellingTimer && <UnconfirmedCancelBanner timer={cancellingTimer} />}
      {notice?.type === 'delayed' && (
        <Banner tone="danger" title="Not confirmed yet. Still trying." body={notice.message} />
      )}
      {message && (
        <Banner
          isAnnounced
          {...message}
          action={{ label: 'OK', onPress: () => dispatch(timerNoticeDismissed()) }}
        />
      )}
    </>
  );
}
