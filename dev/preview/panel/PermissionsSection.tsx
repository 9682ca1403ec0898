import type { ReactElement } from 'react';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../../src/services/permissions/PermissionsService';
import { Section, Select, type SectionProps, type SelectOptions } from './controls';

const PERMISSION_LABELS: Record<PermissionName, string> = {
  location: 'Location access',
  backgroundLocation: 'Background location',
  notifications: 'Notifications',
  camera: 'Camera',
  bluetooth: 'Bluetooth access',
  exactAlarms: 'Exact alarms',
  unrestrictedBattery: 'Unrestricted battery',
};

const STATUSES: SelectOptions<PermissionStatus> = [
  ['granted', 'Granted'],
  ['requestable', 'Not asked'],
  ['blocked', 'Blocked'],
];

const PROMPT_RESULTS: SelectOptions<PermissionStatus> = [
  ['granted', 'Allow'],
  ['requestable', 'Dismiss'],
  ['blocked', 'Deny'],
];

export function PermissionsSection({ settings, updateSettings }: SectionProps): ReactElement {
  const { permissions } = settings;
  return (
    <Section title="Permissions">
      {PERMISSION_NAMES.map(name => (
        <Select
          key={name}
          label={PERMISSION_LABELS[name]}
          value={permissions[name] ?? 'granted'}
          options={STATUSES}
          onChange={status => updateSettings({ permissions: { ...permissions, [name]: status } })}
        />
      ))}
      <Select
        label="Answer to prompts"
        value={settings.promptResult}
        options={PROMPT_RESULTS}
        onChange={promptResult => updateSettings({ promptResult })}
      />
    </Section>
  );
}
