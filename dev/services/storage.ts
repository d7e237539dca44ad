import * as idb from 'idb-keyval';
import type { KeyStorage, KeyValueStorage } from '../../src/platform/types';

const rowStore = idb.createStore('sobra-rows', 'rows');
const keyStore = idb.createStore('sobra-keychain', 'keys');
const DATA_KEY_NAME = 'dataKey';

export const keyValueStorage: KeyValueStorage = {
  async getMany(keys) {
    const values = await idb.getMany<string | undefined>(keys, rowStore);
    return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
  },
  setMany: entries => idb.setMany(Object.entries(entries), rowStore),
  removeMany: keys => idb.delMany(keys, rowStore),
  getAllKeys: () => idb.keys<string>(rowStore),
  clear: () => idb.clear(rowStore),
};

/** A browser has no keystore: the key is as readable as the rows. */
export const keyStorage: KeyStorage = {
  readKey: async () => (await idb.get<string>(DATA_KEY_NAME, keyStore)) ?? null,
  writeKey: key => idb.set(DATA_KEY_NAME, key, keyStore),
  deleteKey: () => idb.del(DATA_KEY_NAME, keyStore),
};
