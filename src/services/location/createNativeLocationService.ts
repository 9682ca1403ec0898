import Geolocation from '@react-native-community/geolocation';
import { checkMultiple, PERMISSIONS } from 'react-native-permissions';
import type { PermissionsService } from '../permissions/PermissionsService';
import NativeLocationIOS from '../specs/NativeLocationIOS';
import {
  createAndroidLocationProvider,
  type LocationAccess,
} from './createAndroidLocationProvider';
import { createIosLocationProvider } from './createIosLocationProvider';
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
  // On iOS the geolocation library takes its options as C structs, which TurboModules don't pass.
  if (NativeLocationIOS) {
    return createLocationService(createIosLocationProvider(NativeLocationIOS), permissions);
  }
  // Play services also locates indoors. Where it is missing, the library uses the system provider.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
  });
  const provider = createAndroidLocationProvider(Geolocation, checkAndroidAccess);
  return createLocationService(provider, permissions);
}
