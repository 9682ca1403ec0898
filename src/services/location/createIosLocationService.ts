import type { PermissionsService } from '../permissions/PermissionsService';
import type { NativeFix, Spec as LocationTracker } from '../specs/NativeLocationIOS';
import { createLocationService, type LocationProvider } from './createLocationService';
import type { LocationFix, LocationService } from './LocationService';

function convertFix({ lat, lng, accuracyM, capturedAt }: NativeFix): LocationFix {
  return { lat, lng, accuracyM, timestampMs: capturedAt };
}

/**
 * Serves single requests from `geolocationProvider`. The app's own `tracker` adds what that library
 * lacks on iOS: the system's cached fix, and updates that never pause in the background.
 */
export function createIosLocationService(
  geolocationProvider: LocationProvider,
  tracker: LocationTracker,
  permissions: PermissionsService,
): LocationService {
  async function getCachedFix(): Promise<LocationFix | null> {
    const fix = await tracker.getLastKnownFix();
    return fix ? convertFix(fix) : null;
  }

  const trackerProvider: LocationProvider = {
    onFix: listener => tracker.onFix(fix => listener(convertFix(fix))),
    startUpdates: () => tracker.startUpdates(),
    stopUpdates: () => tracker.stopUpdates(),
  };

  return {
    ...createLocationService({ ...geolocationProvider, getCachedFix }, permissions),
    watchFixes: createLocationService(trackerProvider, permissions).watchFixes,
  };
}
