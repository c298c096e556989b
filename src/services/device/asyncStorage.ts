import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

export const asyncStorage: KeyValueStorage = {
  async readEntries(keyPrefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const entries = await AsyncStorage.multiGet(keys);
    return entries.flatMap(([key, value]): [string, string][] => (value === null ? [] : [[key, value]]));
  },
  writeEntry: (key, value) => AsyncStorage.setItem(key, value),
  removeEntries: (keys) => AsyncStorage.multiRemove(keys),
};
