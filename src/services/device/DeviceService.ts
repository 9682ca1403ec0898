export type DevicePlatform = 'ios' | 'android';

export interface DeviceService {
  platform: DevicePlatform;
  /** The version that users know: 18 for iOS 18.2, 14 for Android 14. */
  osMajorVersion: number;
  appVersion: string;
  /** Upper-case ISO 3166-1 alpha-2 code of the mobile network, else the SIM, else the locale. */
  getCountryCode: () => Promise<string | null>;
  /** IANA name, such as `Europe/London`. */
  getTimeZone: () => string;
  /** An integer from 0 to 100, or null when unknown. Never rejects. */
  getBatteryPercent: () => Promise<number | null>;
  /** The time since boot, including deep sleep. A change of the clock doesn't affect it. */
  getUptimeMs: () => number;
  createUuid: () => string;
}
