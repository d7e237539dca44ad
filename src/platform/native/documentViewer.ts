import { errorCodes, viewDocument } from '@react-native-documents/viewer';
import type { OutgoingFile } from '../types';
import { hasErrorCode } from './errorCode';
import { getFileName, toFileUri } from './paths';

/** Resolves when the viewer opens, so the file must outlive the call. */
export async function viewFile({ path, mimeType }: OutgoingFile): Promise<'opened' | 'noViewer'> {
  try {
    await viewDocument({ uri: toFileUri(path), mimeType, headerTitle: getFileName(path) });
    return 'opened';
  } catch (error) {
    if (hasErrorCode(error, errorCodes.UNABLE_TO_OPEN_FILE_TYPE)) {
      return 'noViewer';
    }
    throw error;
  }
}
