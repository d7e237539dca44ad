import { normalizeText } from '../../../domain/text';
import type { Cell, ColumnMapping, Row } from '../types';

/** What exports and people write in a cell that has no value. */
const BLANK_TEXTS = new Set(['-', '--', '–', '—', 'R$ -', 'N/A', 'n/a', 'NULL', 'null']);
/** An apostrophe keeps a spreadsheet from reading text as a formula or a number. */
const TEXT_MARKER_PATTERN = /^'(?=[=+\-@\d\s])/;

/** Returns an empty string for `columnIndex` undefined. */
export function readVerbatimText(row: Row, columnIndex: number | undefined): string {
  const text = columnIndex === undefined ? '' : String(row.cells[columnIndex] ?? '');
  return text[0] === "'" ? text.replace(TEXT_MARKER_PATTERN, '') : text;
}

/** Returns an empty string for a cell that stands for no value. */
export function readText(row: Row, columnIndex: number | undefined): string {
  const text = readVerbatimText(row, columnIndex);
  return BLANK_TEXTS.has(text) ? '' : text;
}

/** Returns undefined for a blank id, and for a long one that a spreadsheet rounded to `2,0001E+15`. */
export function readOrderId(row: Row, columnIndex: number | undefined): string | undefined {
  const text = readText(row, columnIndex);
  return text === '' || /^\d([.,]\d+)?e\+\d+$/i.test(text) ? undefined : text;
}

/** Keeps a header's words and `%`, without the currency: `N.º de venda` is `n de venda`, `Total (BRL)` is `total`. */
export function normalizeHeader(cell: Cell | undefined): string {
  return normalizeText(String(cell ?? ''))
    .replace(/(\bem )?(r\$|\bbrl\b)/g, '')
    .replace(/[^a-z0-9%]+/g, ' ')
    .trim();
}

/** Maps each field to the first column with one of its `synonyms`, which are in order of preference. */
export function mapColumns<Field extends string>(
  headers: readonly string[],
  synonyms: Record<Field, readonly string[]>,
): ColumnMapping<Field> {
  const mapping: ColumnMapping<Field> = {};
  for (const field of Object.keys(synonyms) as Field[]) {
    const header = synonyms[field].find(synonym => headers.includes(synonym));
    if (header !== undefined) {
      mapping[field] = headers.indexOf(header);
    }
  }
  return mapping;
}
