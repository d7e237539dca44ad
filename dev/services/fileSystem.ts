import * as idb from 'idb-keyval';
import type { Bytes, FileSystem } from '../../src/platform/types';
import { concatBytes } from '../../src/services/bytes';

const fileStore = idb.createStore('sobra-files', 'files');

async function readFile(path: string): Promise<Bytes> {
  const bytes = await idb.get<Bytes>(path, fileStore);
  if (!bytes) {
    throw new Error(`no file at path ${path}`);
  }
  return bytes;
}

async function listTree(root: string): Promise<string[]> {
  return (await idb.keys<string>(fileStore)).filter(
    path => path === root || path.startsWith(`${root}/`),
  );
}

/** Files in IndexedDB, keyed by path. Directories are implicit. */
export const fileSystem: FileSystem = {
  documentDirectory: '/documents',
  cacheDirectory: '/cache',
  createDirectory: async () => {},
  async listFiles(directory) {
    const names = (await listTree(directory)).flatMap(path =>
      path.slice(directory.length + 1).split('/', 1),
    );
    return [...new Set(names)];
  },
  exists: async path => (await listTree(path)).length > 0,
  getSize: async path => (await readFile(path)).length,
  async readBytes(path, range) {
    const bytes = await readFile(path);
    return range ? bytes.slice(range.position, range.position + range.length) : bytes;
  },
  writeBytes: (path, bytes) => idb.set(path, bytes, fileStore),
  appendBytes: (path, bytes) =>
    idb.update<Bytes>(
      path,
      previous => concatBytes([previous ?? new Uint8Array(), bytes]),
      fileStore,
    ),
  remove: async path => idb.delMany(await listTree(path), fileStore),
};
