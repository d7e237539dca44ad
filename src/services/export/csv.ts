// CSV as Excel reads it under Brazilian regional settings.
import Papa from 'papaparse';
import type { IsoDate } from '../../domain/dates';
import type { Cents } from '../../domain/money';
import { formatNumericDate } from '../reports/labels';

/** Without it, Excel reads the file as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
/** About one frame of work without a JIT, so the screen responds between chunks. */
const CHUNK_ROW_COUNT = 500;
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
/** Text that Excel converts to a number or a date. A number keeps only 15 digits, and order ids have 16. */
const NUMERIC_PATTERN = /^\d[\d.,:/eE+-]*$/;

export type CsvColumn<Item> = [header: string, formatCell: (item: Item) => string];

/** Prefixes an apostrophe to `text` that a spreadsheet would not keep as text. */
export function formatTextCell(text = ''): string {
  return FORMULA_PATTERN.test(text) || NUMERIC_PATTERN.test(text) ? `'${text}` : text;
}

/** Returns `-1234,56`, or an empty cell for null. */
export function formatAmountCell(cents: Cents | null): string {
  return cents === null ? '' : (cents / 100).toFixed(2).replace('.', ',');
}

export function formatDateCell(date: IsoDate | undefined): string {
  return date === undefined ? '' : formatNumericDate(date);
}

function formatRows(rows: string[][]): string {
  return Papa.unparse(rows, { delimiter: ';', newline: LINE_END }) + LINE_END;
}

/** Yields the header, then the rows of `items` in chunks of `CHUNK_ROW_COUNT`. */
export function* generateCsvChunks<Item>(
  columns: readonly CsvColumn<Item>[],
  items: readonly Item[],
): Generator<string> {
  yield BYTE_ORDER_MARK + formatRows([columns.map(([header]) => header)]);
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_ROW_COUNT) {
    const chunkItems = items.slice(startIndex, startIndex + CHUNK_ROW_COUNT);
    yield formatRows(chunkItems.map(item => columns.map(([, formatCell]) => formatCell(item))));
  }
}
