import { selectVisibleAlerts } from '../alerts/alertSelectors';
import { selectUser } from '../session/sessionSlice';
import type { RootState } from '../types';

export function selectIsDeletionPending(state: RootState): boolean {
  return selectUser(state)?.isDeletionPending ?? false;
}

/** The server keeps the session of a deleted account while the user has an alert to end. */
export function selectHasAlertToEnd(state: RootState): boolean {
  return selectVisibleAlerts(state).some(alert => alert.confirmed?.resolvedAt === null);
}
