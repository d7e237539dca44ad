import type { Bytes, FileSystem } from '../../platform/types';
import type { Cipher } from '../crypto/cipher';
import { generateId } from '../ids';
import {
  getAttachmentDirectory,
  removeAttachments,
  resolveAttachmentPath,
} from './attachmentDirectory';

export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;

/** Encrypts `content` into a new file and returns its `attachmentPath`, which is also the associated data. */
export async function writeAttachment(
  fileSystem: FileSystem,
  cipher: Cipher,
  content: Bytes,
): Promise<string> {
  const attachmentPath = generateId();
  await fileSystem.createDirectory(getAttachmentDirectory(fileSystem));
  try {
    await fileSystem.writeBytes(
      resolveAttachmentPath(fileSystem, attachmentPath),
      await cipher.encrypt(content, attachmentPath),
    );
  } catch (error) {
    // A full disk leaves a partial file.
    await removeAttachments(fileSystem, [attachmentPath]);
    throw error;
  }
  return attachmentPath;
}

export async function readAttachment(
  fileSystem: FileSystem,
  cipher: Cipher,
  attachmentPath: string,
): Promise<Bytes> {
  return cipher.decrypt(
    await fileSystem.readBytes(resolveAttachmentPath(fileSystem, attachmentPath)),
    attachmentPath,
  );
}
