import { getRandomValues, subtle } from 'react-native-quick-crypto';
import type { CryptoProvider, Subtle } from '../types';
import { decodeBase64, encodeBase64 } from './base64';

export const crypto: CryptoProvider = {
  // The library types `tagLength` as a union of the valid lengths.
  subtle: subtle as Subtle,
  getRandomBytes(byteCount) {
    const bytes = new Uint8Array(byteCount);
    getRandomValues(bytes);
    return bytes;
  },
  encodeBase64,
  decodeBase64,
};
