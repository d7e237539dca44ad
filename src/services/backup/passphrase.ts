import type { Bytes, CryptoProvider } from '../../platform/types';
import { createCipher, KEY_BYTE_COUNT, type Cipher } from '../crypto/cipher';
import { encodeUtf8 } from '../utf8';

export const MIN_PASSPHRASE_LENGTH = 8;

export interface KeyParameters {
  salt: Bytes;
  iterationCount: number;
}

/** Keyboards encode `ç` as one code point or two, and some append a space after a suggested word. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC').trim();
}

export async function deriveCipher(
  crypto: CryptoProvider,
  passphrase: string,
  { salt, iterationCount }: KeyParameters,
): Promise<Cipher> {
  const baseKey = await crypto.subtle.importKey(
    'raw',
    encodeUtf8(normalizePassphrase(passphrase)),
    { name: 'PBKDF2' },
    false,
    ['deriveBits'],
  );
  const keyBits = await crypto.subtle.deriveBits(
    { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: iterationCount },
    baseKey,
    KEY_BYTE_COUNT * 8,
  );
  return createCipher(crypto, new Uint8Array(keyBits));
}
