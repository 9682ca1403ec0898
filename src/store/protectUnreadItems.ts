import type { StorageService } from '../services/storage/StorageService';

/**
 * After a failed read, redux-persist writes the initial state over the stored item. The returned
 * storage drops that write, so the item is replaced only when its state changes.
 */
export function protectUnreadItems(storage: StorageService): StorageService {
  const unreadKeys = new Set<string>();

  return {
    ...storage,
    getItem: key =>
      storage.getItem(key).catch(() => {
        unreadKeys.add(key);
        return null;
      }),
    setItem: async (key, value) => {
      const wasUnread = unreadKeys.delete(key);
      if (!wasUnread) {
        await storage.setItem(key, value);
      }
    },
  };
}
