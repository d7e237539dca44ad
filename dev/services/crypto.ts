import type { CryptoProvider } from '../../src/platform/types';

export const browserCrypto: CryptoProvider = {
  subtle: crypto.subtle,
  getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
  encodeBase64: bytes => bytes.toBase64(),
  decodeBase64: text => Uint8Array.fromBase64(text),
};
