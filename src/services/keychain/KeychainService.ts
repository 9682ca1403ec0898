export type SecretName = 'sessionToken' | 'pins';

/** Encrypted storage. Secrets stay readable while the phone is locked. */
export interface KeychainService {
  /** Resolves with null when the secret is absent, and rejects when the keychain is unreadable. */
  readSecret: (name: SecretName) => Promise<string | null>;
  writeSecret: (name: SecretName, value: string) => Promise<void>;
  deleteSecret: (name: SecretName) => Promise<void>;
}
