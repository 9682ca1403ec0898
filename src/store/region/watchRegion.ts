import { ignoreApiError } from '../../api/ApiError';
import { selectIsConnected, selectIsForeground } from '../device/deviceSlice';
import { selectHasValidSession, selectIsSignedIn } from '../session/sessionSlice';
import type { AppStore, StoreState } from '../types';
import { watchState } from '../watchState';
import { selectUnsentEmergencyNumber, selectUnsentTimeZone } from './regionSelectors';
import { localEmergencyNumberChanged } from './regionSlice';
import { detectRegion, syncProfile } from './regionThunks';

const RETRY_INTERVAL_MS = 60_000;

/** Sends the selected value at once, on reconnecting and at intervals, until it is null. */
function watchProfileField(
  store: AppStore,
  fieldName: 'emergencyNumber' | 'timeZone',
  selectUnsentValue: (state: StoreState) => string | null,
): void {
  function sendValue(value: string): void {
    store.dispatch(syncProfile({ [fieldName]: value })).catch(ignoreApiError);
  }

  watchState(
    store,
    state => ({
      value: selectHasValidSession(state) ? selectUnsentValue(state) : null,
      isConnected: selectIsConnected(state),
    }),
    ({ value }) => {
      if (value !== null) {
        sendValue(value);
        const interval = setInterval(() => sendValue(value), RETRY_INTERVAL_MS);
        return () => clearInterval(interval);
      }
    },
  );
}

function selectIsInUse(state: StoreState): boolean {
  return selectIsSignedIn(state) && selectIsForeground(state);
}

/** Reads the country and the time zone when the app opens, and updates the profile from them. */
export function watchRegion(store: AppStore): void {
  watchState(store, selectIsInUse, isInUse => {
    if (!isInUse) {
      return;
    }
    // Cleared only now, so that a slow profile response can't bring back the previous number.
    if (selectUnsentEmergencyNumber(store.getState()) === null) {
      store.dispatch(localEmergencyNumberChanged(null));
    }
    void store.dispatch(detectRegion());
  });

  watchProfileField(store, 'emergencyNumber', selectUnsentEmergencyNumber);
  // A second phone that was left at home must not change the time zone back.
  watchProfileField(store, 'timeZone', state =>
    selectIsInUse(state) ? selectUnsentTimeZone(state) : null,
  );
}
