import { ImportError } from '../importError';
import { MAX_FILE_BYTES } from '../limits';
import type { ProgressReporter } from '../progress';
import type { Sheet } from '../types';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';

const ZIP_SIGNATURE = 'PK\x03\x04';
const PDF_SIGNATURE = '%PDF-';
/** The container of both an `.xls` file and a password-protected `.xlsx` file. */
const COMPOUND_FILE_SIGNATURE = '\xD0\xCF\x11\xE0';
/** The UTF-16 name of the stream that holds a protected workbook. */
const ENCRYPTED_STREAM_NAME = [...'EncryptedPackage'].join('\0');

function hasSignature(bytes: Uint8Array, signature: string, offset = 0): boolean {
  for (let index = 0; index < signature.length; index += 1) {
    if (bytes[offset + index] !== signature.charCodeAt(index)) {
      return false;
    }
  }
  return true;
}

function hasEncryptedStream(bytes: Uint8Array): boolean {
  const firstByte = ENCRYPTED_STREAM_NAME.charCodeAt(0);
  let offset = bytes.indexOf(firstByte);
  while (offset !== -1 && !hasSignature(bytes, ENCRYPTED_STREAM_NAME, offset)) {
    offset = bytes.indexOf(firstByte, offset + 1);
  }
  return offset !== -1;
}

/** Recognizes the container from the content, and rejects only with `ImportError`. */
export async function readSheets(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<Sheet[]> {
  if (bytes.length === 0) {
    throw new ImportError('empty');
  }
  if (bytes.length > MAX_FILE_BYTES) {
    throw new ImportError('fileTooLarge');
  }
  if (hasSignature(bytes, PDF_SIGNATURE)) {
    throw new ImportError('pdf');
  }
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new ImportError(hasEncryptedStream(bytes) ? 'passwordProtected' : 'legacyExcel');
  }

  await reportProgress(0);
  const isZip = hasSignature(bytes, ZIP_SIGNATURE);
  try {
    return isZip
      ? await readWorkbook(bytes, reportProgress)
      : [await readCsv(bytes, reportProgress)];
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError(isZip ? 'damaged' : 'unsupported', { cause: error });
  }
}
