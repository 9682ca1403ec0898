import type { DeviceService } from '../../services/device/DeviceService';

const MIN_NEARBY_DEVICES_ANDROID_VERSION = 12;

/** Before Android 12, a Bluetooth scan needs the location permission and Location switched on. */
export function doesScanNeedLocation({ platform, osMajorVersion }: DeviceService): boolean {
  return platform === 'android' && osMajorVersion < MIN_NEARBY_DEVICES_ANDROID_VERSION;
}

/** Returns the permission's name in the system's prompt and settings. */
export function getBluetoothPermissionLabel(device: DeviceService): string {
  if (device.platform === 'ios') {
    return 'Bluetooth';
  }
  return doesScanNeedLocation(device) ? 'Location' : 'Nearby devices';
}
