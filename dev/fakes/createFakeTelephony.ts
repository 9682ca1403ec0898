import type { AppStateService } from '../../src/services/appState/AppStateService';
import type { TelephonyService } from '../../src/services/telephony/TelephonyService';

export interface ComposedMessage {
  phoneNumbers: readonly string[];
  body: string;
}

export interface FakeTelephony extends TelephonyService {
  dialedNumbers: string[];
  composedMessages: ComposedMessage[];
  /** False simulates a device that has no dialer and no composer. */
  setAvailable: (isAvailable: boolean) => void;
}

export function createFakeTelephony(appState: AppStateService): FakeTelephony {
  const dialedNumbers: string[] = [];
  const composedMessages: ComposedMessage[] = [];
  let isAvailable = true;

  function openSystemApp(recordRequest: () => void): Promise<boolean> {
    const canOpen = isAvailable && appState.isForeground();
    if (canOpen) {
      recordRequest();
    }
    return Promise.resolve(canOpen);
  }

  return {
    openDialer: phoneNumber => openSystemApp(() => dialedNumbers.push(phoneNumber)),
    openSmsComposer: (phoneNumbers, body) =>
      openSystemApp(() => composedMessages.push({ phoneNumbers, body })),
    dialedNumbers,
    composedMessages,
    setAvailable: nextIsAvailable => {
      isAvailable = nextIsAvailable;
    },
  };
}
