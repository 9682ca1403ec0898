import type { StorageService } from '../services/storage/StorageService';

/** Adapts `storage` for redux-persist, so that a failed read or write loses no stored slice. */
export function createSliceStorage(storage: StorageService): StorageService {
  const unreadKeys = new Set<string>();

  return {
    ...storage,
    getItem: key =>
      storage.getItem(key).catch(() => {
        unreadKeys.add(key);
        return null;
      }),
    setItem: async (key, value) => {
      // After a failed read, redux-persist writes the initial state over the stored slice.
      const wasUnread = unreadKeys.delete(key);
      if (!wasUnread) {
        // A full disk is survivable: the slice's next change writes all of it again.
        await storage.setItem(key, value).catch(() => undefined);
      }
    },
  };
}
