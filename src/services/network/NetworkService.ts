import type { Unsubscribe } from '../Unsubscribe';

export interface NetworkService {
  /**
   * Reports the current state asynchronously, then each change. `isConnected` is a hint for
   * banners and retries: it does not prove whether the API is reachable.
   */
  onConnectionChange: (listener: (isConnected: boolean) => void) => Unsubscribe;
}
