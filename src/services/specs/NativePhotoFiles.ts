import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Deletes each `.jpg` file in the temporary directory, where react-native-nitro-image saves. */
  deleteTemporaryJpegs(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativePhotoFiles');
