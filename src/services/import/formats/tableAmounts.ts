import type { Cents } from '../../../domain/money';
import { createAmountReader } from '../cells/columnReaders';
import { RowError } from '../importError';
import { createLazyQuestion } from '../questions';
import { getHeader, type Table } from '../table';
import type { ColumnMapping, Row } from '../types';
import { createChargeReader, createTotalFeeReader } from './tableCharges';

interface RowAmounts {
  gross: Cents;
  fee: Cents;
  shipping: Cents;
  packaging: Cents;
  /** Null when it is unknown. */
  totalCost: Cents | null;
}

const UNIT_HEADER_PATTERN = /\b(uni[td]|un$)/;
/** `Valor` and `Valor de venda` are as often the price of one unit. */
const TOTAL_GROSS_HEADER_PATTERN =
  /total|final|brut|da venda|pedido|transacao|receita|faturamento|gross|amount|revenue/;

/** Reads a column's amount for all the units of a row. It asks whether the column is per unit, unless the header says. */
function createTotalReader(
  table: Table,
  columnIndex: number | undefined,
  totalHeaderPattern: RegExp,
): (row: Row, quantity: number) => Cents | null {
  const header = getHeader(table, columnIndex);
  const readAmount = createAmountReader(table, columnIndex);
  const resolveBasis = createLazyQuestion(table, columnIndex, 'amountBasis', ['total', 'unit']);
  const isPerUnit = (row: Row): boolean =>
    UNIT_HEADER_PATTERN.test(header) ||
    (!totalHeaderPattern.test(header) && resolveBasis(row) === 'unit');
  return (row, quantity) => {
    const amount = readAmount(row);
    return amount && quantity > 1 && isPerUnit(row) ? amount * quantity : amount;
  };
}

/** Returns the fee that the net column implies, which includes charges that have no column. */
function createImpliedFeeReader(
  table: Table,
  netColumnIndex: number | undefined,
): (row: Row, listedAmounts: RowAmounts) => Cents {
  const readNet = createAmountReader(table, netColumnIndex);
  const resolveMeaning = createLazyQuestion(table, netColumnIndex, 'netAmount', [
    'payout',
    'profit',
  ]);
  return (row, { gross, fee, shipping, packaging, totalCost }) => {
    const net = readNet(row);
    if (net === null) {
      return fee;
    }
    const payoutFee = gross - shipping - net;
    if (table.source !== 'spreadsheet') {
      return payoutFee;
    }
    // Owners call any of these stages net, from the payout to the profit.
    const otherDeductions = [
      0,
      shipping,
      shipping + packaging,
      shipping + packaging + (totalCost ?? 0),
    ];
    if (otherDeductions.includes(gross - fee - net)) {
      return fee;
    }
    if (resolveMeaning(row) === 'payout') {
      return payoutFee;
    }
    return totalCost === null ? fee : payoutFee - packaging - totalCost;
  };
}

export function createRowAmountsReader(
  table: Table,
  mapping: ColumnMapping,
): (row: Row, quantity: number) => RowAmounts {
  const readGross = createTotalReader(table, mapping.gross, TOTAL_GROSS_HEADER_PATTERN);
  const readCost = createTotalReader(table, mapping.cost, /total/);
  const readListedFee = createTotalFeeReader(table, mapping);
  const readImpliedFee = createImpliedFeeReader(table, mapping.net);
  const readShipping = createChargeReader(table, mapping.shipping);
  const readPackaging = createChargeReader(table, mapping.packaging);

  return (row, quantity) => {
    const gross = readGross(row, quantity);
    if (gross === null) {
      throw new RowError(row, 'missingAmount');
    }
    const cost = readCost(row, quantity);
    // A formula over an empty cell gives zero, which does not say that the product was free.
    const isCostUnknown = cost === null || (cost === 0 && table.source !== 'sobra');
    const listedAmounts: RowAmounts = {
      gross,
      fee: readListedFee(row, gross),
      shipping: readShipping(row),
      packaging: readPackaging(row),
      totalCost: isCostUnknown ? null : Math.abs(cost),
    };
    return { ...listedAmounts, fee: readImpliedFee(row, listedAmounts) };
  };
}
