import { groupBy } from '../../../domain/collection';
import type { Classification, Order, OrderItem } from '../../../domain/import/order';
import { sumBy } from '../../../domain/money';
import { mapColumns, readOrderId, readText } from '../cells/cellText';
import { createAmountReader, createDateReader, readQuantity } from '../cells/columnReaders';
import { ImportError, RowError } from '../importError';
import type { OrderReader, RowGroup, Table } from '../table';
import type { Row } from '../types';
import { listDataRows, requireDateAndGross } from './tableLayout';

const HEADERS = {
  orderId: ['id do pedido'],
  date: ['data de criacao do pedido'],
  status: ['status do pedido'],
  refundStatus: ['status da devolucao reembolso'],
  title: ['nome do produto'],
  quantity: ['quantidade'],
  returnedQuantity: ['returned quantity', 'quantidade devolvida'],
  gross: ['subtotal do produto'],
};

/** What the payout leaves out. The "líquida" fee columns would overstate it. */
const CHARGE_HEADERS = {
  coupon: ['cupom do vendedor'],
  coinCashback: [
    'coin cashback voucher amount sponsored by seller',
    'seller absorbed coin cashback',
  ],
  transactionFee: ['taxa de transacao'],
  commission: ['taxa de comissao bruta', 'taxa de comissao'],
  serviceFee: ['taxa de servico bruta', 'taxa de servico'],
};

export function createShopeeReader(table: Table): OrderReader {
  const columns = mapColumns(table.headers, HEADERS);
  const chargeColumns = mapColumns(table.headers, CHARGE_HEADERS);
  requireDateAndGross(columns);
  if ([columns.status, columns.refundStatus, chargeColumns.commission].includes(undefined)) {
    throw new ImportError('incompleteExport');
  }
  const readDate = createDateReader(table, columns.date);
  const readSubtotal = createAmountReader(table, columns.gross);
  const chargeReaders = Object.values(chargeColumns).map(columnIndex =>
    createAmountReader(table, columnIndex),
  );

  function hasRefund(row: Row): boolean {
    return table.readLabel(row, columns.refundStatus).startsWith('solicitacao aprovada');
  }

  /** A refund without a return has a returned quantity of zero. */
  function hasFullRefund(row: Row): boolean {
    const returnedQuantity = parseInt(readText(row, columns.returnedQuantity), 10);
    const isPartial =
      returnedQuantity > 0 && returnedQuantity < readQuantity(row, columns.quantity);
    return hasRefund(row) && !isPartial;
  }

  function classifyOrder(rows: RowGroup): Classification {
    const status = table.readLabel(rows[0], columns.status);
    if (status.startsWith('cancelado')) {
      return { outcome: 'cancelled' };
    }
    if (status.startsWith('nao pago')) {
      return { outcome: 'skipped', reason: 'unpaid' };
    }
    if (rows.every(hasFullRefund)) {
      return { outcome: 'returned' };
    }
    return rows.some(hasRefund)
      ? { outcome: 'needsReview', reason: 'partialRefund' }
      : { outcome: 'sale' };
  }

  function readItem(row: Row): OrderItem {
    const subtotalCents = readSubtotal(row);
    if (subtotalCents === null) {
      throw new RowError(row, 'missingAmount');
    }
    return {
      description: readText(row, columns.title),
      quantity: readQuantity(row, columns.quantity),
      subtotalCents,
      unitCostCents: null,
    };
  }

  function readOrder(rows: RowGroup): Order {
    const [row] = rows;
    const externalId = readOrderId(row, columns.orderId);
    if (externalId === undefined) {
      throw new RowError(row, 'invalidOrderId');
    }
    const { outcome, reason } = classifyOrder(rows);
    const items = rows.map(readItem);
    const grossCents = sumBy(items, item => item.subtotalCents);
    // Order-level charges repeat on each item's row.
    const feeCents = sumBy(chargeReaders, readCharge => Math.abs(readCharge(row) ?? 0));
    return {
      outcome,
      reason,
      rowNumber: row.number,
      externalId,
      date: readDate(row),
      status: readText(row, outcome === 'returned' ? columns.refundStatus : columns.status),
      grossCents,
      feeCents,
      shippingCents: 0,
      payoutCents: outcome === 'sale' ? grossCents - feeCents : 0,
      items,
    };
  }

  const rowsByOrder = groupBy(
    listDataRows(table, columns),
    row => readOrderId(row, columns.orderId) ?? row.number,
  );
  return { readOrder, rowGroups: [...rowsByOrder.values()] as RowGroup[] };
}
