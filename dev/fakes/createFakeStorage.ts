import type { StorageService } from '../../src/services/storage/StorageService';

/** Holds the data of the storage and keychain fakes. `localStorage` has this shape. */
export interface KeyValueStore {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}

export interface FakeStorage extends StorageService {
  /** Makes each read reject with `error`, until it is set to null. */
  setReadError: (error: Error | null) => void;
  /** Makes each write and removal reject with `error`, until it is set to null. */
  setWriteError: (error: Error | null) => void;
}

export function createMemoryStore(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: key => items.delete(key),
  };
}

export function createFakeStorage(store: KeyValueStore): FakeStorage {
  let readError: Error | null = null;
  let writeError: Error | null = null;

  function runWrite(write: () => void): Promise<void> {
    if (writeError) {
      return Promise.reject(writeError);
    }
    write();
    return Promise.resolve();
  }

  return {
    getItem: key => (readError ? Promise.reject(readError) : Promise.resolve(store.getItem(key))),
    setItem: (key, value) => runWrite(() => store.setItem(key, value)),
    removeItem: key => runWrite(() => store.removeItem(key)),
    setReadError: error => {
      readError = error;
    },
    setWriteError: error => {
      writeError = error;
    },
  };
}
