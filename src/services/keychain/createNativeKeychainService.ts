import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type BaseOptions,
} from 'react-native-keychain';
import type { KeychainService, SecretName } from './KeychainService';

const ITEM_OPTIONS: Record<SecretName, BaseOptions> = {
  // The iOS intents and extensions read this item through the shared access group.
  sessionToken: { service: 'app.holdfast.sos.session', accessGroup: 'group.app.holdfast.sos' },
  pins: { service: 'app.holdfast.sos.pins' },
};

export function createNativeKeychainService(): KeychainService {
  return {
    readSecret: async name => {
      const credentials = await getGenericPassword(ITEM_OPTIONS[name]);
      return credentials ? credentials.password : null;
    },
    writeSecret: async (name, value) => {
      const result = await setGenericPassword(name, value, {
        ...ITEM_OPTIONS[name],
        // A trigger must be able to read the token while the phone is locked.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store the secret "${name}"`);
      }
    },
    deleteSecret: async name => {
      await resetGenericPassword(ITEM_OPTIONS[name]);
    },
  };
}
