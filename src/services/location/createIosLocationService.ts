import type { PermissionsService } from '../permissions/PermissionsService';
import type { NativeFix, Spec as LocationTracker } from '../specs/NativeLocationIOS';
import { createLocationService, type LocationProvider } from './createLocationService';
import type { LocationFix, LocationService } from './LocationService';

function convertFix({ lat, lng, accuracyM, capturedAt }: NativeFix): LocationFix {
  return { lat, lng, accuracyM, timestampMs: capturedAt };
}

/**
 * The app's own `tracker` adds what the geolocation library lacks on iOS: the system's cached fix,
 * and updates in the background. A fresh fix comes from whichever answers first, because the
 * library alone is unreliable: on the New Architecture, it misreads its options.
 */
export function createIosLocationService(
  geolocationProvider: LocationProvider,
  tracker: LocationTracker,
  permissions: PermissionsService,
): LocationService {
  const trackerProvider: LocationProvider = {
    onFix: listener => tracker.onFix(fix => listener(convertFix(fix))),
    startUpdates: () => tracker.startUpdates(),
    stopUpdates: () => tracker.stopUpdates(),
    getCachedFix: async () => {
      const fix = await tracker.getLastKnownFix();
      return fix ? convertFix(fix) : null;
    },
  };
  const trackerService = createLocationService(trackerProvider, permissions);
  const geolocationService = createLocationService(geolocationProvider, permissions);

  return {
    ...trackerService,
    getFreshFix: timeoutMs =>
      Promise.race([
        geolocationService.getFreshFix(timeoutMs),
        trackerService.getFreshFix(timeoutMs),
      ]),
  };
}
