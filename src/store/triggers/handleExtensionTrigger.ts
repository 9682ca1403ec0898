import type { ExtensionReason } from '../../services/extensions/ExtensionService';
import { waitForDuration } from '../../utils/waitForDuration';
import { pollAlerts } from '../alerts/syncAlerts';
import { getAlertPhase } from '../alerts/TrackedAlert';
import type { AppThunk, StoreState } from '../types';
import { playTriggerHaptic } from './playTriggerHaptic';
import { triggerExternalAlert } from './triggerExternalAlert';
import { selectLatestExternalAlert } from './watchExternalAlerts';

const OUTCOME_POLL_INTERVAL_MS = 2_000;

/** With a final request timeout, this stays within the 60 s that the native task allows. */
const OUTCOME_TIMEOUT_MS = 30_000;

function selectIsOutcomePending(state: StoreState): boolean {
  const alert = selectLatestExternalAlert(state);
  if (!alert) {
    return false;
  }
  const phase = getAlertPhase(alert);
  const serverState = alert.confirmed?.state;
  return (
    phase === 'countdown' ||
    phase === 'ending' ||
    serverState === 'pending' ||
    serverState === 'dispatching'
  );
}

/** Android stops the app's timers when this settles, so it waits until the outcome is known. */
export function handleExtensionTrigger(reason: ExtensionReason): AppThunk {
  return async (dispatch, getState) => {
    const deadlineMs = Date.now() + OUTCOME_TIMEOUT_MS;
    dispatch(playTriggerHaptic(reason));
    await dispatch(triggerExternalAlert(reason));
    while (selectIsOutcomePending(getState()) && Date.now() < deadlineMs) {
      await waitForDuration(OUTCOME_POLL_INTERVAL_MS);
      await dispatch(pollAlerts());
    }
  };
}
