import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type SavedAlertFile = {
  name: string;
  /** A `SavedAlert`, as `ios/Shared/SavedAlert.swift` encodes it. */
  json: string;
};

/** The App Group container that the app shares with its intents and extensions. */
export interface Spec extends TurboModule {
  writeContext(json: string): Promise<void>;
  /** Removes the context and every saved alert. */
  removeAllFiles(): Promise<void>;
  listAlertFiles(): Promise<SavedAlertFile[]>;
  removeAlertFile(name: string): Promise<void>;
  /** Emitted when Swift code in the app's own process saves an alert. */
  readonly onAlertSaved: CodegenTypes.EventEmitter<void>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeAppGroupIOS');
