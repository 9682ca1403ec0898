import { createEmitter } from '../../src/services/createEmitter';
import type { LocationFix, LocationService } from '../../src/services/location/LocationService';
import type { FakePermissions } from './createFakePermissions';

/** Without `timestampMs`, each fix is stamped with the time at which it is reported. */
export type FakePosition = Omit<LocationFix, 'timestampMs'> & { timestampMs?: number };

export const LONDON_POSITION: FakePosition = { lat: 51.5007, lng: -0.1246, accuracyM: 12 };

export interface FakeLocation extends LocationService {
  /**
   * Reports `position` to watchers and to pending `getFreshFix` calls. Null means no signal:
   * `getFreshFix` then waits for its timeout or the next position.
   */
  setPosition: (position: FakePosition | null) => void;
  /** Initially null. */
  setLastKnownFix: (fix: LocationFix | null) => void;
  isWatching: () => boolean;
}

export function createFakeLocation(permissions: FakePermissions): FakeLocation {
  const watchers = createEmitter<LocationFix>();
  const pendingRequests = createEmitter<LocationFix>();
  let position: FakePosition | null = LONDON_POSITION;
  let lastKnownFix: LocationFix | null = null;

  function isPermitted(): boolean {
    return permissions.getStatus('location') === 'granted';
  }

  function getCurrentFix(): LocationFix | null {
    return position && isPermitted() ? { timestampMs: Date.now(), ...position } : null;
  }

  function waitForFix(timeoutMs: number): Promise<LocationFix | null> {
    return new Promise(resolve => {
      const timeout = setTimeout(() => finishRequest(null), timeoutMs);
      const unsubscribe = pendingRequests.subscribe(finishRequest);

      function finishRequest(fix: LocationFix | null): void {
        clearTimeout(timeout);
        unsubscribe();
        resolve(fix);
      }
    });
  }

  return {
    getFreshFix: timeoutMs =>
      isPermitted() && !position ? waitForFix(timeoutMs) : Promise.resolve(getCurrentFix()),
    getLastKnownFix: () => Promise.resolve(isPermitted() ? lastKnownFix : null),
    watchFixes: watchers.subscribe,
    setPosition: nextPosition => {
      position = nextPosition;
      const fix = getCurrentFix();
      if (fix) {
        pendingRequests.emit(fix);
        watchers.emit(fix);
      }
    },
    setLastKnownFix: fix => {
      lastKnownFix = fix;
    },
    isWatching: watchers.hasListeners,
  };
}
