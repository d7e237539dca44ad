import type { Bytes } from '../../src/platform/types';
import { concatBytes } from '../../src/services/bytes';

const getParent = (path: string) => path.slice(0, path.lastIndexOf('/'));

/** An in-memory file system that rejects missing files, missing parent directories and reads past the end. */
export function createFakeFileSystem() {
  const files = new Map<string, Bytes>();
  const directories = new Set(['/documents', '/cache']);

  function getFile(path: string) {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    return bytes;
  }

  function setFile(path: string, bytes: Bytes) {
    if (!directories.has(getParent(path))) {
      throw new Error(`ENOENT: no directory for ${path}`);
    }
    files.set(path, bytes);
  }

  return {
    files,
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    async createDirectory(path: string) {
      for (let directory = path; directory; directory = getParent(directory)) {
        directories.add(directory);
      }
    },
    listFiles: async (directory: string) =>
      [...directories, ...files.keys()]
        .filter(path => getParent(path) === directory)
        .map(path => path.slice(directory.length + 1)),
    exists: async (path: string) => files.has(path) || directories.has(path),
    getSize: async (path: string) => getFile(path).length,
    async readBytes(path: string, range?: { position: number; length: number }) {
      const bytes = getFile(path);
      const { position, length } = range ?? { position: 0, length: bytes.length };
      if (position + length > bytes.length) {
        throw new RangeError(
          `range ${position}+${length} exceeds the ${bytes.length} bytes of ${path}`,
        );
      }
      return bytes.slice(position, position + length);
    },
    writeBytes: async (path: string, bytes: Bytes) => setFile(path, new Uint8Array(bytes)),
    appendBytes: async (path: string, bytes: Bytes) =>
      setFile(path, concatBytes([files.get(path) ?? new Uint8Array(), bytes])),
    async remove(path: string) {
      for (const entry of [...directories, ...files.keys()]) {
        if (entry === path || entry.startsWith(`${path}/`)) {
          files.delete(entry);
          directories.delete(entry);
        }
      }
    },
  };
}
