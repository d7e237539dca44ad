import { LibraryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../types';
import { fileSystem } from './fileSystem';

const storage = createAsyncStorage('sobra');

/** The library's own iOS backup exclusion uses a URL with no `file` scheme and discards the error. */
async function disableDatabaseBackup(): Promise<void> {
  if (Platform.OS === 'ios') {
    await fileSystem.createDirectory(`${LibraryDirectoryPath}/Application Support`);
  }
}

export const keyValueStorage: KeyValueStorage = {
  getMany: keys => storage.getMany(keys),
  async setMany(entries) {
    await disableDatabaseBackup();
    await storage.setMany(entries);
  },
  removeMany: keys => storage.removeMany(keys),
  getAllKeys: () => storage.getAllKeys(),
  clear: () => storage.clear(),
};
