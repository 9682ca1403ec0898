import Geolocation from '@react-native-community/geolocation';
import { checkMultiple, PERMISSIONS } from 'react-native-permissions';
import type { PermissionsService } from '../permissions/PermissionsService';
import NativeLocationIOS from '../specs/NativeLocationIOS';
import { createGeolocationProvider, type LocationAccess } from './createGeolocationProvider';
import { createIosLocationService } from './createIosLocationService';
import { createLocationService } from './createLocationService';
import type { LocationService } from './LocationService';

async function checkAndroidAccess(): Promise<LocationAccess> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
  const statuses = await checkMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
    return 'precise';
  }
  return statuses[ACCESS_COARSE_LOCATION] === 'granted' ? 'approximate' : 'none';
}

export function createNativeLocationService(permissions: PermissionsService): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    // Play services also locates indoors. Where it is missing, the library uses the system provider.
    locationProvider: 'playServices',
  });
  if (NativeLocationIOS) {
    // With approximate access, iOS answers a request for high accuracy with a coarser fix.
    const provider = createGeolocationProvider(Geolocation, () => Promise.resolve('precise'));
    return createIosLocationService(provider, NativeLocationIOS, permissions);
  }
  const provider = createGeolocationProvider(Geolocation, checkAndroidAccess);
  return createLocationService(provider, permissions);
}
