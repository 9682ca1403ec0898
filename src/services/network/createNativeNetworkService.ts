import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from './NetworkService';

export function createNativeNetworkService(): NetworkService {
  // By default, NetInfo polls a Google server for `isInternetReachable`, which is not used here.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onConnectionChange: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
