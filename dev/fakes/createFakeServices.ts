import type { AppServices } from '../../src/services/AppServices';
import { createBluetoothService } from '../../src/services/bluetooth/createBluetoothService';
import type { DevicePlatform } from '../../src/services/device/DeviceService';
import { createFakeAppState, type FakeAppState } from './createFakeAppState';
import { createFakeBackgroundTask, type FakeBackgroundTask } from './createFakeBackgroundTask';
import { createFakeBilling, type FakeBilling } from './createFakeBilling';
import { createFakeBleClient, type FakeBleClient } from './createFakeBleClient';
import { createFakeDevice, type FakeDevice } from './createFakeDevice';
import { createFakeExtensions, type FakeExtensions } from './createFakeExtensions';
import { createFakeHaptics, type FakeHaptics } from './createFakeHaptics';
import { createFakeKeychain, type FakeKeychain } from './createFakeKeychain';
import { createFakeLinks, type FakeLinks } from './createFakeLinks';
import { createFakeLocation, type FakeLocation } from './createFakeLocation';
import { createFakeNetwork, type FakeNetwork } from './createFakeNetwork';
import { createFakeNotifications, type FakeNotifications } from './createFakeNotifications';
import { createFakePermissions, type FakePermissions } from './createFakePermissions';
import { createFakePhotos, type FakePhotos } from './createFakePhotos';
import { createFakePush, type FakePush } from './createFakePush';
import {
  createFakeStorage,
  createMemoryStore,
  type FakeStorage,
  type KeyValueStore,
} from './createFakeStorage';
import { createFakeTelephony, type FakeTelephony } from './createFakeTelephony';
import { createFakeViews, type FakeViews } from './createFakeViews';
import { createFakeVolume, type FakeVolume } from './createFakeVolume';

export interface FakeServices extends AppServices {
  appState: FakeAppState;
  backgroundTask: FakeBackgroundTask;
  billing: FakeBilling;
  /** The simulated radio below `bluetooth`, which is the app's real service. */
  bleClient: FakeBleClient;
  device: FakeDevice;
  extensions: FakeExtensions;
  haptics: FakeHaptics;
  keychain: FakeKeychain;
  /** The data behind `storage` and `keychain`. */
  keyValueStore: KeyValueStore;
  links: FakeLinks;
  location: FakeLocation;
  network: FakeNetwork;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  photos: FakePhotos;
  push: FakePush;
  storage: FakeStorage;
  telephony: FakeTelephony;
  views: FakeViews;
  volume: FakeVolume;
}

interface FakeServicesOptions {
  platform?: DevicePlatform;
  osMajorVersion?: number;
  /** False simulates Android without a Maps key. */
  hasMap?: boolean;
  /** Pass the `keyValueStore` of earlier services to simulate a restart of the app. */
  keyValueStore?: KeyValueStore;
}

/** By default, an iPhone in London: online, in the foreground, with every permission granted. */
export function createFakeServices({
  platform = 'ios',
  osMajorVersion,
  hasMap = true,
  keyValueStore = createMemoryStore(),
}: FakeServicesOptions = {}): FakeServices {
  const appState = createFakeAppState();
  const bleClient = createFakeBleClient();
  const permissions = createFakePermissions();

  return {
    apiUrl: 'https://api.holdfast.test',
    appState,
    backgroundTask: createFakeBackgroundTask(),
    billing: createFakeBilling(),
    bleClient,
    bluetooth: createBluetoothService(bleClient),
    device: createFakeDevice(platform, osMajorVersion),
    extensions: createFakeExtensions(),
    haptics: createFakeHaptics(),
    keychain: createFakeKeychain(keyValueStore),
    keyValueStore,
    links: createFakeLinks(),
    location: createFakeLocation(permissions),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(permissions),
    permissions,
    photos: createFakePhotos(),
    push: createFakePush(),
    storage: createFakeStorage(keyValueStore),
    telephony: createFakeTelephony(appState),
    views: createFakeViews(hasMap),
    volume: createFakeVolume(),
  };
}
