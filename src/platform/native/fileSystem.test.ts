import { randomBytes } from 'node:crypto';
import { addFile, getContent, library, listFilePaths } from '../../../test/native/mocks/fileSystem';
import { clearCache } from '../../services/files/cache';
import { fileSystem, removeMatchingEntries } from './fileSystem';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('../../../test/native/mocks/fileSystem').library,
);
jest.mock('react-native-quick-base64', () =>
  jest.requireActual('../../../test/native/mocks/base64'),
);

const PATH = '/documents/file';

test('transfers a 2.5 MB file in three chunks each way', async () => {
  const bytes = randomBytes(2_500_000);

  await fileSystem.writeBytes(PATH, bytes);

  expect(bytes.equals(await fileSystem.readBytes(PATH))).toBe(true);
  expect(library.appendFile).toHaveBeenCalledTimes(3);
  expect(library.read).toHaveBeenCalledTimes(3);
});

test('replaces a longer file', async () => {
  addFile(PATH, 'old content');

  await fileSystem.writeBytes(PATH, Buffer.from('new'));

  expect(String(getContent(PATH))).toBe('new');
});

test('appends to a file', async () => {
  addFile(PATH, 'first ');

  await fileSystem.appendBytes(PATH, Buffer.from('second'));

  expect(String(getContent(PATH))).toBe('first second');
});

test('reads a range', async () => {
  addFile(PATH, 'abcdef');

  const bytes = await fileSystem.readBytes(PATH, { position: 2, length: 3 });

  expect(String(Buffer.from(bytes))).toBe('cde');
});

test('reads an empty file', async () => {
  addFile(PATH, '');

  expect(await fileSystem.readBytes(PATH)).toHaveLength(0);
});

test('rejects a range that passes the end of the file', async () => {
  addFile(PATH, 'abcdef');

  await expect(fileSystem.readBytes(PATH, { position: 4, length: 3 })).rejects.toThrow(
    'expected 3 bytes at position 4 of /documents/file, got 2',
  );
});

test('excludes a new directory from backups', async () => {
  await fileSystem.createDirectory('/documents/attachments');

  expect(library.mkdir).toHaveBeenCalledWith('/documents/attachments', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('lists no files in a missing directory', async () => {
  expect(await fileSystem.listFiles('/missing')).toEqual([]);
});

test('accepts the removal of a missing path', async () => {
  await expect(fileSystem.remove('/missing')).resolves.toBeUndefined();
});

test("keeps WebView's files when the app clears its cache", async () => {
  addFile('/caches/WebView/index', 'index');
  addFile(`${fileSystem.cacheDirectory}/1/nota.pdf`, 'receipt');

  await clearCache(fileSystem);

  expect(listFilePaths()).toEqual(['/caches/WebView/index']);
});

test('ignores a failure to remove temporary files', async () => {
  addFile('/caches/file', 'content');
  library.readdir.mockRejectedValueOnce(new Error('EIO'));

  await expect(removeMatchingEntries('/caches', /file/)).resolves.toBeUndefined();
});
