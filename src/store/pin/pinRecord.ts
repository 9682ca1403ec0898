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
  lockedUntilMs: number;
  /** The phone's uptime at the last wrong attempt. Null if none, or if version 1 recorded it. */
  failedAtUptimeMs: number | null;
}

type PinRecordV1 = Omit<PinRecord, 'version' | 'failedAtUptimeMs'> & { version: 1 };

export function createPinRecord(userId: string, safetyPin: string): PinRecord {
  return {
    version: 2,
    userId,
    safetyPin,
    duressPins: [],
    isEnabled: true,
    failedAttemptCount: 0,
    lockedUntilMs: 0,
    failedAtUptimeMs: null,
  };
}

/** Migrates version 1, which has no uptime. */
export function parsePinRecord(json: string): PinRecord {
  const record = JSON.parse(json) as PinRecord | PinRecordV1;
  return record.version === 1 ? { ...record, version: 2, failedAtUptimeMs: null } : record;
}

export function identifyPin(record: PinRecord, pin: string): PinKind | null {
  if (pin === record.safetyPin) {
    return 'safety';
  }
  return record.duressPins.includes(pin) ? 'duress' : null;
}
