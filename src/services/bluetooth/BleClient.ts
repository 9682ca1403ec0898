import type { Unsubscribe } from '../Unsubscribe';
import type { BluetoothService } from './BluetoothService';

/** Both UUIDs are in their lower-case 128-bit form. */
export interface GattCharacteristic {
  serviceUuid: string;
  uuid: string;
}

/** The GATT operations that the button logic needs from the Bluetooth library. */
export interface BleClient extends Pick<
  BluetoothService,
  'onAdapterStateChange' | 'scanForDevices'
> {
  /** Has no timeout: it stays pending until the device is in range. */
  connectDevice: (bleId: string) => Promise<void>;
  /** Closes the connection or rejects the pending `connectDevice`. Never rejects itself. */
  disconnectDevice: (bleId: string) => Promise<void>;
  onDisconnect: (bleId: string, listener: () => void) => Unsubscribe;
  discoverCharacteristics: (bleId: string) => Promise<GattCharacteristic[]>;
  /** The subscription does not survive a disconnection. */
  subscribeToCharacteristic: (
    bleId: string,
    characteristic: GattCharacteristic,
    onValue: (bytes: number[]) => void,
    onError?: (error: Error) => void,
  ) => Unsubscribe;
  readCharacteristic: (bleId: string, characteristic: GattCharacteristic) => Promise<number[]>;
  writeCharacteristic: (
    bleId: string,
    characteristic: GattCharacteristic,
    bytes: number[],
  ) => Promise<void>;
}
