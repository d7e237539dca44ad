// Each reader settles an ambiguous cell from the rest of its column, and raises a question when the column cannot.
import type { IsoDate } from '../../../domain/dates';
import { memoizeByText } from '../../../domain/import/memoizeByText';
import { MAX_CENTS, type Cents } from '../../../domain/money';
import { MAX_QUANTITY } from '../../../domain/records';
import { RowError } from '../importError';
import { resolveColumnQuestion } from '../questions';
import type { Table } from '../table';
import type { Choice, Row } from '../types';
import { parseAmountText, type AmountReadings } from './amountText';
import { readText } from './cellText';
import { parseDateText, type DateReadings } from './dateText';

/** One month-first date in a Brazilian file is as likely a typing error. */
const MIN_MONTH_FIRST_COUNT = 2;

function chooseDateOrder(
  table: Table,
  columnIndex: number | undefined,
  getReadings: (row: Row) => DateReadings,
): Choice<'dateOrder'> {
  const readings = table.rows.map(getReadings);
  const dayFirstCount = readings.filter(date => date.dayFirst && !date.monthFirst).length;
  const monthFirstCount = readings.filter(date => date.monthFirst && !date.dayFirst).length;
  const isKnownExport = table.source !== 'spreadsheet';
  if (monthFirstCount === 0 && (dayFirstCount > 0 || isKnownExport)) {
    return 'dayFirst';
  }
  if (dayFirstCount === 0 && monthFirstCount >= MIN_MONTH_FIRST_COUNT) {
    return 'monthFirst';
  }
  const choices =
    monthFirstCount > dayFirstCount
      ? (['monthFirst', 'dayFirst'] as const)
      : (['dayFirst', 'monthFirst'] as const);
  const ambiguousRow = table.rows.find(row => {
    const { dayFirst, monthFirst } = getReadings(row);
    return dayFirst && monthFirst && dayFirst !== monthFirst;
  });
  return ambiguousRow
    ? resolveColumnQuestion(table, ambiguousRow, columnIndex, 'dateOrder', choices)
    : choices[0];
}

export function createDateReader(
  table: Table,
  columnIndex: number | undefined,
): (row: Row) => IsoDate {
  const parseDate = memoizeByText(parseDateText);
  // Without its time, a date repeats and is parsed once.
  const getReadings = (row: Row): DateReadings =>
    parseDate(readText(row, columnIndex).replace(/\s\d{1,2}:.*/, ''));
  const dateOrder = chooseDateOrder(table, columnIndex, getReadings);
  return row => {
    const date = getReadings(row)[dateOrder];
    if (!date) {
      const text = readText(row, columnIndex);
      throw new RowError(row, text === '' ? 'missingDate' : 'invalidDate', text);
    }
    return date;
  };
}

function chooseSeparatorRole(
  table: Table,
  columnIndex: number,
  row: Row,
  { separator }: AmountReadings,
): Choice<'separator'> {
  const decimalSeparators = new Set<string>();
  for (const otherRow of table.rows) {
    const amount =
      typeof otherRow.cells[columnIndex] === 'string'
        ? parseAmountText(readText(otherRow, columnIndex))
        : null;
    if (amount?.separator && amount.thousands === amount.decimal) {
      decimalSeparators.add(amount.separator);
    }
  }
  if (decimalSeparators.size > 0 && [...decimalSeparators].every(other => other !== separator)) {
    return 'thousands';
  }
  return resolveColumnQuestion(
    table,
    row,
    columnIndex,
    'separator',
    decimalSeparators.size === 1 ? ['decimal', 'thousands'] : ['thousands', 'decimal'],
  );
}

/** Returns null for a blank cell. */
export type AmountReader = (row: Row) => Cents | null;

export function createAmountReader(table: Table, columnIndex: number | undefined): AmountReader {
  let separatorRole: Choice<'separator'> | undefined;
  return row => {
    const text = readText(row, columnIndex);
    if (columnIndex === undefined || text === '') {
      return null;
    }
    const cell = row.cells[columnIndex];
    // Six decimals drop a number's binary error and cannot be taken for a thousands group.
    const amount = parseAmountText(typeof cell === 'number' ? cell.toFixed(6) : text);
    if (!amount) {
      throw new RowError(row, 'invalidAmount', text);
    }
    if (Math.abs(amount.decimal) > MAX_CENTS) {
      throw new RowError(row, 'amountOutOfRange');
    }
    if (amount.thousands === amount.decimal) {
      return amount.decimal;
    }
    separatorRole ??= chooseSeparatorRole(table, columnIndex, row, amount);
    return amount[separatorRole];
  };
}

/** Reads `2`, `2,0`, `1.200` or `2 un`. A blank cell is one unit. */
export function readQuantity(row: Row, columnIndex: number | undefined): number {
  const text = readText(row, columnIndex);
  if (columnIndex === undefined || text === '') {
    return 1;
  }
  const cell = row.cells[columnIndex];
  const quantity =
    typeof cell === 'number'
      ? cell
      : Number(
          /^\+?([1-9]\d?\.\d{3}|\d+)(?:[.,]0+)?\s*(?:x|un[a-z]*\.?)?$/i
            .exec(text)?.[1]
            ?.replace('.', ''),
        );
  if (!Number.isInteger(quantity) || quantity < 1 || quantity > MAX_QUANTITY) {
    throw new RowError(row, 'invalidQuantity', text);
  }
  return quantity;
}
