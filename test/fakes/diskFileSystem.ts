import { existsSync, mkdirSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import type { FileSystem } from '../../src/platform/types';

/** Keeps files under `rootDirectory`, for tests that measure memory. */
export function createDiskFileSystem(rootDirectory: string): FileSystem {
  const cacheDirectory = `${rootDirectory}/cache`;
  mkdirSync(cacheDirectory, { recursive: true });
  return {
    documentDirectory: `${rootDirectory}/documents`,
    cacheDirectory,
    async createDirectory(path) {
      await fs.mkdir(path, { recursive: true });
    },
    listFiles: async directory => (existsSync(directory) ? fs.readdir(directory) : []),
    exists: async path => existsSync(path),
    getSize: async path => (await fs.stat(path)).size,
    async readBytes(path, range) {
      const file = await fs.open(path);
      const bytes = new Uint8Array(range?.length ?? (await file.stat()).size);
      await file.read(bytes, 0, bytes.length, range?.position ?? 0);
      await file.close();
      return bytes;
    },
    writeBytes: fs.writeFile,
    appendBytes: fs.appendFile,
    remove: path => fs.rm(path, { recursive: true, force: true }),
  };
}
