import type { Bytes } from '../../platform/types';
import { decodeUtf8, encodeUtf8 } from '../utf8';

export function encodeJson(value: unknown): Bytes {
  return encodeUtf8(JSON.stringify(value));
}

export function decodeJson(bytes: Bytes): unknown {
  return JSON.parse(decodeUtf8(bytes));
}
