import { v4 as createUuid } from 'uuid';
import type { DevicePlatform, DeviceService } from '../../src/services/device/DeviceService';

declare const performance: { now: () => number };

const OS_MAJOR_VERSIONS: Record<DevicePlatform, number> = { ios: 18, android: 15 };

export interface FakeDevice extends DeviceService {
  setCountryCode: (countryCode: string | null) => void;
  setTimeZone: (timeZone: string) => void;
  setBatteryPercent: (batteryPercent: number | null) => void;
  /** The uptime counts on from `uptimeMs`. */
  setUptimeMs: (uptimeMs: number) => void;
}

export function createFakeDevice(
  platform: DevicePlatform,
  osMajorVersion = OS_MAJOR_VERSIONS[platform],
): FakeDevice {
  let countryCode: string | null = 'GB';
  let timeZone = 'Europe/London';
  let batteryPercent: number | null = 64;
  let uptimeOffsetMs = 0;

  return {
    platform,
    osMajorVersion,
    appVersion: '1.1.0',
    getCountryCode: () => Promise.resolve(countryCode),
    getTimeZone: () => timeZone,
    getBatteryPercent: () => Promise.resolve(batteryPercent),
    getUptimeMs: () => performance.now() + uptimeOffsetMs,
    createUuid: () => createUuid(),
    setCountryCode: value => {
      countryCode = value;
    },
    setTimeZone: value => {
      timeZone = value;
    },
    setBatteryPercent: value => {
      batteryPercent = value;
    },
    setUptimeMs: value => {
      uptimeOffsetMs = value - performance.now();
    },
  };
}
