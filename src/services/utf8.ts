import type { Bytes } from '../platform/types';

export function encodeUtf8(text: string): Bytes {
  return new TextEncoder().encode(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}
