import { createSelector } from '@reduxjs/toolkit';
import type { AlertReason } from '../../api/types';
import { isAlertVisible, selectRevealedAlertIds } from '../pin/pinSlice';
import { selectIsDiscreetModeOn } from '../preferences/preferencesSlice';
import { selectAreLiveUpdatesOn } from '../settings/settingsSlice';
import type { RootState } from '../types';
import { getAlertPhase, isAlertOpen, type TrackedAlert } from './TrackedAlert';

/** Newest first. Includes hidden duress alerts, so screens use `selectVisibleAlerts` instead. */
export const selectTrackedAlerts = createSelector([(state: RootState) => state.alerts.byId], byId =>
  Object.values(byId).sort((first, second) => second.triggeredAtMs - first.triggeredAtMs),
);

export const selectVisibleAlerts = createSelector(
  [selectTrackedAlerts, selectRevealedAlertIds],
  (alerts, revealedIds) =>
    alerts.filter(
      alert => isAlertVisible(alert, revealedIds) && (isAlertOpen(alert) || !alert.isDismissed),
    ),
);

export const selectOpenAlerts = createSelector([selectVisibleAlerts], alerts =>
  alerts.filter(isAlertOpen),
);

/** The alert that Alert Sending shows: an open one, else an unconfirmed ending, else an ended one. */
export function selectCurrentAlert(state: RootState): TrackedAlert | null {
  const alerts = selectVisibleAlerts(state);
  return (
    alerts.find(isAlertOpen) ??
    alerts.find(alert => getAlertPhase(alert) === 'ending') ??
    alerts[0] ??
    null
  );
}

export function selectIsDiscreet(state: RootState, reason: AlertReason): boolean {
  return reason === 'earphone' || selectIsDiscreetModeOn(state);
}

export function selectIsSharingLocation(state: RootState, alert: TrackedAlert): boolean {
  return (
    selectAreLiveUpdatesOn(state) &&
    isAlertOpen(alert) &&
    alert.reason !== 'test' &&
    !alert.isSharingPeriodOver
  );
}

/** An unconfirmed alert needs fixes even without live updates: it goes out with the latest one. */
export function selectDoesAlertNeedLocation(state: RootState): boolean {
  return selectTrackedAlerts(state).some(alert => {
    const isUnsent = isAlertOpen(alert) && getAlertPhase(alert) !== 'active';
    return (isUnsent && !alert.isSharingPeriodOver) || selectIsSharingLocation(state, alert);
  });
}
