import { createEmitter } from '../createEmitter';
import type { PermissionsService } from '../permissions/PermissionsService';
import type { Unsubscribe } from '../Unsubscribe';
import type { LocationFix, LocationService } from './LocationService';

const MAX_FRESH_FIX_AGE_MS = 10_000;
const CACHED_FIX_TIMEOUT_MS = 500;

/** The system's single stream of fixes. Its first fix can be a cached one, of any age. */
export interface LocationProvider {
  onFix: (listener: (fix: LocationFix) => void) => void;
  /** Has no effect while updates are running. */
  startUpdates: () => void;
  stopUpdates: () => void;
  /** Absent when the stream is the only way to read the system's cache. */
  getCachedFix?: () => Promise<LocationFix | null>;
}

/** Serves every request from one stream, so that a single request never ends a running watch. */
export function createLocationService(
  provider: LocationProvider,
  permissions: PermissionsService,
): LocationService {
  const fixes = createEmitter<LocationFix>();
  let latestFix: LocationFix | null = null;

  provider.onFix(fix => {
    latestFix = fix;
    fixes.emit(fix);
  });

  function watchFixes(listener: (fix: LocationFix) => void): Unsubscribe {
    const unsubscribe = fixes.subscribe(listener);
    provider.startUpdates();
    return () => {
      unsubscribe();
      if (!fixes.hasListeners()) {
        provider.stopUpdates();
      }
    };
  }

  async function waitForFix(timeoutMs: number, maxAgeMs: number): Promise<LocationFix | null> {
    if ((await permissions.checkPermission('location')) !== 'granted') {
      return null;
    }
    return new Promise(resolve => {
      const stopWatching = watchFixes(fix => {
        if (Date.now() - fix.timestampMs <= maxAgeMs) {
          finishRequest(fix);
        }
      });
      const timeout = setTimeout(() => finishRequest(null), timeoutMs);

      function finishRequest(fix: LocationFix | null): void {
        clearTimeout(timeout);
        stopWatching();
        resolve(fix);
      }
    });
  }

  return {
    getFreshFix: timeoutMs => waitForFix(timeoutMs, MAX_FRESH_FIX_AGE_MS).catch(() => null),
    getLastKnownFix: async () => {
      const cachedFix = provider.getCachedFix?.() ?? waitForFix(CACHED_FIX_TIMEOUT_MS, Infinity);
      return (await cachedFix.catch(() => null)) ?? latestFix;
    },
    watchFixes,
  };
}
