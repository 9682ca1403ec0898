import { createSelector } from '@reduxjs/toolkit';
import { selectTrackedAlerts } from '../alerts/alertSelectors';
import {
  summarizeServerAlert,
  summarizeTrackedAlert,
  type AlertSummary,
} from '../alerts/AlertSummary';
import { getAlertPhase, getResponseTimeMs } from '../alerts/TrackedAlert';
import { isAlertVisible, selectRevealedAlertIds } from '../pin/pinSlice';
import type { StoreState } from '../types';

/** Includes hidden duress alerts, so screens use `selectHistory` instead. */
export const selectPagedSummaries = createSelector(
  [
    (state: StoreState) => state.history.firstPage,
    (state: StoreState) => state.history.transient.laterPages,
  ],
  (firstPage, laterPages) =>
    [firstPage, ...laterPages].flatMap(page => page?.alerts.map(summarizeServerAlert) ?? []),
);

/** The tracked alerts that can differ from the pages: unfinished, or ended since the last request. */
const selectTrackedSummaries = createSelector(
  [selectTrackedAlerts, (state: StoreState) => state.history.firstPageRequestedAtMs],
  (alerts, requestedAtMs) =>
    alerts
      .filter(
        alert =>
          getAlertPhase(alert) !== 'ended' || (getResponseTimeMs(alert) ?? 0) >= requestedAtMs,
      )
      .map(summarizeTrackedAlert),
);

/** Newest first, without hidden duress alerts. */
export const selectHistory = createSelector(
  [selectPagedSummaries, selectTrackedSummaries, selectRevealedAlertIds],
  (paged, tracked, revealedIds) =>
    [...tracked, ...paged.filter(({ id }) => !tracked.some(alert => alert.id === id))]
      .filter(alert => isAlertVisible(alert, revealedIds))
      .sort((first, second) => second.triggeredAtMs - first.triggeredAtMs),
);

export function selectLastAlert(state: StoreState): AlertSummary | null {
  return selectHistory(state)[0] ?? null;
}

export function selectAlertSummary(state: StoreState, alertId: string): AlertSummary | null {
  return selectHistory(state).find(alert => alert.id === alertId) ?? null;
}
