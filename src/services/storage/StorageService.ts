/** Unencrypted key-value storage, in the shape that redux-persist expects. Failures reject. */
export interface StorageService {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
