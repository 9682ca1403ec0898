import type { ReactElement } from 'react';
import type { AdapterState } from '../../../src/services/bluetooth/BluetoothService';
import { FAKE_BLE_DEVICES, ITAG_DEVICE } from '../../fakes/fakeBleDevices';
import { Section, Select, Switch, type SectionProps, type SelectOptions } from './controls';

const LOW_BATTERY_PERCENT = 8;

const ADAPTER_STATES: SelectOptions<AdapterState> = [
  ['on', 'On'],
  ['off', 'Off'],
  ['unsupported', 'Unsupported'],
];

export function BluetoothSection({
  services,
  settings,
  updateSettings,
}: SectionProps): ReactElement {
  const { bleClient } = services;
  return (
    <Section title="Bluetooth">
      <Select
        label="Adapter"
        value={settings.adapterState}
        options={ADAPTER_STATES}
        onChange={adapterState => updateSettings({ adapterState })}
      />
      <Switch
        label="Buttons in range"
        isOn={settings.areButtonsInRange}
        onChange={areButtonsInRange => updateSettings({ areButtonsInRange })}
      />
      {FAKE_BLE_DEVICES.map(({ bleId, name }) => (
        <div key={bleId} className="row">
          <span>
            {name} {bleClient.isConnected(bleId) && <span className="chip">Connected</span>}
          </span>
          <button aria-label={`Press ${name}`} onClick={() => bleClient.pressButton(bleId)}>
            Press
          </button>
        </div>
      ))}
      <button onClick={() => bleClient.notifyBattery(ITAG_DEVICE.bleId, LOW_BATTERY_PERCENT)}>
        Report low iTAG battery
      </button>
    </Section>
  );
}
