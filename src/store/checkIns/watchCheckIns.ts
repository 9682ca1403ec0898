import { ignoreApiError } from '../../api/ApiError';
import { refreshContacts } from '../contacts/contactsThunks';
import { selectIsForeground } from '../device/deviceSlice';
import { selectHasValidSession, selectUser } from '../session/sessionSlice';
import type { AppStore, StoreState, ThunkDependencies } from '../types';
import { repeatAtInterval, watchState } from '../watchState';
import { selectHasGracePeriodEnded } from './checkInSelectors';
import { selectCheckInRefusal, selectConfirmedCheckIn, selectSchedule } from './checkInsSlice';
import { refreshLastCheckIn, refreshSchedule } from './syncCheckIns';
import { watchCheckInNotifications } from './watchCheckInNotifications';

const EMAIL_POLL_INTERVAL_MS = 2_000;
const DEADLINE_CHECK_INTERVAL_MS = 5_000;

function selectCanPoll(state: StoreState): boolean {
  return selectHasValidSession(state) && selectIsForeground(state);
}

function selectEmailPollIntervalMs(state: StoreState): number | null {
  const isEmailQueued = selectConfirmedCheckIn(state)?.state === 'queued';
  return selectCanPoll(state) && isEmailQueued ? EMAIL_POLL_INTERVAL_MS : null;
}

function selectDeadlineCheckIntervalMs(state: StoreState): number | null {
  const hasDeadlines = selectSchedule(state)?.missedAlertEnabled;
  return selectCanPoll(state) && hasDeadlines ? DEADLINE_CHECK_INTERVAL_MS : null;
}

function selectIsTimeZoneOutdated(state: StoreState): boolean {
  const schedule = selectSchedule(state);
  return schedule !== null && schedule.timeZone !== selectUser(state)?.timeZone;
}

/** Keeps the last check-in, the schedule and its notifications current. */
export function watchCheckIns(store: AppStore, { services }: ThunkDependencies): void {
  repeatAtInterval(store, selectEmailPollIntervalMs, () =>
    store.dispatch(refreshLastCheckIn()).catch(ignoreApiError),
  );

  // A due time stays in the schedule until the server has raised its alert.
  repeatAtInterval(store, selectDeadlineCheckIntervalMs, async () => {
    if (selectHasGracePeriodEnded(store.getState(), Date.now())) {
      await store.dispatch(refreshSchedule()).catch(ignoreApiError);
    }
  });

  watchState(store, selectIsTimeZoneOutdated, isOutdated => {
    if (isOutdated) {
      store.dispatch(refreshSchedule()).catch(ignoreApiError);
    }
  });

  // The contacts on this phone can be outdated, and the error offers its fix only once they aren't.
  watchState(store, selectCheckInRefusal, refusal => {
    if (refusal?.code === 'no_check_in_contacts') {
      store.dispatch(refreshContacts()).catch(ignoreApiError);
    }
  });

  watchCheckInNotifications(store, services.notifications);
}
