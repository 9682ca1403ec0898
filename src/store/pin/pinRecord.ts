export const PIN_LENGTH = 4;

const UNDELAYED_ATTEMPT_COUNT = 5;
const FIRST_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 15 * 60_000;

export type PinKind = 'safety' | 'duress';

/** What the keychain holds. A change made under duress never replaces `safetyPin`. */
export interface PinRecord {
  version: 1;
  userId: string;
  safetyPin: string;
  /** The user's duress PIN, and every PIN that was chosen under duress. */
  duressPins: string[];
  /** False once the PIN was turned off under duress. */
  isEnabled: boolean;
  failedAttemptCount: number;
  lockedUntilMs: number;
}

export function createPinRecord(userId: string, safetyPin: string): PinRecord {
  return {
    version: 1,
    userId,
    safetyPin,
    duressPins: [],
    isEnabled: true,
    failedAttemptCount: 0,
    lockedUntilMs: 0,
  };
}

export function identifyPin(record: PinRecord, pin: string): PinKind | null {
  if (pin === record.safetyPin) {
    return 'safety';
  }
  return record.duressPins.includes(pin) ? 'duress' : null;
}

/** From the fifth wrong attempt on, each one doubles the lockout. */
export function recordFailedAttempt(record: PinRecord, nowMs: number): PinRecord {
  const failedAttemptCount = record.failedAttemptCount + 1;
  const doublingCount = failedAttemptCount - UNDELAYED_ATTEMPT_COUNT;
  const lockoutMs = Math.min(FIRST_LOCKOUT_MS * 2 ** doublingCount, MAX_LOCKOUT_MS);
  return {
    ...record,
    failedAttemptCount,
    lockedUntilMs: doublingCount >= 0 ? nowMs + lockoutMs : 0,
  };
}
