import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './types';

/** AsyncStorage binds one SQL variable per key, and SQLite allows 999 before Android 12. */
const MAX_KEYS_PER_QUERY = 999;

export function createStorage(databaseName: string): KeyValueStorage {
  const asyncStorage = createAsyncStorage(databaseName);

  return {
    getAllKeys: () => asyncStorage.getAllKeys(),

    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (let offset = 0; offset < keys.length; offset += MAX_KEYS_PER_QUERY) {
        const batchKeys = keys.slice(offset, offset + MAX_KEYS_PER_QUERY);
        Object.assign(values, await asyncStorage.getMany(batchKeys));
      }
      return values;
    },

    // Batches would not be atomic. A write above the variable limit rejects and rolls back.
    setMany: (entries) => asyncStorage.setMany(entries),
  };
}
