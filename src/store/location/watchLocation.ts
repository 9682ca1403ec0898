import { selectDoesAlertNeedLocation } from '../alerts/alertSelectors';
import { selectIsForeground, selectPermissions } from '../device/deviceSlice';
import { selectIsSignedIn } from '../session/sessionSlice';
import { selectIsTimerRunning } from '../timer/timerSlice';
import type { AppStore, RootState, ThunkDependencies } from '../types';
import { repeatAtInterval, watchState } from '../watchState';
import { fixDiscarded } from './locationSlice';
import { loadLastKnownFix, measureBattery, recordFix } from './locationThunks';

const BATTERY_INTERVAL_MS = 30_000;

function selectCanLocate(state: RootState): boolean {
  return selectIsSignedIn(state) && selectPermissions(state).location === 'granted';
}

function selectIsTracking(state: RootState): boolean {
  return (
    selectCanLocate(state) && (selectDoesAlertNeedLocation(state) || selectIsTimerRunning(state))
  );
}

/** Keeps the last fix current: continuously during an alert or a timer, otherwise on each use. */
export function watchLocation(store: AppStore, { services }: ThunkDependencies): void {
  watchState(store, selectIsTracking, isTracking => {
    if (isTracking) {
      void store.dispatch(measureBattery());
      return services.location.watchFixes(fix => store.dispatch(recordFix(fix)));
    }
  });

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
