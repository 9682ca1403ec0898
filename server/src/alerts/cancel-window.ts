import type { AlertReason } from '../db/schema.generated.js';
import type { AlertRow } from './rows.js';

export const CANCEL_WINDOW_MS = 5000;
const REASONS_WITHOUT_CANCEL_WINDOW: AlertReason[] = ['timer', 'missed_checkin', 'duress'];

/** The window opens at the trigger, so a request that arrives late has less of it left. */
export function getCancelWindowRemainingMs(alert: AlertRow, now: Date): number {
  const isPending = alert.dispatchedAt === null && alert.resolvedAt === null;
  return isPending && !REASONS_WITHOUT_CANCEL_WINDOW.includes(alert.reason)
    ? Math.max(alert.triggeredAt.getTime() + CANCEL_WINDOW_MS - now.getTime(), 0)
    : 0;
}
