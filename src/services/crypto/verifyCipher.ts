import type { CryptoProvider } from '../../platform/types';
import { decodeUtf8, encodeUtf8 } from '../utf8';
import { createCipher, KEY_BYTE_COUNT } from './cipher';

const PLAINTEXT = 'Sobra';
const ASSOCIATED_DATA = 'known-answer';
/** `PLAINTEXT` as OpenSSL encrypts it with a key of 0x01 bytes and a nonce of 0x02 bytes. */
const KNOWN_MESSAGE = 'AgICAgICAgICAgICVLmrOyujQpBiM2OOYiuFsaxtfrEA';

/** Rejects unless `crypto` decrypts both a known message and its own output. Runs before a data key is first used. */
export async function verifyCipher(crypto: CryptoProvider): Promise<void> {
  const cipher = await createCipher(crypto, new Uint8Array(KEY_BYTE_COUNT).fill(1));
  // The plaintext is a view at a non-zero offset, as the rows of a large partition are.
  const ownMessage = await cipher.encrypt(encodeUtf8(` ${PLAINTEXT}`).subarray(1), ASSOCIATED_DATA);
  for (const message of [KNOWN_MESSAGE, crypto.encodeBase64(ownMessage)]) {
    const plaintext = decodeUtf8(
      await cipher.decrypt(crypto.decodeBase64(message), ASSOCIATED_DATA),
    );
    if (plaintext !== PLAINTEXT) {
      throw new Error(`AES-GCM known-answer check expected "${PLAINTEXT}", got "${plaintext}"`);
    }
  }
}
