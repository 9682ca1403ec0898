import type { Spec as ButtonPressesModule } from '../specs/NativeButtonPressesIOS';
import type { BleClient } from './BleClient';
import { findButtonCharacteristic } from './buttonProfiles';

/** Returns a client whose button subscriptions have a native copy, which iOS restores at launch. */
export function mirrorButtonSubscriptions(
  client: BleClient,
  buttonPresses: ButtonPressesModule,
): BleClient {
  return {
    ...client,
    subscribeToCharacteristic: (bleId, characteristic, onValue, onError) => {
      const unsubscribe = client.subscribeToCharacteristic(bleId, characteristic, onValue, onError);
      if (!findButtonCharacteristic([characteristic])) {
        return unsubscribe;
      }
      buttonPresses.startMirroring(bleId, characteristic.serviceUuid, characteristic.uuid);
      return () => {
        buttonPresses.stopMirroring(bleId);
        unsubscribe();
      };
    },
  };
}
