import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import type { Parser } from 'saxen';
import { ImportError } from '../importError';
import { MAX_INFLATED_BYTES } from '../limits';
import type { ProgressReporter } from '../progress';

const CHUNK_BYTES = 8 * 1_024;
const MAX_ENTRY_COUNT = 10_000;

/** Lists the entries of the central directory, and refuses an archive whose declared size is above the limit. */
export function listZipEntries(bytes: Uint8Array): string[] {
  const names: string[] = [];
  let declaredBytes = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      declaredBytes += originalSize;
      names.push(name);
      if (declaredBytes > MAX_INFLATED_BYTES || names.length > MAX_ENTRY_COUNT) {
        throw new ImportError('contentTooLarge');
      }
      return false;
    },
  });
  return names;
}

type EntryReader = (
  parsersByName: ReadonlyMap<string, Parser>,
  reportProgress: ProgressReporter,
) => Promise<void>;

/**
 * Returns a function that streams the named entries through their XML parsers. A declared size can be false,
 * so the inflated bytes of all calls are counted as well.
 */
export function createEntryReader(bytes: Uint8Array): EntryReader {
  let inflatedBytes = 0;

  return async (parsersByName, reportProgress) => {
    const pendingNames = new Set(parsersByName.keys());
    const unzip = new Unzip(entry => {
      const parser = parsersByName.get(entry.name);
      if (!parser) {
        return;
      }
      const decoder = new TextDecoder();
      entry.ondata = (error, chunk, isFinal) => {
        if (error) {
          throw error;
        }
        inflatedBytes += chunk.length;
        if (inflatedBytes > MAX_INFLATED_BYTES) {
          throw new ImportError('contentTooLarge');
        }
        parser.write(decoder.decode(chunk, { stream: !isFinal }));
        if (isFinal) {
          parser.end();
          pendingNames.delete(entry.name);
        }
      };
      entry.start();
    });
    unzip.register(UnzipInflate);

    for (let offset = 0; offset < bytes.length && pendingNames.size > 0; offset += CHUNK_BYTES) {
      await reportProgress(offset / bytes.length);
      const endOffset = offset + CHUNK_BYTES;
      unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    }
    if (pendingNames.size > 0) {
      throw new ImportError('damaged');
    }
  };
}
