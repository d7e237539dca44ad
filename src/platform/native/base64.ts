import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { Bytes } from '../types';

export function encodeBase64(bytes: Bytes): string {
  return fromByteArray(bytes);
}

export function decodeBase64(text: string): Bytes {
  return toByteArray(text) as Bytes;
}
