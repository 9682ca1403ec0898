import { selectVisibleAlerts } from '../alerts/alertSelectors';
import { selectUser } from '../session/sessionSlice';
import type { StoreState } from '../types';

export function selectIsDeletionPending(state: StoreState): boolean {
  return selectUser(state)?.isDeletionPending ?? false;
}

/** The server keeps the session of a deleted account while the user has an alert to end. */
export function selectHasAlertToEnd(state: StoreState): boolean {
  return selectVisibleAlerts(state).some(alert => alert.confirmed?.resolvedAt === null);
}
