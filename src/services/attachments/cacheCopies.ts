import type { Bytes, FileSystem, OutgoingFile } from '../../platform/types';
import type { Cipher } from '../crypto/cipher';
import { createCachePath } from '../files/cache';
import { FILE_EXTENSIONS, isPendingAttachment, type Attachment } from './attachment';
import { resolveAttachmentPath } from './attachmentDirectory';
import { readAttachment } from './attachmentFiles';

/** Never rejects: a copy that cannot be removed now is removed with the cache at the next launch. */
export async function removeCacheCopy(fileSystem: FileSystem, path: string): Promise<void> {
  await Promise.allSettled([fileSystem.remove(path)]);
}

async function readContent(
  fileSystem: FileSystem,
  cipher: Cipher,
  attachment: Attachment,
): Promise<Bytes | null> {
  if (isPendingAttachment(attachment)) {
    return attachment.content;
  }
  const { attachmentPath } = attachment;
  const isPresent = await fileSystem.exists(resolveAttachmentPath(fileSystem, attachmentPath));
  return isPresent ? readAttachment(fileSystem, cipher, attachmentPath) : null;
}

/**
 * Writes a plaintext copy of `attachment` for another app to open. Its extension follows the detected type,
 * because the iOS viewer relies on it. Resolves null when the stored file is missing.
 */
export async function createCacheCopy(
  fileSystem: FileSystem,
  cipher: Cipher,
  attachment: Attachment,
): Promise<OutgoingFile | null> {
  const content = await readContent(fileSystem, cipher, attachment);
  if (!content) {
    return null;
  }
  const { name, mimeType } = attachment;
  const baseName = name.replace(/\.[a-z]+$/i, '');
  const path = await createCachePath(fileSystem, baseName, FILE_EXTENSIONS[mimeType]);
  try {
    await fileSystem.writeBytes(path, content);
  } catch (error) {
    await removeCacheCopy(fileSystem, path);
    throw error;
  }
  return { path, mimeType };
}
