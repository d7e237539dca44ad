import type { Classification, Order, OrderItem } from '../../../domain/import/order';
import type { Cents } from '../../../domain/money';
import { mapColumns, readOrderId, readText } from '../cells/cellText';
import { createAmountReader, createDateReader, readQuantity } from '../cells/columnReaders';
import { ImportError } from '../importError';
import type { OrderReader, RowGroup, Table } from '../table';
import type { ColumnMapping, Row } from '../types';
import { listDataRows, requireDateAndGross } from './tableLayout';

const HEADERS = {
  orderId: ['n de venda', 'no de venda', 'n o de venda', 'numero de venda', 'n da venda'],
  date: ['data da venda', 'data de venda'],
  status: ['status', 'estado'],
  quantity: ['unidades'],
  gross: ['receita por produtos'],
  fee: ['tarifa de venda e impostos', 'tarifa de venda'],
  shippingIncome: ['receita por envio'],
  shippingCharge: ['tarifas de envio', 'tarifa de envio', 'custo de envio'],
  refund: ['cancelamentos e reembolsos'],
  total: ['total'],
  title: ['titulo do anuncio'],
  unitPrice: ['preco unitario de venda do anuncio'],
  invoice: ['nf e em anexo'],
};

type Columns = ColumnMapping<keyof typeof HEADERS>;

const PACK_STATUS = /^pacote de (\d+) produtos/;
const EXCHANGE_STATUS = /^venda com solicitacao de alteracao/;
/** An exchange is followed by the replacement product and then by the original order. */
const EXCHANGE_ROW_COUNT = 2;

interface OrderAmounts {
  gross: Cents | null;
  total: Cents | null;
  refund: Cents;
  shippingIncome: Cents;
}

function countDetailRows(status: string): number {
  return EXCHANGE_STATUS.test(status)
    ? EXCHANGE_ROW_COUNT
    : Number(PACK_STATUS.exec(status)?.[1] ?? 0);
}

/** A row with amounts of its own is never a detail row: the owner may have sorted or filtered the sheet. */
function groupRows(table: Table, columns: Columns): RowGroup[] {
  const groups: RowGroup[] = [];
  let pendingRowCount = 0;
  for (const row of listDataRows(table, columns)) {
    if (
      pendingRowCount > 0 &&
      (readText(row, columns.gross) === '' || readText(row, columns.total) === '')
    ) {
      groups.at(-1)?.push(row);
      pendingRowCount -= 1;
    } else {
      groups.push([row]);
      pendingRowCount = countDetailRows(table.readLabel(row, columns.status));
    }
  }
  return groups;
}

/** There are over 100 statuses, so the amounts decide. `refund` is net of fees: only its sign is used. */
function classifyOrder(
  { gross, total, refund, shippingIncome }: OrderAmounts,
  statuses: readonly string[],
): Classification {
  if (gross === null || total === null) {
    const isCancelled = statuses.every(
      status => /cancel|devol|reembols/.test(status) && !/dinheiro/.test(status),
    );
    return isCancelled
      ? { outcome: 'skipped', reason: 'cancelledWithoutAmounts' }
      : { outcome: 'needsReview', reason: 'missingAmounts' };
  }
  if (refund >= 0) {
    return total > 0 ? { outcome: 'sale' } : { outcome: 'needsReview', reason: 'noPayout' };
  }
  if (total <= shippingIncome) {
    return { outcome: statuses.every(status => /cancel/.test(status)) ? 'cancelled' : 'returned' };
  }
  return { outcome: 'needsReview', reason: 'partialRefund' };
}

export function createMercadoLivreReader(table: Table): OrderReader {
  const columns = mapColumns(table.headers, HEADERS);
  requireDateAndGross(columns);
  if (columns.total === undefined || columns.status === undefined) {
    throw new ImportError('incompleteExport');
  }
  const readDate = createDateReader(table, columns.date);
  const readGross = createAmountReader(table, columns.gross);
  const readTotal = createAmountReader(table, columns.total);
  const readFee = createAmountReader(table, columns.fee);
  const readRefund = createAmountReader(table, columns.refund);
  const readShippingIncome = createAmountReader(table, columns.shippingIncome);
  const readShippingCharge = createAmountReader(table, columns.shippingCharge);
  const readUnitPrice = createAmountReader(table, columns.unitPrice);
  const readStatus = (row: Row): string => table.readLabel(row, columns.status);

  function readItem(row: Row): OrderItem {
    const quantity = readQuantity(row, columns.quantity);
    return {
      description: readText(row, columns.title),
      quantity,
      subtotalCents: quantity * (readUnitPrice(row) ?? 0),
      unitCostCents: null,
    };
  }

  function readOrder([row, ...detailRows]: RowGroup): Order {
    const originalRow = EXCHANGE_STATUS.test(readStatus(row)) ? detailRows[1] : undefined;
    const itemRows =
      detailRows.length > 0 ? detailRows.filter(detailRow => detailRow !== originalRow) : [row];
    const statuses = (originalRow ? [row] : itemRows).map(readStatus);
    const amounts: OrderAmounts = {
      gross: readGross(row),
      total: readTotal(row),
      refund: readRefund(row) ?? 0,
      shippingIncome: readShippingIncome(row) ?? 0,
    };
    const { outcome, reason }: Classification =
      detailRows.length < countDetailRows(readStatus(row))
        ? { outcome: 'needsReview', reason: 'missingItems' }
        : classifyOrder(amounts, statuses);
    const grossCents = amounts.gross ?? 0;
    const payoutCents = amounts.total ?? 0;
    // The export writes charges as negative numbers.
    const shippingCents = 0 - (readShippingCharge(row) ?? 0) - amounts.shippingIncome;

    return {
      outcome,
      reason,
      rowNumber: row.number,
      externalId: readOrderId(row, columns.orderId),
      previousExternalId: originalRow && readOrderId(originalRow, columns.orderId),
      date: readDate(row),
      status: readText(itemRows[0] ?? row, columns.status),
      grossCents,
      feeCents:
        outcome === 'sale' ? grossCents - shippingCents - payoutCents : 0 - (readFee(row) ?? 0),
      shippingCents,
      payoutCents,
      items: itemRows.map(readItem),
      hasInvoice:
        columns.invoice === undefined
          ? undefined
          : /^autorizad/.test(table.readLabel(row, columns.invoice)),
    };
  }

  return { readOrder, rowGroups: groupRows(table, columns) };
}
