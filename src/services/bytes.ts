import { sumBy } from '../domain/money';
import type { Bytes } from '../platform/types';

export function concatBytes(chunks: readonly Uint8Array[]): Bytes {
  const result = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    result.set(chunk, offset);
    offset += chunk.length;
  }
  return result;
}

/** Returns views of `bytes`, each at most `chunkSize` long. */
export function splitBytes(bytes: Bytes, chunkSize: number): Bytes[] {
  return Array.from({ length: Math.ceil(bytes.length / chunkSize) }, (_, index) =>
    bytes.subarray(index * chunkSize, (index + 1) * chunkSize),
  );
}
