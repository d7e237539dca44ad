import type { Bytes } from '../platform/types';

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export function encodeUtf8(text: string): Bytes {
  return encoder.encode(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
  return decoder.decode(bytes);
}
