import type { IconName } from '../../components/common';
import type { PermissionName } from '../../services/permissions/PermissionsService';
import type { ReadinessInput, ReadinessItem } from './types';

type CheckedPermission = Exclude<PermissionName, 'camera' | 'bluetooth'>;

interface PermissionCheck {
  icon: IconName;
  grantedTitle: string;
  deniedTitle: string;
  deniedBody: string;
  isOptional?: boolean;
  isAndroidOnly?: boolean;
}

const PERMISSION_CHECKS: Record<CheckedPermission, PermissionCheck> = {
  location: {
    icon: 'location-on',
    grantedTitle: 'Location is on',
    deniedTitle: 'Location is off',
    deniedBody: 'Your contacts won’t see where you are.',
  },
  notifications: {
    icon: 'notifications',
    grantedTitle: 'Notifications are on',
    deniedTitle: 'Notifications are off',
    deniedBody: 'You won’t be warned before a timer ends.',
  },
  unrestrictedBattery: {
    icon: 'battery-saver',
    grantedTitle: 'Battery use is unrestricted',
    deniedTitle: 'Battery optimisation is on',
    deniedBody: 'Android may pause Holdfast during an alert.',
    isAndroidOnly: true,
  },
  exactAlarms: {
    icon: 'alarm',
    grantedTitle: 'Alarms and reminders are on',
    deniedTitle: 'Alarms and reminders are off',
    deniedBody: 'Timer and check-in warnings may be late.',
    isAndroidOnly: true,
  },
  backgroundLocation: {
    icon: 'share-location',
    grantedTitle: 'Background location is on',
    deniedTitle: 'Allow background location',
    deniedBody: 'Finds you when an SOS starts on a locked phone.',
    isOptional: true,
  },
};

export function checkPermissions(
  { permissions, platform }: ReadinessInput,
  names: CheckedPermission[],
): ReadinessItem[] {
  return names.flatMap((name): ReadinessItem[] => {
    const { icon, grantedTitle, deniedTitle, deniedBody, isOptional, isAndroidOnly } =
      PERMISSION_CHECKS[name];
    if (permissions[name] === undefined || (isAndroidOnly && platform !== 'android')) {
      return [];
    }
    if (permissions[name] === 'granted') {
      return [{ id: name, status: 'ok', icon, title: grantedTitle }];
    }
    return [
      {
        id: name,
        status: isOptional ? 'optional' : 'problem',
        icon,
        title: deniedTitle,
        body: deniedBody,
        fix: { permission: name },
      },
    ];
  });
}
