import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { checkMultiple, PERMISSIONS } from 'react-native-permissions';
import { createEmitter } from '../createEmitter';
import type { LocationProvider } from './createLocationService';
import type { LocationFix } from './LocationService';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
const UPDATE_INTERVAL_MS = 5_000;

/**
 * Avoids `getCurrentPosition`: with Play services it ignores its timeout, and two calls that
 * overlap share one native callback field, which the first to finish sets to null.
 */
export function createAndroidLocationProvider(): LocationProvider {
  const fixes = createEmitter<LocationFix>();
  let watchId: number | null = null;
  let isStarted = false;
  let hasWatchFailed = false;

  // Play services also locates indoors. Where it is missing, the library uses the system provider.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
  });

  function handlePosition({ coords, timestamp }: GeolocationResponse): void {
    hasWatchFailed = false;
    fixes.emit({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      timestampMs: timestamp,
    });
  }

  function handleError(): void {
    hasWatchFailed = true;
  }

  function clearWatch(): void {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
    }
    watchId = null;
    hasWatchFailed = false;
  }

  async function startWatch(): Promise<void> {
    const statuses = await checkMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
    if (isStarted && watchId === null && statuses[ACCESS_COARSE_LOCATION] === 'granted') {
      watchId = Geolocation.watchPosition(handlePosition, handleError, {
        // High accuracy fails with approximate-only permission.
        enableHighAccuracy: statuses[ACCESS_FINE_LOCATION] === 'granted',
        distanceFilter: 0,
        interval: UPDATE_INTERVAL_MS,
      });
    }
  }

  return {
    onFix: fixes.subscribe,
    startUpdates: () => {
      isStarted = true;
      // A watch that began while location was switched off never reports, so it is replaced.
      if (hasWatchFailed) {
        clearWatch();
      }
      void startWatch();
    },
    stopUpdates: () => {
      isStarted = false;
      clearWatch();
    },
  };
}
