import type { Spec as ButtonPressesModule } from '../specs/NativeButtonPressesIOS';
import type { BluetoothService } from './BluetoothService';
import { isPress } from './buttonProfiles';

/** A relaunch takes seconds. An older press is from a time when the button was not in use. */
const MAX_MISSED_VALUE_AGE_MS = 5 * 60_000;

/** Returns a service that also reports the presses that preceded its subscription on iOS. */
export function recoverMissedPresses(
  bluetooth: BluetoothService,
  buttonPresses: ButtonPressesModule,
): BluetoothService {
  return {
    ...bluetooth,
    connectButton: (bleId, listener) => {
      async function reportMissedPresses(): Promise<void> {
        for (const { bytes, receivedAt } of await buttonPresses.takeMissedValues(bleId)) {
          if (isPress(bytes) && Date.now() - receivedAt <= MAX_MISSED_VALUE_AGE_MS) {
            listener({ type: 'press' });
          }
        }
      }

      // The press that relaunched the app waits for no connection: the button may be gone by now.
      void reportMissedPresses();
      return bluetooth.connectButton(bleId, event => {
        listener(event);
        if (event.type === 'connected') {
          void reportMissedPresses();
        }
      });
    },
  };
}
