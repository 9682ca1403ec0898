import { createSelector } from '@reduxjs/toolkit';
import type { AlertReason } from '../../api/types';
import { isAlertVisible, selectRevealedAlertIds } from '../pin/pinSlice';
import { selectIsDiscreetModeOn } from '../preferences/preferencesSlice';
import { selectAreLiveUpdatesOn } from '../settings/alertSettingsSlice';
import type { StoreState } from '../types';
import { getAlertPhase, isAlertOpen, type AlertPhase, type TrackedAlert } from './TrackedAlert';

const PHASES_BY_URGENCY: AlertPhase[] = ['countdown', 'offline_sms', 'active', 'ending', 'ended'];
const PENDING_PHASES: AlertPhase[] = ['countdown', 'offline_sms', 'ending'];

/** Newest first. Includes hidden duress alerts, so screens use `selectVisibleAlerts` instead. */
export const selectTrackedAlerts = createSelector(
  [(state: StoreState) => state.alerts.byId],
  byId => Object.values(byId).sort((first, second) => second.triggeredAtMs - first.triggeredAtMs),
);

export const selectVisibleAlerts = createSelector(
  [selectTrackedAlerts, selectRevealedAlertIds],
  (alerts, revealedIds) =>
    alerts.filter(alert => isAlertVisible(alert, revealedIds) && !alert.isDismissed),
);

export const selectOpenAlerts = createSelector([selectVisibleAlerts], alerts =>
  alerts.filter(isAlertOpen),
);

function getPhaseIndex(alert: TrackedAlert): number {
  return PHASES_BY_URGENCY.indexOf(getAlertPhase(alert));
}

function isDispatchedSos({ reason, confirmed }: TrackedAlert): boolean {
  return reason !== 'test' && Boolean(confirmed?.dispatchedAt);
}

function compareByUrgency(first: TrackedAlert, second: TrackedAlert): number {
  return (
    getPhaseIndex(first) - getPhaseIndex(second) ||
    Number(isDispatchedSos(second)) - Number(isDispatchedSos(first)) ||
    (second.confirmed?.resolvedAt ?? '').localeCompare(first.confirmed?.resolvedAt ?? '')
  );
}

/**
 * The alert that Alert Sending shows. Within a phase, an SOS that went out comes before a test or
 * a cancelled one; then the latest ending or trigger wins.
 */
export const selectCurrentAlert = createSelector(
  [selectVisibleAlerts],
  alerts => [...alerts].sort(compareByUrgency)[0] ?? null,
);

export function selectHasUnconfirmedEnding(state: StoreState): boolean {
  return selectTrackedAlerts(state).some(alert => getAlertPhase(alert) === 'ending');
}

export function selectIsDiscreet(state: StoreState, reason: AlertReason): boolean {
  return reason === 'earphone' || selectIsDiscreetModeOn(state);
}

/** One discreet alert keeps the screen discreet, whichever alert it shows. */
export function selectHasDiscreetAlert(state: StoreState): boolean {
  return selectVisibleAlerts(state).some(alert => selectIsDiscreet(state, alert.reason));
}

export function selectIsSharingLocation(state: StoreState, alert: TrackedAlert): boolean {
  return (
    selectAreLiveUpdatesOn(state) &&
    isAlertOpen(alert) &&
    alert.reason !== 'test' &&
    !alert.isSharingPeriodOver
  );
}

/**
 * Even without live updates, an unsent alert goes out with the latest fix. Updates also continue
 * until an ending is confirmed, because without them iOS suspends the app and its retries.
 */
export function selectDoesAlertNeedLocation(state: StoreState): boolean {
  return selectTrackedAlerts(state).some(alert => {
    const isPending = PENDING_PHASES.includes(getAlertPhase(alert));
    return (isPending && !alert.isSharingPeriodOver) || selectIsSharingLocation(state, alert);
  });
}
