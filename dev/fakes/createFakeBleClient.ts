import type { BleClient, GattCharacteristic } from '../../src/services/bluetooth/BleClient';
import type { AdapterState, DiscoveredDevice } from '../../src/services/bluetooth/BluetoothService';
import { BATTERY_LEVEL } from '../../src/services/bluetooth/buttonProfiles';
import { createEmitter, type Emitter } from '../../src/services/createEmitter';
import { createObservableValue } from './createObservableValue';
import { FAKE_BLE_DEVICES, type FakeBleDevice } from './fakeBleDevices';

interface CharacteristicValue {
  characteristic: GattCharacteristic;
  bytes: number[];
}

interface Peripheral extends FakeBleDevice {
  isInRange: boolean;
  batteryPercent: number;
  /** Set while connected. Each connection has its own, so subscriptions end with it. */
  notifications?: Emitter<CharacteristicValue>;
  pendingConnection?: { resolve: () => void; reject: (error: Error) => void };
  disconnections: Emitter<void>;
}

/** Initially the adapter is on and each of `FAKE_BLE_DEVICES` is in range, with 82% battery. */
export interface FakeBleClient extends BleClient {
  writtenValues: CharacteristicValue[];
  setAdapterState: (state: AdapterState) => void;
  setInRange: (bleId: string, isInRange: boolean) => void;
  /** Makes each new scan fail with `error`, until it is set to null. */
  setScanError: (error: Error | null) => void;
  pressButton: (bleId: string) => void;
  notifyBattery: (bleId: string, percent: number) => void;
  isConnected: (bleId: string) => boolean;
  isScanning: () => boolean;
}

export function createFakeBleClient(): FakeBleClient {
  const adapterState = createObservableValue<AdapterState>('on');
  const advertisements = createEmitter<DiscoveredDevice>();
  const writtenValues: CharacteristicValue[] = [];
  const peripherals = FAKE_BLE_DEVICES.map<Peripheral>(device => ({
    ...device,
    isInRange: true,
    batteryPercent: 82,
    disconnections: createEmitter(),
  }));
  let scanError: Error | null = null;

  function getPeripheral(bleId: string): Peripheral {
    const peripheral = peripherals.find(candidate => candidate.bleId === bleId);
    if (!peripheral) {
      throw new Error(`bleId must belong to FAKE_BLE_DEVICES, received "${bleId}"`);
    }
    return peripheral;
  }

  function dropConnection(peripheral: Peripheral): void {
    if (peripheral.notifications) {
      peripheral.notifications = undefined;
      peripheral.disconnections.emit();
    }
  }

  function updateLink(peripheral: Peripheral): void {
    const { bleId, name, rssi, isInRange, pendingConnection } = peripheral;
    if (!isInRange || adapterState.getValue() !== 'on') {
      dropConnection(peripheral);
    } else if (pendingConnection) {
      peripheral.notifications = createEmitter();
      peripheral.pendingConnection = undefined;
      pendingConnection.resolve();
    } else if (!peripheral.notifications) {
      advertisements.emit({ bleId, name, rssi });
    }
  }

  function requireConnection(bleId: string): Promise<Peripheral> {
    const peripheral = getPeripheral(bleId);
    return peripheral.notifications
      ? Promise.resolve(peripheral)
      : Promise.reject(new Error(`Device ${bleId} is not connected`));
  }

  return {
    onAdapterStateChange: adapterState.subscribe,
    scanForDevices: (onDevice, onError) => {
      void Promise.resolve().then(() =>
        scanError ? onError(scanError) : peripherals.forEach(updateLink),
      );
      return advertisements.subscribe(onDevice);
    },
    connectDevice: bleId =>
      new Promise((resolve, reject) => {
        const peripheral = getPeripheral(bleId);
        peripheral.pendingConnection = { resolve, reject };
        updateLink(peripheral);
      }),
    disconnectDevice: bleId => {
      const peripheral = getPeripheral(bleId);
      peripheral.pendingConnection?.reject(new Error(`Connection to ${bleId} was cancelled`));
      peripheral.pendingConnection = undefined;
      dropConnection(peripheral);
      return Promise.resolve();
    },
    onDisconnect: (bleId, listener) => getPeripheral(bleId).disconnections.subscribe(listener),
    discoverCharacteristics: async bleId => {
      const { button, otherCharacteristics } = await requireConnection(bleId);
      return [button, ...otherCharacteristics];
    },
    subscribeToCharacteristic: (bleId, { uuid }, onValue) => {
      const { notifications = createEmitter<CharacteristicValue>() } = getPeripheral(bleId);
      return notifications.subscribe(({ characteristic, bytes }) => {
        if (characteristic.uuid === uuid) {
          onValue(bytes);
        }
      });
    },
    // The battery level is the only readable characteristic of the fake devices.
    readCharacteristic: async bleId => [(await requireConnection(bleId)).batteryPercent],
    writeCharacteristic: async (bleId, characteristic, bytes) => {
      await requireConnection(bleId);
      writtenValues.push({ characteristic, bytes });
    },
    writtenValues,
    setAdapterState: state => {
      adapterState.setValue(state);
      peripherals.forEach(updateLink);
    },
    setInRange: (bleId, isInRange) => {
      const peripheral = getPeripheral(bleId);
      peripheral.isInRange = isInRange;
      updateLink(peripheral);
    },
    setScanError: error => {
      scanError = error;
    },
    pressButton: bleId => {
      const { button, pressValues, notifications } = getPeripheral(bleId);
      pressValues.forEach(bytes => notifications?.emit({ characteristic: button, bytes }));
    },
    notifyBattery: (bleId, percent) => {
      const peripheral = getPeripheral(bleId);
      peripheral.batteryPercent = percent;
      peripheral.notifications?.emit({ characteristic: BATTERY_LEVEL, bytes: [percent] });
    },
    isConnected: bleId => getPeripheral(bleId).notifications !== undefined,
    isScanning: advertisements.hasListeners,
  };
}
