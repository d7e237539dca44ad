import { CachesDirectoryPath, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import type { OutgoingFile, PickedFile } from '../types';
import { hasErrorCode } from './errorCode';
import { fileSystem, moveFileWithOverwrite, removeMatchingEntries } from './fileSystem';
import { getFileName, toFileUri, toPath } from './paths';

/** iOS takes uniform type identifiers and ignores MIME types. */
const ATTACHMENT_TYPES =
  Platform.OS === 'ios'
    ? ['com.adobe.pdf', 'public.xml', 'public.jpeg', 'public.png']
    : ['application/pdf', 'text/xml', 'application/xml', 'image/jpeg', 'image/png'];
/** `keepLocalCopy` creates a directory named by a UUID, and does not report it when the copy fails. */
const COPY_DIRECTORY_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
/** iOS imports the chosen file into `<bundle identifier>-Inbox`. */
const INBOX_DIRECTORY_PATTERN = /-Inbox$/;

/** Removes the copies that the library and the system make outside `fileSystem.cacheDirectory`. Never rejects. */
export async function removePickerCopies(): Promise<void> {
  await removeMatchingEntries(CachesDirectoryPath, COPY_DIRECTORY_PATTERN);
  await removeMatchingEntries(TemporaryDirectoryPath, INBOX_DIRECTORY_PATTERN);
}

async function copyToCache({ uri, size }: DocumentPickerResponse): Promise<string> {
  const fileName = generateUuid();
  const path = `${fileSystem.cacheDirectory}/${fileName}`;
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });

  if (copy.status === 'success') {
    await moveFileWithOverwrite(toPath(copy.localUri), path);
  } else if (size === 0) {
    // Android refuses to copy an empty file; the caller has its own message for one.
    await fileSystem.writeBytes(path, new Uint8Array());
  } else {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return path;
}

export async function pickFile(filter: 'attachment' | 'any'): Promise<PickedFile | null> {
  try {
    const type = filter === 'attachment' ? ATTACHMENT_TYPES : [types.allFiles];
    const [file] = await pick({ mode: 'import', type });
    return { path: await copyToCache(file), name: file.name ?? getFileName(file.uri) };
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return null;
    }
    throw error;
  } finally {
    await removePickerCopies();
  }
}

export async function saveFile({ path, mimeType }: OutgoingFile): Promise<'saved' | 'cancelled'> {
  try {
    const [result] = await saveDocuments({
      sourceUris: [toFileUri(path)],
      fileName: getFileName(path),
      mimeType,
      // Otherwise iOS moves the file.
      copy: true,
    });
    if (result.error) {
      throw new Error(`saveDocuments failed: ${result.error}`);
    }
    return 'saved';
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return 'cancelled';
    }
    throw error;
  }
}
