import type { PinRecord } from './pinRecord';

const UNDELAYED_ATTEMPT_COUNT = 5;
const FIRST_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 15 * 60_000;

/** React Native counts `now()` from the phone's boot, and a change of the clock doesn't affect it. */
declare const performance: { now: () => number };

/** From the fifth wrong attempt on, each one doubles the lockout. */
function getLockoutMs(failedAttemptCount: number): number {
  const doublingCount = failedAttemptCount - UNDELAYED_ATTEMPT_COUNT;
  return doublingCount < 0 ? 0 : Math.min(FIRST_LOCKOUT_MS * 2 ** doublingCount, MAX_LOCKOUT_MS);
}

export function recordFailedAttempt(record: PinRecord): PinRecord {
  return {
    ...record,
    failedAttemptCount: record.failedAttemptCount + 1,
    failedAtUptimeMs: performance.now(),
  };
}

export function getRemainingLockoutMs({ failedAttemptCount, failedAtUptimeMs }: PinRecord): number {
  const uptimeMs = performance.now();
  const hasRebooted = uptimeMs < failedAtUptimeMs;
  const elapsedMs = hasRebooted ? uptimeMs : uptimeMs - failedAtUptimeMs;
  return Math.max(0, getLockoutMs(failedAttemptCount) - elapsedMs);
}
