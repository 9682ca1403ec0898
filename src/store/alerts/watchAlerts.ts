import { selectIsForeground } from '../device/deviceSlice';
import { screenRequested } from '../navigation/navigationSlice';
import { selectHasValidSession } from '../session/sessionSlice';
import type { AppStore, StoreState } from '../types';
import { repeatAtInterval, runAtDeadline, watchState } from '../watchState';
import { selectCurrentAlert, selectTrackedAlerts } from './alertSelectors';
import { alertDeadlineReached } from './trackedAlertsSlice';
import { pollAlerts, selectPolledAlerts } from './syncAlerts';
import {
  getAlertPhase,
  getCancelDeadlineMs,
  getSharingDeadlineMs,
  isAlertOpen,
} from './TrackedAlert';

const FOREGROUND_POLL_INTERVAL_MS = 2_000;
const BACKGROUND_POLL_INTERVAL_MS = 10_000;

function selectPollIntervalMs(state: StoreState): number | null {
  if (!selectHasValidSession(state) || selectPolledAlerts(state).length === 0) {
    return null;
  }
  return selectIsForeground(state) ? FOREGROUND_POLL_INTERVAL_MS : BACKGROUND_POLL_INTERVAL_MS;
}

function selectNextDeadlineMs(state: StoreState): number | null {
  const deadlinesMs = selectTrackedAlerts(state)
    .filter(alert => getAlertPhase(alert) !== 'ended' && !alert.isSharingPeriodOver)
    .map(alert =>
      alert.isCancelWindowOpen ? getCancelDeadlineMs(alert) : getSharingDeadlineMs(alert),
    );
  return deadlinesMs.length > 0 ? Math.min(...deadlinesMs) : null;
}

/** A contact can be mistaken or hostile, so the user must see that one has ended the alert. */
function selectScreenTrigger(state: StoreState): { alertId: string; isOpen: boolean } | null {
  const alert = selectIsForeground(state) ? selectCurrentAlert(state) : null;
  if (alert && (isAlertOpen(alert) || alert.confirmed?.resolution === 'contact')) {
    return { alertId: alert.id, isOpen: isAlertOpen(alert) };
  }
  return null;
}

/** Moves each alert through its deadlines, polls its status and brings its screen forward. */
export function watchAlerts(store: AppStore): void {
  store.dispatch(alertDeadlineReached(Date.now()));
  runAtDeadline(store, selectNextDeadlineMs, deadlineMs =>
    store.dispatch(alertDeadlineReached(deadlineMs)),
  );
  repeatAtInterval(store, selectPollIntervalMs, () => store.dispatch(pollAlerts()));

  watchState(store, selectScreenTrigger, trigger => {
    if (trigger) {
      store.dispatch(screenRequested({ name: 'AlertSending' }));
    }
  });
}
