import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StorageService } from './StorageService';

export function createNativeStorageService(): StorageService {
  const storage = createAsyncStorage('holdfast');
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
  };
}
