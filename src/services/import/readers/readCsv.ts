import { analyse as listEncodingMatches } from 'chardet';
import Papa from 'papaparse';
import { countKnownHeaders } from '../formats/tableHeaders';
import { ImportError } from '../importError';
import { HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../limits';
import type { ProgressReporter } from '../progress';
import type { Row, Sheet } from '../types';

/** chardet takes 7 s per MB on Hermes. */
const ENCODING_SAMPLE_BYTES = 8 * 1_024;
const CHUNK_LENGTH = 64 * 1_024;
/** In order of preference. The comma is last because it is also the decimal separator. */
const DELIMITERS = [';', '\t', '|', ','];

/** The sample surrounds the first byte outside ASCII, since the bytes before it fit every encoding. */
function decodeText(bytes: Uint8Array): string {
  const sampleStart = Math.max(bytes.findIndex(byte => byte > 0x7f) - ENCODING_SAMPLE_BYTES / 2, 0);
  const sample = bytes.subarray(sampleStart, sampleStart + ENCODING_SAMPLE_BYTES);
  // chardet's top match is Latin-1 for UTF-8 with few accents, and an East European code page for some Portuguese.
  const unicodeMatch = listEncodingMatches(sample).find(({ name }) => name.startsWith('UTF-'));
  return new TextDecoder(unicodeMatch?.name ?? 'windows-1252').decode(bytes);
}

/**
 * Returns the delimiter that reveals the most known headers, and then the one that splits the most rows.
 * Title rows and decimal commas mislead papaparse's own guess.
 */
function chooseDelimiter(text: string): string {
  const candidates = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(text.trimStart().slice(0, CHUNK_LENGTH), {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const splitRows = data.filter(cells => cells.length > 1);
    return {
      delimiter,
      headerCount: Math.max(0, ...splitRows.map(countKnownHeaders)),
      rowCount: splitRows.length,
    };
  });
  return candidates.reduce((best, candidate) =>
    (candidate.headerCount - best.headerCount || candidate.rowCount - best.rowCount) > 0
      ? candidate
      : best,
  ).delimiter;
}

function parseRows(text: string, reportProgress: ProgressReporter): Promise<Row[]> {
  const rows: Row[] = [];
  let rowNumber = 0;

  async function appendChunk({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    // An open quote swallows the rows after it. An error past `data` belongs to a row that the next chunk completes.
    const errorIndex = errors.map(error => error.row ?? 0).find(index => index < data.length);
    if (errorIndex !== undefined) {
      throw new ImportError('unbalancedQuotes', { rowNumber: rowNumber + errorIndex + 1 });
    }
    for (const values of data) {
      rowNumber += 1;
      const cells = values.slice(0, MAX_COLUMN_COUNT).map(value => value.trim());
      if (cells.some(cell => cell !== '')) {
        rows.push({ number: rowNumber, cells });
      }
    }
    if (rows.length > MAX_ROW_COUNT) {
      throw new ImportError('tooManyRows');
    }
    await reportProgress(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: chooseDelimiter(text),
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        appendChunk(result)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}

export async function readCsv(bytes: Uint8Array, reportProgress: ProgressReporter): Promise<Sheet> {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) {
    throw new ImportError('unsupported');
  }
  return { rows: await parseRows(text, reportProgress) };
}
