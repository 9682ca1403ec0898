import type { ReactElement } from 'react';
import type { PermissionName } from '../../services/permissions/PermissionsService';
import { selectPermissions } from '../../store/device/deviceSlice';
import { enablePermission } from '../../store/device/permissionThunks';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { Banner, type IconName } from '../common';

interface PermissionWarning {
  name: PermissionName;
  icon: IconName;
  title: string;
  body: string;
}

const WARNINGS: PermissionWarning[] = [
  {
    name: 'notifications',
    icon: 'notifications-off',
    title: 'Notifications are off',
    body: 'You’ll need to open Holdfast to cancel an SOS or see if it was sent.',
  },
  {
    name: 'unrestrictedBattery',
    icon: 'battery-saver',
    title: 'Battery optimisation is on',
    body: 'Android may stop this trigger until you next open Holdfast.',
  },
];

/** Warns about the settings that weaken a trigger from outside the app. */
export function BackgroundNotices(): ReactElement {
  const dispatch = useStoreDispatch();
  const permissions = useStoreSelector(selectPermissions);
  const warnings = WARNINGS.filter(({ name }) => (permissions[name] ?? 'granted') !== 'granted');

  return (
    <>
      {warnings.map(({ name, ...content }) => (
        <Banner
          key={name}
          tone="warning"
          onPress={() => dispatch(enablePermission(name))}
          {...content}
        />
      ))}
    </>
  );
}
