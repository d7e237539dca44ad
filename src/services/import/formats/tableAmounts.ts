import {
  applyBasisPoints,
  FULL_BASIS_POINTS,
  parseBasisPoints,
  type Cents,
} from '../../../domain/money';
import { readText } from '../cells/cellText';
import { createAmountReader } from '../cells/columnReaders';
import { RowError } from '../importError';
import { resolveColumnQuestion } from '../questions';
import type { Table } from '../table';
import type { Choice, ColumnMapping, Row } from '../types';

interface RowAmounts {
  gross: Cents;
  fee: Cents;
  shipping: Cents;
  packaging: Cents;
  unitCost: Cents | null;
}

function getHeader(table: Table, columnIndex: number | undefined): string {
  return table.headers[columnIndex ?? -1] ?? '';
}

/** Reads a charge as a positive amount, whichever sign most of its column uses. Sobra's own export is signed. */
function createChargeReader(table: Table, columnIndex: number | undefined): (row: Row) => Cents {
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
function createFeeReader(
  table: Table,
  columnIndex: number | undefined,
): (row: Row, gross: Cents) => Cents {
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

/** Returns a predicate for a column that is per unit. It asks on its first call, unless the header says. */
function createPerUnitPredicate(
  table: Table,
  columnIndex: number | undefined,
  totalHeader: RegExp,
): (row: Row) => boolean {
  const header = getHeader(table, columnIndex);
  if (/\buni[td]/.test(header)) {
    return () => true;
  }
  let basis: Choice<'amountBasis'> | undefined = totalHeader.test(header) ? 'total' : undefined;
  return row => {
    basis ??= resolveColumnQuestion(table, row, columnIndex, 'amountBasis', ['total', 'unit']);
    return basis === 'unit';
  };
}

export function createRowAmountsReader(
  table: Table,
  mapping: ColumnMapping,
): (row: Row, quantity: number) => RowAmounts {
  const readGross = createAmountReader(table, mapping.gross);
  const readCost = createAmountReader(table, mapping.cost);
  const readNet = createAmountReader(table, mapping.net);
  const readFee = createFeeReader(table, mapping.fee);
  const readShipping = createChargeReader(table, mapping.shipping);
  const readPackaging = createChargeReader(table, mapping.packaging);
  const isGrossPerUnit = createPerUnitPredicate(
    table,
    mapping.gross,
    /total|valor|brut|receita|faturamento|gross|amount|revenue/,
  );
  const isCostPerUnit = createPerUnitPredicate(table, mapping.cost, /total/);

  function readTotalCost(row: Row, quantity: number): Cents | null {
    const cost = readCost(row);
    return cost && Math.abs(cost) * (quantity > 1 && isCostPerUnit(row) ? quantity : 1);
  }

  return (row, quantity) => {
    const grossAmount = readGross(row);
    if (grossAmount === null) {
      throw new RowError(row, 'missingAmount');
    }
    const gross = grossAmount * (quantity > 1 && isGrossPerUnit(row) ? quantity : 1);
    const totalCost = readTotalCost(row, quantity);
    const listedFee = readFee(row, gross);
    const shipping = readShipping(row);
    const packaging = readPackaging(row);
    const net = readNet(row);
    // The net amount includes fees that have no column, but some owners give that name to their profit.
    const isPayout =
      net !== null && net !== gross - listedFee - shipping - packaging - (totalCost ?? 0);
    return {
      gross,
      fee: isPayout ? gross - shipping - net : listedFee,
      shipping,
      packaging,
      unitCost: totalCost && Math.round(totalCost / quantity),
    };
  };
}
