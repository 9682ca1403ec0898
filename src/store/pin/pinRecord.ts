export const PIN_LENGTH = 4;

export type PinKind = 'safety' | 'duress';

/** What the keychain holds. A change made under duress never replaces `safetyPin`. */
export interface PinRecord {
  version: 2;
  userId: string;
  safetyPin: string;
  /** The user's duress PIN, and every PIN that was chosen under duress. */
  duressPins: string[];
  /** False once the PIN was turned off under duress. */
  isEnabled: boolean;
  failedAttemptCount: number;
  /** The phone's uptime at the last wrong attempt. */
  failedAtUptimeMs: number;
}

type PinRecordV1 = Omit<PinRecord, 'version' | 'failedAtUptimeMs'> & {
  version: 1;
  lockedUntilMs: number;
};

export function createPinRecord(userId: string, safetyPin: string): PinRecord {
  return {
    version: 2,
    userId,
    safetyPin,
    duressPins: [],
    isEnabled: true,
    failedAttemptCount: 0,
    failedAtUptimeMs: 0,
  };
}

/** Migrates version 1, whose lockout was on the wall clock. That lockout then counts from boot. */
export function parsePinRecord(json: string): PinRecord {
  const record = JSON.parse(json) as PinRecord | PinRecordV1;
  if (record.version === 2) {
    return record;
  }
  const { userId, safetyPin, duressPins, isEnabled, failedAttemptCount } = record;
  return { ...createPinRecord(userId, safetyPin), duressPins, isEnabled, failedAttemptCount };
}

export function identifyPin(record: PinRecord, pin: string): PinKind | null {
  if (pin === record.safetyPin) {
    return 'safety';
  }
  return record.duressPins.includes(pin) ? 'duress' : null;
}
