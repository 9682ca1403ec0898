import { fromByteArray, toByteArray } from 'base64-js';
import { BleManager, ScanMode, type Characteristic, type State } from 'react-native-ble-plx';
import type { BleClient } from './BleClient';
import type { AdapterState } from './BluetoothService';

const ADAPTER_STATES: Record<State, AdapterState> = {
  PoweredOn: 'on',
  PoweredOff: 'off',
  Unauthorized: 'unauthorized',
  Unsupported: 'unsupported',
  Resetting: 'unknown',
  Unknown: 'unknown',
};

function decodeValue({ value }: Characteristic): number[] {
  return [...toByteArray(value ?? '')];
}

export function createNativeBleClient(): BleClient {
  let manager: BleManager | undefined;

  // Created on first use, because its constructor shows the Bluetooth prompt on iOS.
  function getManager(): BleManager {
    manager ??= new BleManager({
      // Lets iOS relaunch the app for a button. Start-up reconnects each paired button, so the
      // restored list is not needed.
      restoreStateIdentifier: 'app.holdfast.sos.buttons',
      restoreStateFunction: () => undefined,
    });
    return manager;
  }

  return {
    onAdapterStateChange: listener => {
      const subscription = getManager().onStateChange(
        state => listener(ADAPTER_STATES[state]),
        true,
      );
      return () => subscription.remove();
    },
    scanForDevices: (onDevice, onError) => {
      // No service filter: many buttons do not advertise the service that reports presses.
      // Android's default scan mode listens only in short bursts, and can miss a slow advertiser.
      getManager()
        .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
          if (error) {
            onError(error);
          } else if (device && device.isConnectable !== false) {
            const name = (device.localName ?? device.name)?.trim() || null;
            onDevice({ bleId: device.id, name, rssi: device.rssi });
          }
        })
        .catch(onError);
      return () => {
        void getManager().stopDeviceScan();
      };
    },
    connectDevice: async bleId => {
      await getManager().connectToDevice(bleId, { autoConnect: true });
    },
    disconnectDevice: async bleId => {
      // Rejects when the device is already disconnected.
      await getManager()
        .cancelDeviceConnection(bleId)
        .catch(() => undefined);
    },
    onDisconnect: (bleId, listener) => {
      const subscription = getManager().onDeviceDisconnected(bleId, listener);
      return () => subscription.remove();
    },
    discoverCharacteristics: async bleId => {
      const device = await getManager().discoverAllServicesAndCharacteristicsForDevice(bleId);
      const services = await device.services();
      const characteristics = await Promise.all(services.map(service => service.characteristics()));
      return characteristics.flat().map(({ serviceUUID, uuid }) => ({
        serviceUuid: serviceUUID.toLowerCase(),
        uuid: uuid.toLowerCase(),
      }));
    },
    subscribeToCharacteristic: (bleId, { serviceUuid, uuid }, onValue, onError) => {
      const subscription = getManager().monitorCharacteristicForDevice(
        bleId,
        serviceUuid,
        uuid,
        (error, characteristic) => {
          if (error) {
            onError?.(error);
          } else if (characteristic) {
            onValue(decodeValue(characteristic));
          }
        },
      );
      return () => subscription.remove();
    },
    readCharacteristic: async (bleId, { serviceUuid, uuid }) =>
      decodeValue(await getManager().readCharacteristicForDevice(bleId, serviceUuid, uuid)),
    writeCharacteristic: async (bleId, { serviceUuid, uuid }, bytes) => {
      const base64 = fromByteArray(Uint8Array.from(bytes));
      await getManager().writeCharacteristicWithResponseForDevice(bleId, serviceUuid, uuid, base64);
    },
  };
}
