import { selectDoesAlertNeedLocation } from './alerts/alertSelectors';
import { selectIsForeground, selectPermissions } from './device/deviceSlice';
import { selectIsOutboxRetrying } from './outbox/watchOutbox';
import { selectDoesTimerNeedLocation } from './timer/timerSelectors';
import { selectHasPairedButton } from './triggers/buttonSelectors';
import type { AppStore, ThunkDependencies } from './types';
import { watchState } from './watchState';

/** Android allows one background task, so every feature's need for it is combined here. */
export function watchBackgroundWork(store: AppStore, { services }: ThunkDependencies): void {
  watchState(
    store,
    state => ({
      usesLocation:
        selectDoesAlertNeedLocation(state) ||
        selectDoesTimerNeedLocation(state) ||
        selectIsOutboxRetrying(state),
      usesBluetooth: selectHasPairedButton(state),
      // The system can refuse a start from the background or without a permission.
      isForeground: selectIsForeground(state),
      permissions: selectPermissions(state),
    }),
    ({ usesLocation, usesBluetooth }) => {
      if (usesLocation || usesBluetooth) {
        void services.backgroundTask.startTask({ usesLocation, usesBluetooth });
      } else {
        void services.backgroundTask.stopTask();
      }
    },
  );
}
