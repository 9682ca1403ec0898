import { ignoreApiError } from '../../api/ApiError';
import { selectIsForeground } from '../device/deviceSlice';
import { locateDevice } from '../location/locationThunks';
import { selectHasValidSession } from '../session/sessionSlice';
import type { AppStore, StoreState, ThunkDependencies } from '../types';
import { repeatAtInterval, runAtDeadline, watchState } from '../watchState';
import { expireTimer, syncTimer } from './syncTimer';
import { getTimerEndMs, selectConfirmedTimer, selectRunningTimer } from './timerSelectors';
import { selectTimerNotice } from './timerSlice';
import { refreshTimer } from './timerThunks';
import { watchTimerNotifications } from './watchTimerNotifications';

const SYNC_INTERVAL_MS = 60_000;
const OVERDUE_SYNC_INTERVAL_MS = 2_000;

function selectCanSync(state: StoreState): boolean {
  return selectHasValidSession(state) && selectRunningTimer(state)?.status === 'confirmed';
}

function selectDeadlineMs(state: StoreState): number | null {
  const timer = selectRunningTimer(state);
  return timer && getTimerEndMs(timer);
}

function selectLocalTimerId(state: StoreState): string | null {
  const timer = selectConfirmedTimer(state);
  return timer?.isLocal ? timer.id : null;
}

/** Fires the timer at zero, and keeps its location, its state and its notifications current. */
export function watchTimer(store: AppStore, { services }: ThunkDependencies): void {
  runAtDeadline(store, selectDeadlineMs, deadlineMs => store.dispatch(expireTimer(deadlineMs)));

  // The start doesn't wait for a fix, so the first fresh one is posted as soon as it arrives.
  watchState(store, selectLocalTimerId, id => {
    if (id !== null) {
      void store.dispatch(locateDevice()).then(() => store.dispatch(syncTimer()));
    }
  });

  repeatAtInterval(
    store,
    state => (selectCanSync(state) ? SYNC_INTERVAL_MS : null),
    () => store.dispatch(syncTimer()),
  );

  repeatAtInterval(
    store,
    state => (selectCanSync(state) && selectIsForeground(state) ? OVERDUE_SYNC_INTERVAL_MS : null),
    async () => {
      if (Date.now() > (selectDeadlineMs(store.getState()) ?? Infinity)) {
        await store.dispatch(syncTimer());
      }
    },
  );

  // A start is refused when another phone's timer is running, and the user needs to see that one.
  watchState(store, selectTimerNotice, notice => {
    if (notice?.type === 'refused') {
      store.dispatch(refreshTimer()).catch(ignoreApiError);
    }
  });

  watchTimerNotifications(store, services.notifications);
}
