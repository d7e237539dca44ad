import type { FileSystem, PickedFile, PlatformServices } from '../../platform/types';
import type { PendingAttachment } from './attachment';
import { MAX_ATTACHMENT_BYTES } from './attachmentFiles';
import { removeCacheCopy } from './cacheCopies';
import { detectFileType } from './detectFileType';

export type PickProblem =
  'tooLarge' | 'empty' | 'unsupportedType' | 'heic' | 'unreadable' | 'pickerFailed';

type PickResult =
  | { status: 'picked'; attachment: PendingAttachment }
  | { status: 'cancelled' }
  | { status: PickProblem };

async function readPickedFile(
  fileSystem: FileSystem,
  { path, name }: PickedFile,
): Promise<PickResult> {
  const byteCount = await fileSystem.getSize(path);
  if (byteCount === 0) {
    return { status: 'empty' };
  }
  if (byteCount > MAX_ATTACHMENT_BYTES) {
    return { status: 'tooLarge' };
  }

  const content = await fileSystem.readBytes(path);
  const mimeType = detectFileType(content);
  if (mimeType === null) {
    return { status: 'unsupportedType' };
  }
  if (mimeType === 'image/heic') {
    return { status: 'heic' };
  }
  return { status: 'picked', attachment: { name, mimeType, content } };
}

/** Opens the picker, reads the chosen file into memory and removes the picker's plaintext copy. Never rejects. */
export async function pickAttachment({
  documents,
  fileSystem,
}: Pick<PlatformServices, 'documents' | 'fileSystem'>): Promise<PickResult> {
  let file: PickedFile | null;
  try {
    file = await documents.pickFile('attachment');
  } catch {
    return { status: 'pickerFailed' };
  }
  if (!file) {
    return { status: 'cancelled' };
  }

  try {
    return await readPickedFile(fileSystem, file);
  } catch {
    return { status: 'unreadable' };
  } finally {
    await removeCacheCopy(fileSystem, file.path);
  }
}
