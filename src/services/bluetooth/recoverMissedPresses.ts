import type { Spec as ButtonPressesModule } from '../specs/NativeButtonPressesIOS';
import type { BleClient } from './BleClient';
import { findButtonCharacteristic } from './buttonProfiles';

/** A relaunch takes seconds. An older press is from a time when the button was not in use. */
const MAX_MISSED_VALUE_AGE_MS = 5 * 60_000;

/** Returns a client whose button subscriptions also report the press that relaunched the iOS app. */
export function recoverMissedPresses(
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
      void buttonPresses
        .startMirroring(bleId, characteristic.serviceUuid, characteristic.uuid)
        .then(missedValues =>
          missedValues
            .filter(({ receivedAt }) => Date.now() - receivedAt <= MAX_MISSED_VALUE_AGE_MS)
            .forEach(({ bytes }) => onValue(bytes)),
        );
      return () => {
        buttonPresses.stopMirroring(bleId);
        unsubscribe();
      };
    },
  };
}
