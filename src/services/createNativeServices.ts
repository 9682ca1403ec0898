import { Platform } from 'react-native';
import Config from 'react-native-config';
import type { AppServices } from './AppServices';
import { createNativeAppStateService } from './appState/createNativeAppStateService';
import { createNativeBackgroundTaskService } from './backgroundTask/createNativeBackgroundTaskService';
import { createNativeBluetoothService } from './bluetooth/createNativeBluetoothService';
import { createNativeDeviceService } from './device/createNativeDeviceService';
import { createNativeExtensionService } from './extensions/createNativeExtensionService';
import { createNativeHapticsService } from './haptics/createNativeHapticsService';
import { createNativeKeychainService } from './keychain/createNativeKeychainService';
import { createNativeLinksService } from './links/createNativeLinksService';
import { createNativeLocationService } from './location/createNativeLocationService';
import { createNativeNetworkService } from './network/createNativeNetworkService';
import { createNativeNotificationsService } from './notifications/createNativeNotificationsService';
import { createNativePermissionsService } from './permissions/createNativePermissionsService';
import { createNativePhotosService } from './photos/createNativePhotosService';
import { createNativeStorageService } from './storage/createNativeStorageService';
import { createNativeTelephonyService } from './telephony/createNativeTelephonyService';
import { CameraView } from './views/CameraView';
import { DateTimePicker } from './views/DateTimePicker';
import { MapView } from './views/MapView';
import { createNativeVolumeService } from './volume/createNativeVolumeService';

/** Call it once, while the bundle loads: it registers the background notification handler. */
export function createNativeServices(): AppServices {
  if (!Config.API_URL) {
    throw new Error('API_URL is missing from the build configuration');
  }
  const appState = createNativeAppStateService();
  const permissions = createNativePermissionsService();
  // Google Maps crashes when it is mounted without a key. Apple Maps needs none.
  const hasMap = Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);

  return {
    apiUrl: Config.API_URL,
    appState,
    backgroundTask: createNativeBackgroundTaskService(permissions, appState),
    billing: null,
    bluetooth: createNativeBluetoothService(permissions),
    device: createNativeDeviceService(),
    extensions: createNativeExtensionService(),
    haptics: createNativeHapticsService(),
    keychain: createNativeKeychainService(),
    links: createNativeLinksService(),
    location: createNativeLocationService(permissions),
    network: createNativeNetworkService(),
    notifications: createNativeNotificationsService(permissions),
    permissions,
    photos: createNativePhotosService(),
    push: null,
    storage: createNativeStorageService(),
    telephony: createNativeTelephonyService(appState),
    views: { CameraView, MapView: hasMap ? MapView : null, DateTimePicker },
    volume: createNativeVolumeService(),
  };
}
