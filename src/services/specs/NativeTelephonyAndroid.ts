import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Opens the composer for an `smsto:` URI. Rejects if the phone has no messaging app. */
  openSmsComposer(uri: string, body: string): Promise<void>;
  /** Lists the countries of the mobile network, the SIM and the locale. Each may be empty. */
  listCountryCodes(): Promise<string[]>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('NativeTelephonyAndroid');
