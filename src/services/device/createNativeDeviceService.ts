// Installs `crypto.getRandomValues`, which `uuid` needs.
import 'react-native-get-random-values';
import { Platform } from 'react-native';
import { getCountryCode, TYPE_CONFIGURATION, TYPE_TELEPHONY } from 'react-native-device-country';
import { getBatteryLevel, getSystemVersion, getVersion } from 'react-native-device-info';
import { getTimeZone } from 'react-native-localize';
import { v4 as createUuid } from 'uuid';
import NativeTelephonyAndroid from '../specs/NativeTelephonyAndroid';
import type { DeviceService } from './DeviceService';
import { selectCountryCode } from './selectCountryCode';

const UNKNOWN_BATTERY_LEVEL = -1;

function detectCountryCode(): Promise<string | null> {
  const localeCode = getCountryCode(TYPE_CONFIGURATION).then(({ code }) => code);
  // iOS reveals neither the network's country nor the SIM's.
  if (!NativeTelephonyAndroid) {
    return selectCountryCode([localeCode]);
  }
  const networkCode = getCountryCode(TYPE_TELEPHONY).then(({ code }) => code);
  return selectCountryCode([networkCode, NativeTelephonyAndroid.getSimCountryCode(), localeCode]);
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
    getCountryCode: detectCountryCode,
    getTimeZone,
    getBatteryPercent,
    createUuid: () => createUuid(),
  };
}
