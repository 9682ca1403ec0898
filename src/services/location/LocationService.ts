import type { Unsubscribe } from '../Unsubscribe';

export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
  /** When the provider measured the position, in milliseconds since the epoch. */
  timestampMs: number;
}

/** No method rejects or shows a permission prompt. Approximate-only permission is sufficient. */
export interface LocationService {
  /**
   * Resolves with null after `timeoutMs`, or without permission. A provider can answer with an old
   * fix, so callers check `timestampMs`.
   */
  getFreshFix: (timeoutMs: number) => Promise<LocationFix | null>;
  /** Returns the system's cached fix, of any age. It can take half a second on Android. */
  getLastKnownFix: () => Promise<LocationFix | null>;
  /**
   * Reports fixes as often as once a second, in the background too (on Android, while the
   * background task runs with `usesLocation`).
   */
  watchFixes: (listener: (fix: LocationFix) => void) => Unsubscribe;
}
