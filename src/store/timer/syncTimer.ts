import { ignoreApiError } from '../../api/ApiError';
import { waitWithTimeout } from '../../utils/waitWithTimeout';
import { triggerAlert } from '../alerts/triggerAlert';
import type { AppThunk } from '../types';
import { createTimerRequest, sendTimerRequest } from './sendTimerRequest';
import { getTimerEndMs, selectRunningTimer, type TrackedTimer } from './timerSelectors';
import { timerEnded } from './timerSlice';
import { refreshTimer } from './timerThunks';

const EXPIRY_SYNC_TIMEOUT_MS = 5_000;
const MAX_FIRING_DELAY_MS = 60_000;

/**
 * The server fires a confirmed timer in any case. This phone acts for it only while its own copy is
 * likely to be current: not for another phone's timer, and not long after the deadline.
 */
function canActForTimer(timer: TrackedTimer, nowMs: number): boolean {
  const isCurrent = timer.isLocal && nowMs - getTimerEndMs(timer) <= MAX_FIRING_DELAY_MS;
  return timer.status === 'starting' || isCurrent;
}

/**
 * Posts the location, or only reads a timer that this phone can't act for. It bypasses the outbox,
 * because a failure leaves the timer as confirmed as it was. Resolves with whether it succeeded.
 */
export function syncTimer(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const timer = selectRunningTimer(getState());
    if (!timer) {
      return false;
    }
    try {
      await dispatch(
        canActForTimer(timer, Date.now())
          ? sendTimerRequest(createTimerRequest(timer, 'running'))
          : refreshTimer(),
      );
      return true;
    } catch (error) {
      ignoreApiError(error);
      return false;
    }
  };
}

/**
 * Runs at zero. The server is asked first: it fires the timer, or reports that another phone has
 * changed it. Without an answer the phone fires it, under the same id so that there is one alert.
 */
export function expireTimer(deadlineMs: number): AppThunk {
  return async (dispatch, getState) => {
    const hasAnswer = await waitWithTimeout(dispatch(syncTimer()), EXPIRY_SYNC_TIMEOUT_MS);
    if (hasAnswer) {
      return;
    }
    const timer = selectRunningTimer(getState());
    if (timer && getTimerEndMs(timer) === deadlineMs && canActForTimer(timer, Date.now())) {
      const { id, note } = timer;
      await dispatch(triggerAlert('timer', { id, triggeredAtMs: deadlineMs, note }));
      dispatch(timerEnded(id));
    }
  };
}
