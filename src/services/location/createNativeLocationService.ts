import type { PermissionsService } from '../permissions/PermissionsService';
import NativeLocationIOS from '../specs/NativeLocationIOS';
import { createAndroidLocationProvider } from './createAndroidLocationProvider';
import { createIosLocationProvider } from './createIosLocationProvider';
import { createLocationService } from './createLocationService';
import type { LocationService } from './LocationService';

export function createNativeLocationService(permissions: PermissionsService): LocationService {
  const provider = NativeLocationIOS
    ? createIosLocationProvider(NativeLocationIOS)
    : createAndroidLocationProvider();
  return createLocationService(provider, permissions);
}
