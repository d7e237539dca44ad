import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { Bytes, FileSystem } from '../types';
import { decodeBase64, encodeBase64 } from './base64';
import { getParentDirectory } from './paths';

/** Data crosses to the native side as base64, so chunks bound the size of each string. */
const CHUNK_BYTE_COUNT = 1024 * 1024;

function createDirectory(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

async function listFiles(directory: string): Promise<string[]> {
  return (await exists(directory)) ? readdir(directory) : [];
}

async function getSize(path: string): Promise<number> {
  return (await stat(path)).size;
}

async function readBytes(
  path: string,
  range?: { position: number; length: number },
): Promise<Bytes> {
  const { position, length } = range ?? { position: 0, length: await getSize(path) };
  const bytes = new Uint8Array(length);
  for (let offset = 0; offset < length; offset += CHUNK_BYTE_COUNT) {
    const chunkLength = Math.min(CHUNK_BYTE_COUNT, length - offset);
    const chunk = decodeBase64(await read(path, chunkLength, position + offset, 'base64'));
    if (chunk.length !== chunkLength) {
      throw new RangeError(
        `expected ${chunkLength} bytes at position ${position + offset} of ${path}, got ${chunk.length}`,
      );
    }
    bytes.set(chunk, offset);
  }
  return bytes;
}

async function appendBytes(path: string, bytes: Bytes): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await appendFile(path, encodeBase64(chunk), 'base64');
  }
}

async function writeBytes(path: string, bytes: Bytes): Promise<void> {
  // The system can delete cache directories at any time.
  await createDirectory(getParentDirectory(path));
  await writeFile(path, '', 'base64');
  await appendBytes(path, bytes);
}

async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Moves a file to `targetPath`, creating its directory and replacing any existing file. */
export async function moveFileWithOverwrite(sourcePath: string, targetPath: string): Promise<void> {
  await createDirectory(getParentDirectory(targetPath));
  await removePath(targetPath);
  await moveFile(sourcePath, targetPath);
}

/** Removes the entries of `directory` whose names match `namePattern`. Never rejects: the next launch repeats it. */
export async function removeMatchingEntries(directory: string, namePattern: RegExp): Promise<void> {
  const names = await listFiles(directory).catch(() => []);
  await Promise.allSettled(
    names.filter(name => namePattern.test(name)).map(name => removePath(`${directory}/${name}`)),
  );
}

export const fileSystem: FileSystem = {
  documentDirectory: DocumentDirectoryPath,
  // A subdirectory, because the app empties it and WebView and the system keep their own files in the root.
  cacheDirectory: `${CachesDirectoryPath}/sobra`,
  createDirectory,
  listFiles,
  exists,
  getSize,
  readBytes,
  writeBytes,
  appendBytes,
  remove: removePath,
};
