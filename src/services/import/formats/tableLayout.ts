import { parseAmountText } from '../cells/amountText';
import { readText } from '../cells/cellText';
import { isDateText } from '../cells/dateText';
import { ImportError } from '../importError';
import { HEADER_SEARCH_ROW_COUNT } from '../limits';
import { resolveQuestion } from '../questions';
import type { Table } from '../table';
import type { ColumnMapping, Row, TableColumn, TableLayout } from '../types';
import {
  CHARGE_HEADER_PATTERN,
  isKnownHeader,
  mapTableColumns,
  VAGUE_GROSS_HEADERS,
} from './tableHeaders';

/** A document, postal code or phone number would otherwise pass as an amount. */
const IDENTIFIER_PATTERN = /^\d{8}/;
const TOTAL_LABEL_PATTERN = /^((sub|grand )?tota(l|is)|soma)\b/i;
/** A column whose numbers are results or labels, so that leaving it out changes no figure. */
const INFORMATIVE_HEADER_PATTERN =
  /lucro|margem|markup|saldo|estoque|parcela|tamanho|profit|margin|^(n|no|cod|codigo|sku)$/;

function findExample(table: Table, columnIndex: number): string | undefined {
  return table.rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(row => readText(row, columnIndex))
    .find(text => !IDENTIFIER_PATTERN.test(text) && (isDateText(text) || parseAmountText(text)));
}

function inferMapping({ headers, columnNames, questionLog }: Table): ColumnMapping {
  const mapping = mapTableColumns(headers);
  const [firstName, ...otherNames] = VAGUE_GROSS_HEADERS.flatMap(
    header => columnNames[headers.indexOf(header)] ?? [],
  );
  if (
    firstName === undefined ||
    otherNames.length === 0 ||
    columnNames.indexOf(firstName) !== mapping.gross
  ) {
    return mapping;
  }
  const grossName = resolveQuestion(questionLog, {
    id: 'grossColumn',
    kind: 'grossColumn',
    choices: [firstName, ...otherNames],
  });
  return { ...mapping, gross: columnNames.indexOf(grossName) };
}

/** Throws unless `mapping` has a date and a gross amount. With `layout`, the error lets the owner map them. */
export function requireDateAndGross(
  mapping: ColumnMapping<'date' | 'gross'>,
  layout?: TableLayout,
): void {
  if (mapping.date === undefined) {
    throw new ImportError('missingDateColumn', { layout });
  }
  if (mapping.gross === undefined) {
    throw new ImportError('missingAmountColumn', { layout });
  }
}

/** A charge column is not listed, because it raises a question. */
function listUnusedAmountColumns(
  { headers }: Table,
  columns: readonly TableColumn[],
  mapping: ColumnMapping,
): string[] {
  const mappedIndexes = Object.values(mapping);
  return columns
    .filter(({ example }, index) => {
      const header = headers[index] ?? '';
      const isRecognized =
        isKnownHeader(header) ||
        CHARGE_HEADER_PATTERN.test(header) ||
        INFORMATIVE_HEADER_PATTERN.test(header);
      return !mappedIndexes.includes(index) && !isRecognized && parseAmountText(example ?? '');
    })
    .map(column => column.name);
}

export function resolveLayout(
  table: Table,
  mapping: ColumnMapping = inferMapping(table),
): TableLayout {
  const columns = table.columnNames.map((name, index) => ({
    name,
    example: findExample(table, index),
  }));
  const unusedColumnNames =
    table.source === 'spreadsheet' ? listUnusedAmountColumns(table, columns, mapping) : [];
  const layout = { columns, mapping, unusedColumnNames };
  const canBeMapped = columns.length > 1 && table.rows.length > 0;
  requireDateAndGross(mapping, canBeMapped ? layout : undefined);
  return layout;
}

/** Leaves out totals, section titles and footnotes: rows without a date that start with a total's label or hold one text. */
export function listDataRows(table: Table, mapping: ColumnMapping<'date' | 'gross'>): Row[] {
  return table.rows.filter(row => {
    const filledCells = row.cells.filter(Boolean);
    const isNote = filledCells.length <= 1 && readText(row, mapping.gross) === '';
    const dateText = readText(row, mapping.date);
    const isTotal = TOTAL_LABEL_PATTERN.test(dateText || String(filledCells[0]));
    return !(isNote || isTotal) || isDateText(dateText);
  });
}
