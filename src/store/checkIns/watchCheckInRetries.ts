import { selectPermissions } from '../device/deviceSlice';
import { selectIsOutboxRetrying } from '../outbox/watchOutbox';
import type { AppStore, StoreState, ThunkDependencies } from '../types';
import { watchState } from '../watchState';
import { selectDueTimes, selectQueuedAtMs } from './checkInSelectors';
import { selectSchedule } from './checkInsSlice';

/** A check-in after the grace period ends the alert, so it is retried as long as other endings. */
const MIN_RETRY_DURATION_MS = 2 * 60 * 60 * 1000;

/** Null unless an unconfirmed check-in can prevent or end a missed check-in alert. */
function selectRetryDeadlineMs(state: StoreState): number | null {
  const queuedAtMs = selectQueuedAtMs(state);
  if (queuedAtMs === undefined || !selectSchedule(state)?.missedAlertEnabled) {
    return null;
  }
  const graceEndsMs = selectDueTimes(state)
    .filter(({ status }) => status === 'unconfirmed')
    .flatMap(({ alertsAtMs }) => alertsAtMs ?? []);
  return Math.max(queuedAtMs + MIN_RETRY_DURATION_MS, ...graceEndsMs);
}

function selectCanRetryInBackground(state: StoreState): boolean {
  return selectIsOutboxRetrying(state) && selectPermissions(state).location === 'granted';
}

/** iOS suspends the app and its retries unless location updates run. The fixes are discarded. */
export function watchCheckInRetries(store: AppStore, { services }: ThunkDependencies): void {
  if (services.device.platform !== 'ios') {
    return;
  }
  watchState(
    store,
    state => (selectCanRetryInBackground(state) ? selectRetryDeadlineMs(state) : null),
    deadlineMs => {
      if (deadlineMs !== null && deadlineMs > Date.now()) {
        const stopUpdates = services.location.watchFixes(() => undefined);
        const timeout = setTimeout(stopUpdates, deadlineMs - Date.now());
        return () => {
          clearTimeout(timeout);
          stopUpdates();
        };
      }
    },
  );
}
