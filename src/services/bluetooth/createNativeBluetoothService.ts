import { Platform } from 'react-native';
import { BLUETOOTH_PERMISSIONS_API_LEVEL } from '../permissions/createNativePermissionsService';
import type { PermissionsService } from '../permissions/PermissionsService';
import NativeButtonPressesIOS from '../specs/NativeButtonPressesIOS';
import type { BluetoothService } from './BluetoothService';
import { createBluetoothService } from './createBluetoothService';
import { createNativeBleClient } from './createNativeBleClient';
import { mirrorButtonSubscriptions } from './mirrorButtonSubscriptions';
import { recoverMissedPresses } from './recoverMissedPresses';
import { requireBluetoothPermission } from './requireBluetoothPermission';

export function createNativeBluetoothService(permissions: PermissionsService): BluetoothService {
  const client = createNativeBleClient();
  if (NativeButtonPressesIOS) {
    const mirroredClient = mirrorButtonSubscriptions(client, NativeButtonPressesIOS);
    return recoverMissedPresses(createBluetoothService(mirroredClient), NativeButtonPressesIOS);
  }
  // Earlier versions need a permission only to scan.
  if (Platform.OS === 'android' && Platform.Version >= BLUETOOTH_PERMISSIONS_API_LEVEL) {
    return createBluetoothService(requireBluetoothPermission(client, permissions));
  }
  return createBluetoothService(client);
}
