/** Unencrypted storage for the cache mirror, drafts and the offline queue. */
export interface KeyValueStorage {
  readEntries(keyPrefix: string): Promise<[key: string, value: string][]>;
  writeEntry(key: string, value: string): Promise<void>;
  removeEntries(keys: string[]): Promise<void>;
}

/** Encrypted storage for the session. The method names are those that Firebase Auth's persistence calls. */
export interface SecretStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
