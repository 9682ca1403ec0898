import { AppRegistry } from 'react-native';
import NativeAppGroupIOS from '../specs/NativeAppGroupIOS';
import NativeSosRequests from '../specs/NativeSosRequests';
import { createExtensionService } from './createExtensionService';
import type { ExtensionService } from './ExtensionService';

export function createNativeExtensionService(): ExtensionService {
  return createExtensionService({
    appGroup: NativeAppGroupIOS,
    sosRequests: NativeSosRequests,
    appRegistry: AppRegistry,
  });
}
