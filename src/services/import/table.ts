import { createCachedNormalizer } from '../../domain/import/memoizeByText';
import type { ImportSource, Order } from '../../domain/import/order';
import { normalizeHeader, readText } from './cells/cellText';
import { isDateText } from './cells/dateText';
import { countKnownHeaders, detectSource, mapTableColumns } from './formats/tableHeaders';
import { ImportError } from './importError';
import { HEADER_SEARCH_ROW_COUNT, MAX_DATA_ROW_COUNT } from './limits';
import { resolveQuestion, type QuestionLog } from './questions';
import { getColumnLetters } from './readers/worksheet';
import type { Row, Sheet, TableLayout } from './types';

export interface Table {
  source: ImportSource;
  /** Undefined for a CSV file. */
  sheetName: string | undefined;
  /** The headers as written, or column letters where they are blank. */
  columnNames: string[];
  /** The normalized headers. Empty for a table without a header row. */
  headers: string[];
  /** The rows below the header. */
  rows: Row[];
  questionLog: QuestionLog;
  /** Reads a cell as normalized text, for matching against known words. */
  readLabel(row: Row, columnIndex: number | undefined): string;
}

export type RowGroup = [Row, ...Row[]];

/** How one kind of file turns into orders. */
export interface OrderReader {
  /** The rows of each order. */
  rowGroups: RowGroup[];
  /** Throws `RowError` for an order that cannot be read. */
  readOrder(rows: RowGroup): Order;
  layout?: TableLayout;
}

/** A title row can hold one known word by chance. */
const MIN_KNOWN_HEADER_COUNT = 2;

/** Returns an empty string for `columnIndex` undefined. */
export function getHeader({ headers }: Table, columnIndex: number | undefined): string {
  return headers[columnIndex ?? -1] ?? '';
}

function hasDate({ cells }: Row): boolean {
  return cells.some(cell => typeof cell === 'string' && isDateText(cell));
}

/** Returns the row with the most known headers, else the one above the first date: -1 when the data starts at once. */
function findHeaderIndex(leadingRows: readonly Row[]): number {
  const headerCounts = leadingRows.map(row => (hasDate(row) ? 0 : countKnownHeaders(row.cells)));
  const bestCount = Math.max(...headerCounts);
  if (bestCount >= MIN_KNOWN_HEADER_COUNT) {
    return headerCounts.indexOf(bestCount);
  }
  const firstDataIndex = leadingRows.findIndex(hasDate);
  return firstDataIndex === -1 ? headerCounts.indexOf(bestCount) : firstDataIndex - 1;
}

function createTable({ name, rows }: Sheet, questionLog: QuestionLog): Table {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const headerIndex = findHeaderIndex(leadingRows);
  const headerCells = rows[headerIndex]?.cells ?? [];
  const headers = Array.from(headerCells, normalizeHeader);
  const columnCount = Math.max(...leadingRows.map(row => row.cells.length));
  const normalizeLabel = createCachedNormalizer();
  // Joined exports repeat the header.
  const isHeader = (row: Row): boolean =>
    headerCells.length > 0 && headerCells.every((cell, index) => cell === row.cells[index]);

  return {
    source: detectSource(headers),
    sheetName: name,
    columnNames: Array.from({ length: columnCount }, (_, index) =>
      String(headerCells[index] || getColumnLetters(index)),
    ),
    headers,
    rows: rows.slice(headerIndex + 1).filter(row => !isHeader(row)),
    questionLog,
    readLabel: (row, columnIndex) => normalizeLabel(readText(row, columnIndex)),
  };
}

function isSalesTable({ source, headers }: Table): boolean {
  const { date, gross } = mapTableColumns(headers);
  return source !== 'spreadsheet' || (date !== undefined && gross !== undefined);
}

/** Returns the table to import. Only the owner knows which of several sheets with dates holds sales. */
export function chooseTable(sheets: readonly Sheet[], questionLog: QuestionLog): Table {
  const tables = sheets
    .filter(sheet => sheet.rows.length > 0)
    .map(sheet => createTable(sheet, questionLog));
  const [firstTable = tables[0], ...otherTables] = [
    ...tables.filter(table => isSalesTable(table) && table.rows.length > 0),
    ...tables.filter(
      table => !isSalesTable(table) && table.rows.slice(0, HEADER_SEARCH_ROW_COUNT).some(hasDate),
    ),
  ];
  if (!firstTable) {
    throw new ImportError('empty');
  }

  let table = firstTable;
  if (otherTables.length > 0) {
    const getName = ({ sheetName }: Table): string => sheetName ?? '';
    const chosenName = resolveQuestion(questionLog, {
      id: 'sheet',
      kind: 'sheet',
      choices: [getName(firstTable), ...otherTables.map(getName)],
    });
    table = otherTables.find(other => other.sheetName === chosenName) ?? firstTable;
  }
  if (table.rows.length > MAX_DATA_ROW_COUNT) {
    throw new ImportError('tooManyRows');
  }
  return table;
}
