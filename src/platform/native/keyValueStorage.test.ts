import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { library } from '../../../test/native/mocks/fileSystem';
import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('../../../test/native/mocks/fileSystem').library,
);
jest.mock('react-native-quick-base64', () =>
  jest.requireActual('../../../test/native/mocks/base64'),
);

const database = createAsyncStorage('sobra');

beforeEach(() => keyValueStorage.clear());

test('writes to the database named "sobra"', async () => {
  await keyValueStorage.setMany({ first: '1' });

  expect(await database.getItem('first')).toBe('1');
});

test('reads a missing key as null', async () => {
  await keyValueStorage.setMany({ first: '1' });

  expect(await keyValueStorage.getMany(['first', 'second'])).toEqual({ first: '1', second: null });
});

test('removes only the given keys', async () => {
  await keyValueStorage.setMany({ first: '1', second: '2' });

  await keyValueStorage.removeMany(['first']);

  expect(await keyValueStorage.getAllKeys()).toEqual(['second']);
});

test("excludes the database's directory from iOS backups", async () => {
  await keyValueStorage.setMany({ first: '1' });

  expect(library.mkdir.mock.calls).toEqual(
    Platform.select({
      android: [],
      ios: [['/library/Application Support', { NSURLIsExcludedFromBackupKey: true }]],
    }),
  );
});

test('rejects when the write fails', async () => {
  jest.spyOn(database, 'setMany').mockRejectedValueOnce(new Error('disk is full'));

  await expect(keyValueStorage.setMany({ first: '1' })).rejects.toThrow('disk is full');
});
