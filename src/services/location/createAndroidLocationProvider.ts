import type Geolocation from '@react-native-community/geolocation';
import type { GeolocationResponse } from '@react-native-community/geolocation';
import { createEmitter } from '../createEmitter';
import type { LocationProvider } from './createLocationService';
import type { LocationFix } from './LocationService';

const UPDATE_INTERVAL_MS = 5_000;
const REGISTRATION_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 30_000;

export type LocationAccess = 'precise' | 'approximate' | 'none';

/**
 * Avoids `getCurrentPosition`: with Play services it ignores its timeout, and two calls that
 * overlap share one native callback field, which the first to finish sets to null.
 */
export function createAndroidLocationProvider(
  geolocation: Pick<typeof Geolocation, 'watchPosition' | 'clearWatch'>,
  checkAccess: () => Promise<LocationAccess>,
): LocationProvider {
  const fixes = createEmitter<LocationFix>();
  let watchId: number | null = null;
  let watchState: 'idle' | 'registering' | 'running' | 'failed' = 'idle';
  let stateTimeout: ReturnType<typeof setTimeout> | undefined;
  let isStarted = false;

  function setWatchState(state: typeof watchState): void {
    clearTimeout(stateTimeout);
    watchState = state;
    if (state === 'registering') {
      stateTimeout = setTimeout(() => settleWatch('running'), REGISTRATION_TIMEOUT_MS);
    } else if (state === 'failed') {
      stateTimeout = setTimeout(startUpdates, RETRY_DELAY_MS);
    }
  }

  function settleWatch(state: 'running' | 'failed'): void {
    if (isStarted) {
      setWatchState(state);
    } else {
      clearWatch();
    }
  }

  function handlePosition({ coords, timestamp }: GeolocationResponse): void {
    settleWatch('running');
    fixes.emit({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      timestampMs: timestamp,
    });
  }

  function clearWatch(): void {
    if (watchId !== null) {
      geolocation.clearWatch(watchId);
    }
    watchId = null;
    setWatchState('idle');
  }

  async function startWatch(): Promise<void> {
    const access = await checkAccess();
    if (isStarted && watchState === 'idle' && access !== 'none') {
      setWatchState('registering');
      watchId = geolocation.watchPosition(handlePosition, () => settleWatch('failed'), {
        // High accuracy fails with approximate-only permission.
        enableHighAccuracy: access === 'precise',
        distanceFilter: 0,
        interval: UPDATE_INTERVAL_MS,
      });
    }
  }

  function startUpdates(): void {
    isStarted = true;
    // A watch that began while location was switched off never reports, so it is replaced.
    if (watchState === 'failed') {
      clearWatch();
    }
    void startWatch();
  }

  function stopUpdates(): void {
    isStarted = false;
    // The library registers with Play services asynchronously. A watch that is cleared before
    // then still starts, and nothing can stop it.
    if (watchState !== 'registering') {
      clearWatch();
    }
  }

  return { onFix: fixes.subscribe, startUpdates, stopUpdates };
}
