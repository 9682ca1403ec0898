import type { AppStateService } from './appState/AppStateService';
import type { BackgroundTaskService } from './backgroundTask/BackgroundTaskService';
import type { BillingService } from './billing/BillingService';
import type { BluetoothService } from './bluetooth/BluetoothService';
import type { DeviceService } from './device/DeviceService';
import type { ExtensionService } from './extensions/ExtensionService';
import type { HapticsService } from './haptics/HapticsService';
import type { KeychainService } from './keychain/KeychainService';
import type { LinksService } from './links/LinksService';
import type { LocationService } from './location/LocationService';
import type { NetworkService } from './network/NetworkService';
import type { NotificationsService } from './notifications/NotificationsService';
import type { PermissionsService } from './permissions/PermissionsService';
import type { PhotosService } from './photos/PhotosService';
import type { PushService } from './push/PushService';
import type { StorageService } from './storage/StorageService';
import type { TelephonyService } from './telephony/TelephonyService';
import type { DeviceViews } from './views/DeviceViews';
import type { VolumeService } from './volume/VolumeService';

/** Everything that the app needs from the device. Each entry point passes in its own. */
export interface AppServices {
  apiUrl: string;
  appState: AppStateService;
  backgroundTask: BackgroundTaskService;
  /** Null in a build that has no store. */
  billing: BillingService | null;
  bluetooth: BluetoothService;
  device: DeviceService;
  extensions: ExtensionService;
  haptics: HapticsService;
  keychain: KeychainService;
  links: LinksService;
  location: LocationService;
  network: NetworkService;
  notifications: NotificationsService;
  permissions: PermissionsService;
  photos: PhotosService;
  /** Null in a build that has no push provider. */
  push: PushService | null;
  storage: StorageService;
  telephony: TelephonyService;
  views: DeviceViews;
  volume: VolumeService;
}
