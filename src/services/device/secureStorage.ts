import { once } from 'es-toolkit';
import { getInstallationTimeAsync } from 'expo-application';
import * as SecureStore from 'expo-secure-store';
import type { SecretStorage } from '../storage';
import { createChunkedStorage } from './chunkedStorage';

/** Readable while the screen is locked, for token refreshes during a call, and never restored to another device. */
const OPTIONS: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const chunkedStorage = createChunkedStorage({
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
});

const getInstallationPrefix = once(async () => `${(await getInstallationTimeAsync()).getTime()}:`);

/** The iOS Keychain outlives an uninstall, so each value names its installation. An earlier one's is deleted when read. */
export const secureStorage: SecretStorage = {
  async getItem(key) {
    const prefix = await getInstallationPrefix();
    const storedValue = await chunkedStorage.getItem(key);
    if (storedValue?.startsWith(prefix)) return storedValue.slice(prefix.length);
    if (storedValue !== null) await chunkedStorage.removeItem(key);
    return null;
  },
  setItem: async (key, value) => chunkedStorage.setItem(key, (await getInstallationPrefix()) + value),
  async removeItem(key) {
    // Waiting as `setItem` does keeps the operations in the order of their calls.
    await getInstallationPrefix();
    await chunkedStorage.removeItem(key);
  },
};
