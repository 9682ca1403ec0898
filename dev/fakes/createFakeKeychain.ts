import type { KeychainService } from '../../src/services/keychain/KeychainService';
import { createFakeStorage, type FakeStorage, type KeyValueStore } from './createFakeStorage';

export type FakeKeychain = KeychainService & Pick<FakeStorage, 'setReadError' | 'setWriteError'>;

export function createFakeKeychain(store: KeyValueStore): FakeKeychain {
  const storage = createFakeStorage(store);
  return {
    readSecret: name => storage.getItem(`keychain:${name}`),
    writeSecret: (name, value) => storage.setItem(`keychain:${name}`, value),
    deleteSecret: name => storage.removeItem(`keychain:${name}`),
    setReadError: storage.setReadError,
    setWriteError: storage.setWriteError,
  };
}
