import type { Bytes, CryptoProvider } from '../../platform/types';
import { concatBytes } from '../bytes';
import { encodeUtf8 } from '../utf8';

export const KEY_BYTE_COUNT = 32;
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
/** The number of bytes by which a message exceeds its plaintext. */
export const CIPHER_OVERHEAD = NONCE_BYTE_COUNT + TAG_BYTE_COUNT;

/** AES-256-GCM. A message is a random nonce, the ciphertext and the tag. */
export interface Cipher {
  encrypt(plaintext: Bytes, associatedData: string): Promise<Bytes>;
  /** Rejects unless the key, `message` and `associatedData` are those of the encryption. */
  decrypt(message: Bytes, associatedData: string): Promise<Bytes>;
}

export async function createCipher(crypto: CryptoProvider, keyBytes: Bytes): Promise<Cipher> {
  if (keyBytes.length !== KEY_BYTE_COUNT) {
    throw new RangeError(`keyBytes must hold ${KEY_BYTE_COUNT} bytes, got ${keyBytes.length}`);
  }
  const key = await crypto.subtle.importKey('raw', keyBytes, { name: 'AES-GCM' }, false, [
    'encrypt',
    'decrypt',
  ]);
  const algorithm = { name: 'AES-GCM', tagLength: TAG_BYTE_COUNT * 8 } as const;

  return {
    async encrypt(plaintext, associatedData) {
      const iv = crypto.getRandomBytes(NONCE_BYTE_COUNT);
      const params = { ...algorithm, iv, additionalData: encodeUtf8(associatedData) };
      return concatBytes([iv, new Uint8Array(await crypto.subtle.encrypt(params, key, plaintext))]);
    },

    async decrypt(message, associatedData) {
      if (message.length < CIPHER_OVERHEAD) {
        throw new RangeError(
          `message must hold at least ${CIPHER_OVERHEAD} bytes, got ${message.length}`,
        );
      }
      const params = {
        ...algorithm,
        iv: message.slice(0, NONCE_BYTE_COUNT),
        additionalData: encodeUtf8(associatedData),
      };
      return new Uint8Array(
        await crypto.subtle.decrypt(params, key, message.subarray(NONCE_BYTE_COUNT)),
      );
    },
  };
}
