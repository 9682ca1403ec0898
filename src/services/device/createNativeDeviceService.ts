// Installs `crypto.getRandomValues`, which `uuid` needs.
import 'react-native-get-random-values';
import { Platform } from 'react-native';
import { getBatteryLevel, getSystemVersion, getVersion } from 'react-native-device-info';
import { getCountry, getTimeZone } from 'react-native-localize';
import { v4 as createUuid } from 'uuid';
import NativeTelephonyAndroid from '../specs/NativeTelephonyAndroid';
import NativeUptime from '../specs/NativeUptime';
import type { DeviceService } from './DeviceService';
import { selectCountryCode } from './selectCountryCode';

const UNKNOWN_BATTERY_LEVEL = -1;

async function getCountryCode(): Promise<string | null> {
  // iOS reveals only the locale's country, neither the network's nor the SIM's.
  const codes = NativeTelephonyAndroid
    ? await NativeTelephonyAndroid.listCountryCodes()
    : [getCountry()];
  return selectCountryCode(codes);
}

async function getBatteryPercent(): Promise<number | null> {
  const level = await getBatteryLevel().catch(() => UNKNOWN_BATTERY_LEVEL);
  return level === UNKNOWN_BATTERY_LEVEL ? null : Math.round(level * 100);
}

export function createNativeDeviceService(): DeviceService {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    osMajorVersion: Number.parseInt(getSystemVersion(), 10),
    appVersion: getVersion(),
    getCountryCode,
    getTimeZone,
    getBatteryPercent,
    getUptimeMs: () => NativeUptime.getUptimeMs(),
    createUuid: () => createUuid(),
  };
}
