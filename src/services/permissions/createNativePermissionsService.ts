import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  canScheduleExactAlarms,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
} from 'react-native-permissions';
import { combineStatuses } from './combineStatuses';
import type { PermissionName, PermissionsService, PermissionStatus } from './PermissionsService';

const { ANDROID, IOS } = PERMISSIONS;
const BACKGROUND_LOCATION_API_LEVEL = 29;
export const BLUETOOTH_PERMISSIONS_API_LEVEL = 31;

type RuntimePermissions = Record<
  'location' | 'backgroundLocation' | 'camera' | 'bluetooth',
  Permission[]
>;

const IOS_PERMISSIONS: RuntimePermissions = {
  location: [IOS.LOCATION_WHEN_IN_USE],
  backgroundLocation: [IOS.LOCATION_ALWAYS],
  camera: [IOS.CAMERA],
  bluetooth: [IOS.BLUETOOTH],
};

function getAndroidPermissions(apiLevel: number): RuntimePermissions {
  return {
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    backgroundLocation:
      apiLevel >= BACKGROUND_LOCATION_API_LEVEL
        ? [ANDROID.ACCESS_BACKGROUND_LOCATION]
        : [ANDROID.ACCESS_COARSE_LOCATION],
    camera: [ANDROID.CAMERA],
    bluetooth:
      apiLevel >= BLUETOOTH_PERMISSIONS_API_LEVEL
        ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
        : [ANDROID.ACCESS_FINE_LOCATION],
  };
}

const RUNTIME_PERMISSIONS =
  Platform.OS === 'android' ? getAndroidPermissions(Platform.Version) : IOS_PERMISSIONS;

async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
  switch (name) {
    case 'exactAlarms':
      return Platform.OS === 'ios' || (await canScheduleExactAlarms()) ? 'granted' : 'blocked';
    case 'unrestrictedBattery':
      return (await notifee.isBatteryOptimizationEnabled()) ? 'blocked' : 'granted';
    case 'notifications':
      return combineStatuses(name, [(await checkNotifications()).status]);
    default:
      return combineStatuses(name, Object.values(await checkMultiple(RUNTIME_PERMISSIONS[name])));
  }
}

async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  switch (name) {
    case 'exactAlarms':
    case 'unrestrictedBattery':
      return checkPermission(name);
    case 'notifications':
      return combineStatuses(name, [(await requestNotifications(['alert', 'sound'])).status]);
    default: {
      const statuses = Object.values(await requestMultiple(RUNTIME_PERMISSIONS[name]));
      // With Bluetooth switched off, iOS answers `unavailable` whatever the user chose.
      return statuses.includes('unavailable')
        ? checkPermission(name)
        : combineStatuses(name, statuses);
    }
  }
}

function openPermissionSettings(name: PermissionName): Promise<void> {
  switch (name) {
    case 'exactAlarms':
      return openSettings('alarms');
    case 'unrestrictedBattery':
      return notifee.openBatteryOptimizationSettings();
    case 'notifications':
      return openSettings('notifications');
    default:
      return openSettings('application');
  }
}

export function createNativePermissionsService(): PermissionsService {
  return { checkPermission, requestPermission, openSettings: openPermissionSettings };
}
