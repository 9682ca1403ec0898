import { selectIsForeground } from '../device/deviceSlice';
import { screenRequested } from '../navigation/navigationSlice';
import { selectHasValidSession } from '../session/sessionSlice';
import type { AppStore, RootState } from '../types';
import { repeatAtInterval, runAtDeadline, watchState } from '../watchState';
import { selectOpenAlerts, selectTrackedAlerts } from './alertSelectors';
import { alertDeadlineReached } from './alertsSlice';
import { pollAlerts, selectPolledAlerts } from './syncAlerts';
import { getCancelDeadlineMs, getSharingDeadlineMs, isAlertOpen } from './TrackedAlert';

const FOREGROUND_POLL_INTERVAL_MS = 2_000;
const BACKGROUND_POLL_INTERVAL_MS = 10_000;

function selectPollIntervalMs(state: RootState): number | null {
  if (!selectHasValidSession(state) || selectPolledAlerts(state).length === 0) {
    return null;
  }
  return selectIsForeground(state) ? FOREGROUND_POLL_INTERVAL_MS : BACKGROUND_POLL_INTERVAL_MS;
}

function selectNextDeadlineMs(state: RootState): number | null {
  const deadlinesMs = selectTrackedAlerts(state)
    .filter(alert => isAlertOpen(alert) && !alert.isSharingPeriodOver)
    .map(alert =>
      alert.isCancelWindowOpen ? getCancelDeadlineMs(alert) : getSharingDeadlineMs(alert),
    );
  return deadlinesMs.length > 0 ? Math.min(...deadlinesMs) : null;
}

/** Moves each alert through its deadlines, polls its status and brings its screen forward. */
export function watchAlerts(store: AppStore): void {
  store.dispatch(alertDeadlineReached(Date.now()));
  runAtDeadline(store, selectNextDeadlineMs, deadlineMs =>
    store.dispatch(alertDeadlineReached(deadlineMs)),
  );
  repeatAtInterval(store, selectPollIntervalMs, () => store.dispatch(pollAlerts()));

  watchState(
    store,
    state => (selectIsForeground(state) ? selectOpenAlerts(state)[0]?.id : undefined),
    alertId => {
      if (alertId !== undefined) {
        store.dispatch(screenRequested({ name: 'AlertSending' }));
      }
    },
  );
}
