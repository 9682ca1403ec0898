import { addListener } from '@reduxjs/toolkit';
import { createUnreachableError } from '../../api/ApiError';
import { selectOpenAlerts } from '../alerts/alertSelectors';
import { flushOutbox, selectHasUnconfirmedDuressAlert } from '../outbox/outboxThunks';
import { selectIsTimerRunning } from '../timer/timerSlice';
import type { AppThunk, StoreState } from '../types';
import { PinCancelledError } from './PinCancelledError';
import { pinPromptClosed, pinPromptOpened, selectIsPinEnabled, selectPinStatus } from './pinSlice';
import { loadPinRecord } from './pinStorage';

export function selectIsAlertOrTimerActive(state: StoreState): boolean {
  return selectOpenAlerts(state).length > 0 || selectIsTimerRunning(state);
}

/** Resolves with whether a PIN was accepted. */
function promptForPin(): AppThunk<Promise<boolean>> {
  return dispatch =>
    new Promise(resolve => {
      dispatch(
        addListener({
          actionCreator: pinPromptClosed,
          effect: (action, listenerApi) => {
            listenerApi.unsubscribe();
            resolve(action.payload.isAccepted);
          },
        }),
      );
      dispatch(pinPromptOpened());
    });
}

/**
 * Asks for the PIN, if one is set, and rejects with `PinCancelledError` if none is entered. The
 * duress PIN passes too, after it has queued a duress alert.
 */
export function requirePin(): AppThunk {
  return async (dispatch, getState) => {
    if (selectPinStatus(getState()) === 'unknown') {
      await dispatch(loadPinRecord());
    }
    if (selectIsPinEnabled(getState()) && !(await dispatch(promptForPin()))) {
      throw new PinCancelledError();
    }
  };
}

/**
 * Guards a change that bypasses the outbox. Such a change could remove the contacts or the token
 * that a duress alert needs, so it fails as if offline until that alert is confirmed.
 */
export function requirePinWhileActive(): AppThunk {
  return async (dispatch, getState) => {
    if (selectIsAlertOrTimerActive(getState())) {
      await dispatch(requirePin());
    }
    if (selectHasUnconfirmedDuressAlert(getState())) {
      await dispatch(flushOutbox());
    }
    if (selectHasUnconfirmedDuressAlert(getState())) {
      throw createUnreachableError();
    }
  };
}
