import type { KeychainService } from '../services/keychain/KeychainService';

export interface TokenStore {
  /** Rejects if the keychain can't be read. The next call reads it again. */
  getToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

/** Caches the session token in memory, so that an SOS doesn't wait for the keychain. */
export function createTokenStore(keychain: KeychainService): TokenStore {
  let cachedToken: string | null = null;

  return {
    getToken: async () => {
      cachedToken ??= await keychain.readSecret('sessionToken');
      return cachedToken;
    },
    saveToken: async token => {
      await keychain.writeSecret('sessionToken', token);
      cachedToken = token;
    },
    deleteToken: async () => {
      await keychain.deleteSecret('sessionToken');
      cachedToken = null;
    },
  };
}
