import type { Bytes, FileSystem } from '../../platform/types';
import { concatBytes } from '../bytes';
import { decodeUtf8 } from '../utf8';
import { assertIntact } from './BackupError';
import { decryptFrame, MAX_FRAME_LENGTH } from './frames';
import type { BackupFile, BackupKey, BackupServices } from './header';

/** Receives the completed part of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

interface EntryListeners {
  /** Awaited before the next entry is assembled, so one entry is in memory at a time. */
  onEntry(entryName: string, content: Bytes): void | Promise<void>;
  onProgress?: ProgressListener;
}

/** Calls `onLine` with each line after the header and the file position that follows its line feed. */
async function readFrameLines(
  fileSystem: FileSystem,
  { path, size, header }: BackupFile,
  onLine: (line: string, endPosition: number) => Promise<void>,
): Promise<void> {
  let lineEndPosition = header.line.length + 1;
  let partialLine = '';
  assertIntact(lineEndPosition < size, 'the file holds no frame');

  for (let position = lineEndPosition; position < size; position += MAX_FRAME_LENGTH) {
    const length = Math.min(MAX_FRAME_LENGTH, size - position);
    const text = decodeUtf8(await fileSystem.readBytes(path, { position, length }));
    const lines = (partialLine + text).split('\n');
    assertIntact(
      lines.every(line => line.length <= MAX_FRAME_LENGTH),
      `a frame exceeds ${MAX_FRAME_LENGTH} characters`,
    );
    partialLine = lines.pop() ?? '';
    for (const line of lines) {
      lineEndPosition += line.length + 1;
      await onLine(line, lineEndPosition);
    }
  }
  assertIntact(lineEndPosition === size, 'the file does not end with a complete frame');
}

/** Decrypts the entries of `file` in order. The entries are known to be complete only once this resolves. */
export async function readEntries(
  { crypto, fileSystem }: BackupServices,
  file: BackupFile,
  key: BackupKey,
  { onEntry, onProgress }: EntryListeners,
): Promise<void> {
  let frameCount = 0;
  let entryName = '';
  const chunks: Bytes[] = [];

  async function flushEntry(): Promise<void> {
    if (chunks.length > 0) {
      await onEntry(entryName, concatBytes(chunks.splice(0)));
    }
  }

  await readFrameLines(fileSystem, file, async (line, endPosition) => {
    const position = { index: frameCount, isLast: endPosition === file.size };
    const frame = await decryptFrame(crypto, key, position, line);
    frameCount += 1;
    if (frame.entryName !== entryName) {
      await flushEntry();
      entryName = frame.entryName;
    }
    chunks.push(frame.chunk);
    onProgress?.(endPosition / file.size);
  });
  await flushEntry();
}
