import type { Contact, Entitlement } from '../../api/types';
import type { IconName } from '../../components/common';
import type { ScreenRequest } from '../../navigation/types';
import type { DevicePlatform } from '../../services/device/DeviceService';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/permissions/PermissionsService';

export interface ButtonReadiness {
  id: string;
  name: string;
  isDisconnected: boolean;
  batteryPercent: number | null;
}

export interface ReadinessInput {
  nowMs: number;
  platform: DevicePlatform;
  isTokenRevoked: boolean;
  isConnected: boolean;
  /** Null until they are loaded. */
  contacts: Contact[] | null;
  entitlement: Pick<Entitlement, 'plan' | 'expiresAt'>;
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  buttons: ButtonReadiness[];
  /** The account's buttons that were paired on another phone, or before a reinstall. */
  otherPhoneButtons: Pick<ButtonReadiness, 'id' | 'name'>[];
  hasSentTestAlert: boolean;
}

export type ReadinessFix = { screen: ScreenRequest } | { permission: PermissionName };

export interface ReadinessItem {
  id: string;
  status: 'problem' | 'optional' | 'ok';
  icon: IconName;
  title: string;
  body?: string;
  fix?: ReadinessFix;
}

export interface Readiness {
  isReady: boolean;
  title: string;
  body?: string;
  /** The most serious first. */
  items: ReadinessItem[];
}
