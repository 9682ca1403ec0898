import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Opens the composer for an `smsto:` URI. Rejects if the phone has no messaging app. */
  openSmsComposer(uri: string, body: string): Promise<void>;
  /** Returns the SIM's ISO country code in lower case. Without a SIM, it is empty or null. */
  getSimCountryCode(): Promise<string | null>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('NativeTelephonyAndroid');
