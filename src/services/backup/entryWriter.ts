import type { Bytes } from '../../platform/types';
import { splitBytes } from '../bytes';
import { encodeUtf8 } from '../utf8';
import { BackupError } from './BackupError';
import { encryptFrame, MAX_CHUNK_BYTES } from './frames';
import { MAX_BACKUP_BYTES, type BackupKey, type BackupServices } from './header';

/** `content` must not be empty. */
interface EntryWriter {
  writeEntry(entryName: string, content: Bytes): Promise<void>;
  /** Completes the file, which is unreadable until then. */
  writeLastEntry(entryName: string, content: Bytes): Promise<void>;
}

/** Starts a backup file at `path`. */
export async function createEntryWriter(
  { crypto, fileSystem }: BackupServices,
  path: string,
  key: BackupKey,
): Promise<EntryWriter> {
  const headerBytes = encodeUtf8(`${key.headerLine}\n`);
  await fileSystem.writeBytes(path, headerBytes);
  let size = headerBytes.length;
  let frameCount = 0;

  async function appendFrames(
    entryName: string,
    content: Bytes,
    isLastEntry: boolean,
  ): Promise<void> {
    const chunks = splitBytes(content, MAX_CHUNK_BYTES);
    for (const [chunkIndex, chunk] of chunks.entries()) {
      const position = {
        index: frameCount,
        isLast: isLastEntry && chunkIndex === chunks.length - 1,
      };
      const line = encodeUtf8(
        `${await encryptFrame(crypto, key, position, { entryName, chunk })}\n`,
      );
      frameCount += 1;
      size += line.length;
      if (size > MAX_BACKUP_BYTES) {
        throw new BackupError('tooLarge', `size must be at most ${MAX_BACKUP_BYTES} bytes`);
      }
      await fileSystem.appendBytes(path, line);
    }
  }

  return {
    writeEntry: (entryName, content) => appendFrames(entryName, content, false),
    writeLastEntry: (entryName, content) => appendFrames(entryName, content, true),
  };
}
