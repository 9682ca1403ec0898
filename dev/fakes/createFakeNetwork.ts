import type { NetworkService } from '../../src/services/network/NetworkService';
import { createObservableValue } from './createObservableValue';

export interface FakeNetwork extends NetworkService {
  /** Changes what the system reports. It has no effect on HTTP requests. */
  setConnected: (isConnected: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  const connection = createObservableValue(true);
  return { onConnectionChange: connection.subscribe, setConnected: connection.setValue };
}
