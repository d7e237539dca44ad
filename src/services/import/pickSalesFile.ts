import type { Bytes, FileSystem, PickedFile, PlatformServices } from '../../platform/types';
import { removeCacheCopy } from '../attachments/cacheCopies';
import { ImportError } from './importError';
import { MAX_FILE_BYTES } from './limits';

export interface SourceFile {
  name: string;
  bytes: Bytes;
}

/** The copy holds buyers' data in the clear, so it is removed as soon as it is read. */
async function readAndRemoveCopy(
  fileSystem: FileSystem,
  { name, path }: PickedFile,
): Promise<SourceFile> {
  try {
    if ((await fileSystem.getSize(path)) > MAX_FILE_BYTES) {
      throw new ImportError('fileTooLarge');
    }
    return { name, bytes: await fileSystem.readBytes(path) };
  } finally {
    await removeCacheCopy(fileSystem, path);
  }
}

/** Resolves null when the owner closes the picker. */
export async function pickSalesFile({
  documents,
  fileSystem,
}: Pick<PlatformServices, 'documents' | 'fileSystem'>): Promise<SourceFile | null> {
  const pickedFile = await documents.pickFile('any');
  return pickedFile && readAndRemoveCopy(fileSystem, pickedFile);
}
