import type { AdapterState } from '../../src/services/bluetooth/BluetoothService';
import type { DevicePlatform } from '../../src/services/device/DeviceService';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/services/permissions/PermissionsService';
import type { BillingOutcome } from '../fakes/createFakeBilling';
import type { FakePosition } from '../fakes/createFakeLocation';
import type { FakeServices } from '../fakes/createFakeServices';

export type NetworkMode = 'online' | 'airplane' | 'captivePortal';

/** The state of the simulated phone that outlasts a restart of the app. */
export interface PreviewSettings {
  platform: DevicePlatform;
  network: NetworkMode;
  position: FakePosition;
  hasFix: boolean;
  countryCode: string;
  timeZone: string;
  batteryPercent: number;
  /** An omitted permission is granted. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  promptResult: PermissionStatus;
  adapterState: AdapterState;
  areButtonsInRange: boolean;
  billingOutcome: BillingOutcome;
  /** False simulates the release build, which has no store. */
  hasStore: boolean;
  /** False simulates Android without a Maps key. */
  hasMap: boolean;
}

/** What the phone page exposes to the side panel and to end-to-end tests. */
export interface PreviewPhone {
  services: FakeServices;
  getSettings: () => PreviewSettings;
  /** A change of `platform`, `hasStore` or `hasMap` restarts the app. */
  updateSettings: (changes: Partial<PreviewSettings>) => void;
  restartApp: () => void;
}

declare global {
  interface Window {
    phone: PreviewPhone;
  }
}
