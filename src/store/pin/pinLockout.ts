import type { PinRecord } from './pinRecord';

const UNDELAYED_ATTEMPT_COUNT = 5;
const FIRST_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 15 * 60_000;

/** From the fifth wrong attempt on, each one doubles the lockout. */
function getLockoutMs(failedAttemptCount: number): number {
  const doublingCount = failedAttemptCount - UNDELAYED_ATTEMPT_COUNT;
  return doublingCount < 0 ? 0 : Math.min(FIRST_LOCKOUT_MS * 2 ** doublingCount, MAX_LOCKOUT_MS);
}

export function recordFailedAttempt(record: PinRecord, uptimeMs: number): PinRecord {
  const failedAttemptCount = record.failedAttemptCount + 1;
  return {
    ...record,
    failedAttemptCount,
    failedAtUptimeMs: uptimeMs,
    lockedUntilMs: Date.now() + getLockoutMs(failedAttemptCount),
  };
}

/**
 * Measures by uptime, since anyone holding the phone can change its clock. Only the clock spans a
 * reboot, so it decides after one, up to the lockout's full length.
 */
export function getRemainingLockoutMs(record: PinRecord, uptimeMs: number): number {
  const { failedAttemptCount, failedAtUptimeMs, lockedUntilMs } = record;
  const lockoutMs = getLockoutMs(failedAttemptCount);
  const remainingByClockMs = lockedUntilMs - Date.now();
  if (failedAtUptimeMs === null) {
    return Math.max(0, Math.min(remainingByClockMs, lockoutMs));
  }
  const hasRebooted = uptimeMs < failedAtUptimeMs;
  const remainingMs = hasRebooted
    ? Math.min(remainingByClockMs, lockoutMs - uptimeMs)
    : failedAtUptimeMs + lockoutMs - uptimeMs;
  return Math.max(0, remainingMs);
}
