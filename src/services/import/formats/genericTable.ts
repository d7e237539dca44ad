import { isRefunded, type Classification, type Order } from '../../../domain/import/order';
import { readOrderId, readText, readVerbatimText } from '../cells/cellText';
import { createDateReader, readQuantity } from '../cells/columnReaders';
import { RowError } from '../importError';
import type { OrderReader, RowGroup, Table } from '../table';
import type { ColumnMapping, Row, TableField } from '../types';
import { createRowAmountsReader } from './tableAmounts';
import { MERCADO_LIVRE_ORDER_HEADER } from './tableHeaders';
import { classifyStatus, parseActivity, parseHasInvoice, parsePayerType } from './tableLabels';
import { listDataRows, resolveLayout } from './tableLayout';

/** In a CSV file, an unquoted delimiter inside a value shifts every later cell. */
function hasExtraCells({ sheetName, headers }: Table, row: Row): boolean {
  return (
    sheetName === undefined && headers.length > 0 && row.cells.slice(headers.length).some(Boolean)
  );
}

/** Reads a table with one sale a row: a card terminal's report, the owner's spreadsheet or Sobra's export. */
export function createGenericReader(
  table: Table,
  ownerMapping: ColumnMapping | undefined,
): OrderReader {
  const layout = resolveLayout(table, ownerMapping);
  const { mapping } = layout;
  const readDate = createDateReader(table, mapping.date);
  const readAmounts = createRowAmountsReader(table, mapping);
  const mercadoLivreColumn = table.headers.findIndex(header =>
    MERCADO_LIVRE_ORDER_HEADER.test(header),
  );
  const readLabel = (row: Row, field: TableField): string => table.readLabel(row, mapping[field]);

  function classifyRow(row: Row, payout: number): Classification {
    if (readText(row, mercadoLivreColumn) !== '') {
      return { outcome: 'skipped', reason: 'mercadoLivreOrder' };
    }
    const classification = classifyStatus(readLabel(row, 'status'));
    const hasNoPayout = payout <= 0 && readText(row, mapping.net) !== '';
    return classification.outcome === 'sale' && hasNoPayout
      ? { outcome: 'needsReview', reason: 'noPayout' }
      : classification;
  }

  function readOrder([row]: RowGroup): Order {
    if (hasExtraCells(table, row)) {
      throw new RowError(row, 'extraCells');
    }
    const date = readDate(row);
    const quantity = readQuantity(row, mapping.quantity);
    const { gross, fee, shipping, packaging, unitCost } = readAmounts(row, quantity);
    const payout = gross - fee - shipping;
    const classification = classifyRow(row, payout);
    const isPaid = classification.outcome !== 'skipped' && !isRefunded(classification);
    if (gross < 0 || (gross === 0 && isPaid)) {
      throw new RowError(row, 'amountOutOfRange');
    }
    return {
      outcome: classification.outcome,
      reason: classification.reason,
      rowNumber: row.number,
      externalId: readOrderId(row, mapping.orderId),
      date,
      status: readText(row, mapping.status),
      grossCents: gross,
      feeCents: fee,
      shippingCents: shipping,
      packagingCents: packaging,
      payoutCents: isPaid ? payout : 0,
      items: [
        {
          description: readVerbatimText(row, mapping.description),
          quantity,
          subtotalCents: gross,
          unitCostCents: unitCost,
        },
      ],
      hasInvoice:
        mapping.invoice === undefined ? undefined : parseHasInvoice(readLabel(row, 'invoice')),
      activity: parseActivity(readLabel(row, 'activity')),
      payerType: parsePayerType(readLabel(row, 'payer')),
      channelName: readText(row, mapping.channel) || undefined,
    };
  }

  return {
    layout,
    readOrder,
    rowGroups: listDataRows(table, mapping).map(row => [row]),
  };
}
