export const MIN_TIMER_DURATION_SEC = 60;
export const MAX_TIMER_DURATION_SEC = 24 * 60 * 60;
const EXTENSION_SEC = 15 * 60;
const WARNING_LEAD_MS = 120_000;
const SHORT_TIMER_WARNING_LEAD_MS = 30_000;

/** Returns what one extension adds to a timer: less than 15 minutes near the maximum duration. */
export function getExtensionSec(durationSec: number): number {
  return Math.min(EXTENSION_SEC, MAX_TIMER_DURATION_SEC - durationSec);
}

/** Returns when the user is warned. A timer of 2 minutes or less gets a shorter lead. */
export function getWarningTimeMs(timer: { startedAtMs: number; alertsAtMs: number }): number {
  const isShort = timer.alertsAtMs - timer.startedAtMs <= WARNING_LEAD_MS;
  return timer.alertsAtMs - (isShort ? SHORT_TIMER_WARNING_LEAD_MS : WARNING_LEAD_MS);
}
