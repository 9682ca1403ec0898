import type { PermissionsService } from '../permissions/PermissionsService';
import type { BleClient } from './BleClient';

/**
 * Returns a client that neither connects nor disconnects without the permission. To cancel a
 * connection, react-native-ble-plx reads the device's name. From Android 12 that needs the
 * permission, and throws in native code, where JavaScript cannot catch it.
 */
export function requireBluetoothPermission(
  client: BleClient,
  permissions: PermissionsService,
): BleClient {
  async function isGranted(): Promise<boolean> {
    return (await permissions.checkPermission('bluetooth')) === 'granted';
  }

  return {
    ...client,
    connectDevice: async bleId => {
      if (!(await isGranted())) {
        throw new Error(`Connecting to ${bleId} needs the bluetooth permission`);
      }
      await client.connectDevice(bleId);
    },
    disconnectDevice: async bleId => {
      if (await isGranted()) {
        await client.disconnectDevice(bleId);
      }
    },
  };
}
