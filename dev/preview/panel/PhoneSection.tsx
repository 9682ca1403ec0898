import type { ReactElement } from 'react';
import type { DevicePlatform } from '../../../src/services/device/DeviceService';
import type { NetworkMode } from '../PreviewPhone';
import { Section, Select, type SectionProps, type SelectOptions } from './controls';

const PLATFORMS: SelectOptions<DevicePlatform> = [
  ['ios', 'iOS'],
  ['android', 'Android'],
];

const NETWORK_MODES: SelectOptions<NetworkMode> = [
  ['online', 'Online'],
  ['airplane', 'Airplane mode'],
  ['captivePortal', 'Wi-Fi login page'],
];

export function PhoneSection(props: SectionProps): ReactElement {
  const { services, settings, updateSettings, restartApp } = props;
  return (
    <Section title="Phone">
      <Select
        label="Platform"
        value={settings.platform}
        options={PLATFORMS}
        onChange={platform => updateSettings({ platform })}
      />
      <Select
        label="Network"
        value={settings.network}
        options={NETWORK_MODES}
        onChange={network => updateSettings({ network })}
      />
      <div className="row">
        Battery {settings.batteryPercent}%
        <input
          type="range"
          aria-label="Battery"
          value={settings.batteryPercent}
          onChange={event => updateSettings({ batteryPercent: event.target.valueAsNumber })}
        />
      </div>
      <div className="buttons">
        <button onClick={() => services.appState.setForeground(false)}>Leave app</button>
        <button onClick={restartApp}>Restart app</button>
      </div>
    </Section>
  );
}
