import { Linking } from 'react-native';
import type { AppStateService } from '../appState/AppStateService';
import NativeTelephonyAndroid from '../specs/NativeTelephonyAndroid';
import type { TelephonyService } from './TelephonyService';
import { buildAndroidSmsUrl, buildDialerUrl, buildIosSmsUrl } from './telephonyUrls';

export function createNativeTelephonyService(appState: AppStateService): TelephonyService {
  async function openSystemApp(launchApp: () => Promise<unknown>): Promise<boolean> {
    // Android blocks a launch from the background without reporting an error.
    if (!appState.isForeground()) {
      return false;
    }
    try {
      await launchApp();
      return true;
    } catch {
      return false;
    }
  }

  return {
    openDialer: phoneNumber => openSystemApp(() => Linking.openURL(buildDialerUrl(phoneNumber))),
    openSmsComposer: (phoneNumbers, body) =>
      openSystemApp(() =>
        NativeTelephonyAndroid
          ? NativeTelephonyAndroid.openSmsComposer(buildAndroidSmsUrl(phoneNumbers), body)
          : Linking.openURL(buildIosSmsUrl(phoneNumbers, body)),
      ),
  };
}
