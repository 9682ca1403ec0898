import { excludeDestinations } from './deliveries/create-deliveries.js';
import type { Alert, Delivery } from './response-schemas.js';
import type { AlertRow } from './rows.js';

/** `deliveries` are the alert's SOS deliveries. */
export function getAlertState(alert: AlertRow, deliveries: Delivery[]): Alert['state'] {
  if (alert.dispatchedAt === null) {
    return alert.resolvedAt === null ? 'pending' : 'cancelled';
  }
  if (alert.resolvedAt !== null) {
    return 'resolved';
  }
  if (deliveries.some(({ state }) => state === 'queued')) {
    return 'dispatching';
  }
  const successes = deliveries.filter(({ state }) => state === 'sent' || state === 'delivered');
  if (successes.length === 0) {
    return 'failed';
  }
  // A failure does not count if a redial or another round got through on the same channel.
  const failures = deliveries.filter(({ state }) => state === 'failed');
  return excludeDestinations(failures, successes).length > 0 ? 'partial' : 'sent';
}
