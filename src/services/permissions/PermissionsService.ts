export const PERMISSION_NAMES = [
  'location',
  'backgroundLocation',
  'notifications',
  'camera',
  'bluetooth',
  'exactAlarms',
  'unrestrictedBattery',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `requestable`: the system may still show its prompt. `blocked`: only Settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

/** A permission that does not exist on this platform is `granted`. */
export interface PermissionsService {
  /** Never prompts. Android reveals that a runtime permission is `blocked` only on request. */
  checkPermission: (name: PermissionName) => Promise<PermissionStatus>;
  /** `exactAlarms` and `unrestrictedBattery` have no prompt: they are `granted` or `blocked`. */
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  /** Opens the system screen on which the user grants `name`. */
  openSettings: (name: PermissionName) => Promise<void>;
}
