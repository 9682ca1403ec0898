import { selectOpenAlerts } from '../alerts/alertSelectors';
import { selectIsForeground } from '../device/deviceSlice';
import { selectUser } from '../session/sessionSlice';
import type { AppStore, StoreState } from '../types';
import { watchState } from '../watchState';
import { pinPromptClosed, selectIsPinPromptOpen } from './pinSlice';
import { loadPinRecord } from './pinStorage';

/** The prompt must not cover a countdown's Cancel, or wait for whoever opens the app next. */
function selectMustClosePrompt(state: StoreState): boolean {
  const isCountingDown = selectOpenAlerts(state).some(alert => alert.isCancelWindowOpen);
  return selectIsPinPromptOpen(state) && (isCountingDown || !selectIsForeground(state));
}

export function watchPin(store: AppStore): void {
  watchState(
    store,
    // The clock may have been changed in the background, which moves the displayed end of a lockout.
    state => [selectUser(state)?.id, selectIsForeground(state)],
    ([userId]) => {
      if (userId !== undefined) {
        // After a read error, the next guarded action reads the keychain again.
        store.dispatch(loadPinRecord()).catch(() => undefined);
      }
    },
  );

  watchState(store, selectMustClosePrompt, mustClosePrompt => {
    if (mustClosePrompt) {
      store.dispatch(pinPromptClosed({ isAccepted: false }));
    }
  });
}
