import AsyncStorage from '@react-native-async-storage/async-storage';
import { getKeyPrefix } from './storageKeys';

function parseItem(name, json) {
  try {
    return { name, json, value: JSON.parse(json) };
  } catch {
    return { name, json, value: undefined };
  }
}

/** Returns access to the JSON values of `uid` in `area`, a value of STORAGE_AREAS. */
export function createStorageArea(uid, area) {
  const prefix = getKeyPrefix(uid, area);
  let isSavingBlocked = false;

  async function listKeys() {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    /** Resolves to `{ name, json, value }` items. `value` is undefined if `json` is corrupt. */
    async loadItems() {
      const pairs = await AsyncStorage.multiGet(await listKeys());
      // iOS keeps a long value in its own file, and returns null for a key whose file is missing.
      return pairs
        .filter(([, json]) => json !== null)
        .map(([key, json]) => parseItem(key.slice(prefix.length), json));
    },
    async saveItem(name, value) {
      if (!isSavingBlocked) await AsyncStorage.setItem(prefix + name, JSON.stringify(value));
    },
    blockSaving() {
      isSavingBlocked = true;
    },
    removeItem: (name) => AsyncStorage.removeItem(prefix + name),
    removeAllItems: async () => AsyncStorage.multiRemove(await listKeys()),
  };
}
