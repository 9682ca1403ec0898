import type { GattCharacteristic } from '../../src/services/bluetooth/BleClient';
import {
  BATTERY_LEVEL,
  defineCharacteristic,
  ITAG_BUTTON,
  LINK_LOSS_ALERT_LEVEL,
  NORDIC_BUTTON,
} from '../../src/services/bluetooth/buttonProfiles';

export interface FakeBleDevice {
  bleId: string;
  name: string;
  rssi: number;
  button: GattCharacteristic;
  /** The values that `button` notifies for one press and its release. */
  pressValues: number[][];
  otherCharacteristics: GattCharacteristic[];
}

export const ITAG_DEVICE: FakeBleDevice = {
  bleId: 'FF:FF:10:42:7A:01',
  name: 'iTAG',
  rssi: -48,
  button: ITAG_BUTTON,
  pressValues: [[1]],
  otherCharacteristics: [BATTERY_LEVEL, LINK_LOSS_ALERT_LEVEL],
};

export const NORDIC_DEVICE: FakeBleDevice = {
  bleId: 'D4:1C:58:9E:33:02',
  name: 'Pendant',
  rssi: -66,
  button: NORDIC_BUTTON,
  pressValues: [[1], [0]],
  otherCharacteristics: [],
};

export const HID_DEVICE: FakeBleDevice = {
  bleId: '2A:07:98:10:C5:03',
  name: 'Camera remote',
  rssi: -79,
  button: defineCharacteristic('1812', '2a4d'),
  pressValues: [[1], [0]],
  otherCharacteristics: [],
};

export const FAKE_BLE_DEVICES = [ITAG_DEVICE, NORDIC_DEVICE, HID_DEVICE];
