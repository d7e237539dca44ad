import { removeAccents } from '../../domain/text';
import type { FileSystem } from '../../platform/types';
import { generateId } from '../ids';

const MAX_BASE_NAME_LENGTH = 80;

/** Removes decrypted attachments, reports, exports and picked copies. */
export async function clearCache(fileSystem: FileSystem): Promise<void> {
  const names = await fileSystem.listFiles(fileSystem.cacheDirectory);
  await Promise.all(names.map(name => fileSystem.remove(`${fileSystem.cacheDirectory}/${name}`)));
}

/** Keeps only the characters that are safe in a path and in an unescaped `file://` URI. */
function sanitizeBaseName(baseName: string): string {
  const words = removeAccents(baseName).match(/\w+/g);
  return words ? words.join('-').slice(0, MAX_BASE_NAME_LENGTH) : 'sobra';
}

/** Returns a path named after `baseName` in a new cache subdirectory, for a file that another app will open. */
export async function createCachePath(
  fileSystem: FileSystem,
  baseName: string,
  extension: string,
): Promise<string> {
  const directory = `${fileSystem.cacheDirectory}/${generateId()}`;
  await fileSystem.createDirectory(directory);
  return `${directory}/${sanitizeBaseName(baseName)}.${extension}`;
}
