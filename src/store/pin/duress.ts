import { selectTrackedAlerts } from '../alerts/alertSelectors';
import { isAlertOpen } from '../alerts/TrackedAlert';
import { selectPagedSummaries } from '../history/historySelectors';
import type { AppThunk, StoreState } from '../types';
import { alertsRevealed, isAlertVisible, selectRevealedAlertIds } from './pinSlice';

/** A duress alert is active, and the safety PIN hasn't been entered since it was raised. */
export function selectIsUnderDuress(state: StoreState): boolean {
  const revealedIds = selectRevealedAlertIds(state);
  return selectTrackedAlerts(state).some(
    alert => isAlertOpen(alert) && !isAlertVisible(alert, revealedIds),
  );
}

/** False under duress, so that no screen shows that a duress PIN exists. */
export function selectHasVisibleDuressPin(state: StoreState): boolean {
  return state.pin.transient.hasDuressPin && !selectIsUnderDuress(state);
}

export function revealDuressAlerts(): AppThunk<void> {
  return (dispatch, getState) => {
    const alerts = [...selectTrackedAlerts(getState()), ...selectPagedSummaries(getState())];
    const duressAlerts = alerts.filter(alert => alert.reason === 'duress');
    dispatch(alertsRevealed(duressAlerts.map(alert => alert.id)));
  };
}
