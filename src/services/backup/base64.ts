import type { Bytes, CryptoProvider } from '../../platform/types';
import { assertIntact, BackupError } from './BackupError';

/** Decoders differ in the invalid text that they accept, so `text` must equal the encoding of its bytes. */
export function decodeCanonicalBase64(crypto: CryptoProvider, text: string): Bytes {
  let bytes: Bytes;
  try {
    bytes = crypto.decodeBase64(text);
  } catch {
    throw new BackupError('damaged', 'text is not base64');
  }
  assertIntact(crypto.encodeBase64(bytes) === text, 'text is not canonical base64');
  return bytes;
}
