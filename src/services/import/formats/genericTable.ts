import { isRefunded, type Order } from '../../../domain/import/order';
import { readOrderId, readText, readVerbatimText } from '../cells/cellText';
import { createDateReader, readQuantity } from '../cells/columnReaders';
import { RowError } from '../importError';
import type { OrderReader, RowGroup, Table } from '../table';
import type { ColumnMapping, Row, TableField } from '../types';
import { createMarkerFinder } from './rowMarkers';
import { createRowAmountsReader } from './tableAmounts';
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
  const dataRows = listDataRows(table, mapping);
  const findMarker = createMarkerFinder(table, dataRows);
  const readLabel = (row: Row, field: TableField): string => table.readLabel(row, mapping[field]);

  function classifyRow(row: Row, payout: number): Pick<Order, 'outcome' | 'reason' | 'status'> {
    const classification = classifyStatus(readLabel(row, 'status'));
    const marker = findMarker(row);
    // A note that only raises a doubt does not override a status that settles it.
    if (marker && (marker.outcome === 'skipped' || classification.outcome === 'sale')) {
      return marker;
    }
    const status = readText(row, mapping.status);
    const hasNoPayout = payout <= 0 && readText(row, mapping.net) !== '';
    return classification.outcome === 'sale' && hasNoPayout
      ? { outcome: 'needsReview', reason: 'noPayout', status }
      : { ...classification, status };
  }

  function readOrder([row]: RowGroup): Order {
    if (hasExtraCells(table, row)) {
      throw new RowError(row, 'extraCells');
    }
    const date = readDate(row);
    const quantity = readQuantity(row, mapping.quantity);
    const { gross, fee, shipping, packaging, totalCost } = readAmounts(row, quantity);
    // A sale stores a whole unit cost. The fee takes the cents that are left, so that the profit is exact.
    const costRemainder = (totalCost ?? 0) % quantity;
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
      status: classification.status,
      grossCents: gross,
      feeCents: fee + costRemainder,
      shippingCents: shipping,
      packagingCents: packaging,
      payoutCents: isPaid ? payout : 0,
      items: [
        {
          description: readVerbatimText(row, mapping.description),
          quantity,
          subtotalCents: gross,
          unitCostCents: totalCost && Math.floor(totalCost / quantity),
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
    rowGroups: dataRows.map(row => [row]),
  };
}
