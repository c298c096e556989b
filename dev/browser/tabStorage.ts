import type { KeyValueStorage, SecretStorage } from '@/services/storage';

// sessionStorage belongs to one tab and survives a reload, so two tabs are two phones and a reload is a restart.

export const tabStorage: KeyValueStorage = {
  readEntries: async (keyPrefix) => Object.entries<string>(sessionStorage).filter(([key]) => key.startsWith(keyPrefix)),
  writeEntry: async (key, value) => sessionStorage.setItem(key, value),
  removeEntries: async (keys) => keys.forEach((key) => sessionStorage.removeItem(key)),
};

export const tabSecretStorage: SecretStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};
