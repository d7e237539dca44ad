import {
  applyBasisPoints,
  FULL_BASIS_POINTS,
  parseBasisPoints,
  sumBy,
  type Cents,
} from '../../../domain/money';
import { parseAmountText } from '../cells/amountText';
import { readText } from '../cells/cellText';
import { createAmountReader } from '../cells/columnReaders';
import { RowError } from '../importError';
import { resolveColumnQuestion } from '../questions';
import { getHeader, type Table } from '../table';
import type { ColumnMapping, Row } from '../types';
import { CHARGE_HEADER_PATTERN } from './tableHeaders';

type FeeReader = (row: Row, gross: Cents) => Cents;

/** Reads a charge as a positive amount, whichever sign most of its column uses. Sobra's own export is signed. */
export function createChargeReader(
  table: Table,
  columnIndex: number | undefined,
): (row: Row) => Cents {
  const readAmount = createAmountReader(table, columnIndex);
  const nonZeroTexts = table.rows
    .map(row => readText(row, columnIndex))
    .filter(text => /[1-9]/.test(text));
  const negativeCount = nonZeroTexts.filter(text => /[-−–(]/.test(text)).length;
  const isNegated = table.source !== 'sobra' && negativeCount > nonZeroTexts.length / 2;
  return row => {
    const amount = readAmount(row) ?? 0;
    return isNegated ? 0 - amount : amount;
  };
}

/** A fee is a percentage when its cell or its header has `%`. */
function createFeeReader(table: Table, columnIndex: number | undefined): FeeReader {
  const readCharge = createChargeReader(table, columnIndex);
  const isPercentColumn = getHeader(table, columnIndex).includes('%');
  return (row, gross) => {
    const text = readText(row, columnIndex);
    if (text === '' || !(isPercentColumn || text.endsWith('%'))) {
      return readCharge(row);
    }
    const basisPoints = parseBasisPoints(text.replace(/^-/, ''));
    if (basisPoints === null || basisPoints > FULL_BASIS_POINTS) {
      throw new RowError(row, 'invalidAmount', text);
    }
    return applyBasisPoints(gross, basisPoints);
  };
}

/** `Taxa (%)` beside `Taxa (R$)` is the same charge. */
function getChargeName(header: string): string {
  return header.replace('%', '').trim();
}

/** Lists the unmapped charge columns that the owner says are deducted. */
function listExtraChargeColumns(table: Table, mapping: ColumnMapping): number[] {
  const mappedNames = Object.values(mapping).map(index => getChargeName(getHeader(table, index)));
  return [...table.headers.keys()].filter(columnIndex => {
    const header = getHeader(table, columnIndex);
    if (!CHARGE_HEADER_PATTERN.test(header) || mappedNames.includes(getChargeName(header))) {
      return false;
    }
    const exampleRow = table.rows.find(
      row => parseAmountText(readText(row, columnIndex).replace('%', ''))?.decimal,
    );
    return (
      exampleRow &&
      resolveColumnQuestion(table, exampleRow, columnIndex, 'extraCharge', ['deduct', 'ignore']) ===
        'deduct'
    );
  });
}

/** Sums the fee column and, in the owner's spreadsheet, further charges such as a tax. */
export function createTotalFeeReader(table: Table, mapping: ColumnMapping): FeeReader {
  const extraColumns = table.source === 'spreadsheet' ? listExtraChargeColumns(table, mapping) : [];
  const feeReaders = [mapping.fee, ...extraColumns].map(index => createFeeReader(table, index));
  return (row, gross) => sumBy(feeReaders, readFee => readFee(row, gross));
}
