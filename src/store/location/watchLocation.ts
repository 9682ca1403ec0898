import type { LocationFix, LocationService } from '../../services/location/LocationService';
import { selectDoesAlertNeedLocation } from '../alerts/alertSelectors';
import { selectIsForeground, selectPermissions } from '../device/deviceSlice';
import { selectIsSignedIn } from '../session/sessionSlice';
import { selectDoesTimerNeedLocation } from '../timer/timerSelectors';
import type { AppStore, StoreState, ThunkDependencies } from '../types';
import { repeatAtInterval, watchState } from '../watchState';
import { fixDiscarded } from './locationFixSlice';
import { loadLastKnownFix, measureBattery, recordFix } from './locationThunks';

const BATTERY_INTERVAL_MS = 30_000;
const FIX_SAMPLING_INTERVAL_MS = 10_000;

function selectCanLocate(state: StoreState): boolean {
  return selectIsSignedIn(state) && selectPermissions(state).location === 'granted';
}

function selectIsTracking(state: StoreState): boolean {
  return (
    selectCanLocate(state) &&
    (selectDoesAlertNeedLocation(state) || selectDoesTimerNeedLocation(state))
  );
}

/** Recording a fix writes to storage, so a timer, which can run for 24 hours, only samples them. */
function watchFixes(store: AppStore, location: LocationService): void {
  watchState(store, selectIsTracking, isTracking => {
    if (!isTracking) {
      return;
    }
    void store.dispatch(measureBattery());
    let latestFix: LocationFix | null = null;
    const interval = setInterval(
      () => store.dispatch(recordFix(latestFix)),
      FIX_SAMPLING_INTERVAL_MS,
    );
    const unsubscribe = location.watchFixes(fix => {
      latestFix = fix;
      if (selectDoesAlertNeedLocation(store.getState())) {
        store.dispatch(recordFix(fix));
      }
    });
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  });
}

/** Keeps the last fix current: continuously during an alert or a timer, otherwise on each use. */
export function watchLocation(store: AppStore, { services }: ThunkDependencies): void {
  watchFixes(store, services.location);

  repeatAtInterval(
    store,
    state => (selectIsTracking(state) ? BATTERY_INTERVAL_MS : null),
    () => store.dispatch(measureBattery()),
  );

  watchState(
    store,
    state => selectCanLocate(state) && selectIsForeground(state),
    isInUse => {
      if (isInUse) {
        void store.dispatch(loadLastKnownFix());
      }
    },
  );

  // Once the user withdraws the permission, no alert may carry a position from before.
  watchState(
    store,
    state => selectPermissions(state).location,
    status => {
      if (status !== undefined && status !== 'granted') {
        store.dispatch(fixDiscarded());
      }
    },
  );
}
