import { groupBy, listRecords } from '../collection';
import type { IsoDate } from '../dates';
import { sumAmounts } from '../money';
import type { Refund, Sale } from '../records';
import { importedValuesSchema } from '../recordSchemas';
import type { Ledger } from '../storedData';
import { matchSales } from './matchSales';
import { findFieldUpdates, type FieldUpdates } from './mergeImportedValues';
import {
  isRefunded,
  splitOrder,
  type ImportSource,
  type Order,
  type OrderLine,
  type RowProblem,
  type SalesFile,
} from './order';

export const ORDER_CATEGORIES = [
  'new',
  'changed',
  'present',
  'refunded',
  'skipped',
  'needsReview',
] as const;
export type OrderCategory = (typeof ORDER_CATEGORIES)[number];

interface StoredMatch {
  line: OrderLine;
  sale: Sale;
  refunds: readonly Refund[];
}

/** What the import does to a sale that is already stored. */
export interface SaleChange extends StoredMatch {
  updates: FieldUpdates;
  addsRefund: boolean;
}

export interface PlannedOrder {
  order: Order;
  category: OrderCategory;
  lines: readonly OrderLine[];
  /** The lines that become new sales. */
  addedLines: readonly OrderLine[];
  changes: readonly SaleChange[];
  /** The first stored sale of this order. */
  storedSale?: Sale;
}

export interface ImportPlan {
  source: ImportSource;
  orders: PlannedOrder[];
  /** In row order. */
  problems: RowProblem[];
}

function buildSaleChange({ line, sale, refunds }: StoredMatch, canUpdate: boolean): SaleChange {
  const { order, values } = line;
  const wasRefunded = sale.imported?.isRefunded ?? false;
  // The amounts of a refunded order are final: a file that still shows it as a sale is older.
  const updates =
    canUpdate && !wasRefunded
      ? findFieldUpdates(sale, refunds, {
          ...values,
          // An exchange keeps the original date, and what the file does not state stays as it is.
          date: order.previousExternalId ? sale.date : values.date,
          unitCost: values.unitCost ?? sale.unitCost,
          hasInvoice: order.hasInvoice ?? sale.hasInvoice,
        })
      : {};
  const addsRefund =
    isRefunded(order) &&
    !wasRefunded &&
    sumAmounts(refunds) < (updates.grossValue ?? sale.grossValue);
  return { line, sale, refunds, updates, addsRefund };
}

function isValidLine({ order, values }: OrderLine): boolean {
  return (order.packagingCents ?? 0) >= 0 && importedValuesSchema.safeParse(values).success;
}

function buildPlannedOrder(
  order: Order,
  lines: readonly OrderLine[],
  matches: readonly StoredMatch[],
): PlannedOrder {
  const storedSale = matches[0]?.sale;
  function createPlan(
    category: OrderCategory,
    addedLines: readonly OrderLine[] = [],
    changes: readonly SaleChange[] = [],
  ): PlannedOrder {
    return { order, category, lines, addedLines, changes, storedSale };
  }

  if (order.outcome === 'skipped') {
    // Without amounts no refund can be derived, so the owner records it on the stored sale.
    const lacksRefund =
      order.reason === 'cancelledWithoutAmounts' && matches[0]?.refunds.length === 0;
    return createPlan(lacksRefund ? 'needsReview' : 'skipped');
  }
  if (order.outcome === 'needsReview') {
    const isSettled = matches.some(
      ({ refunds }) => order.reason !== 'partialRefund' || refunds.length > 0,
    );
    return createPlan(isSettled ? 'present' : 'needsReview');
  }
  if (!storedSale) {
    return isRefunded(order)
      ? createPlan('refunded', order.payoutCents === 0 ? [] : lines)
      : createPlan('new', lines);
  }

  const isWholeOrderStored = matches.length === lines.length;
  // Some exports show a cancelled order with a gross of zero, which must not reach its sale.
  const canUpdate = isWholeOrderStored && order.grossCents > 0;
  const changes = matches
    .map(match => buildSaleChange(match, canUpdate))
    .filter(({ updates, addsRefund }) => addsRefund || Object.keys(updates).length > 0);
  // Once an order is stored under its id, a missing item is one that the owner deleted or merged.
  const isPartlyTyped =
    order.outcome === 'sale' && matches.every(({ sale }) => sale.externalId === undefined);
  const addedLines = isPartlyTyped
    ? lines.filter(line => !matches.some(match => match.line === line))
    : [];
  return createPlan(
    changes.length + addedLines.length > 0 ? 'changed' : 'present',
    addedLines,
    changes,
  );
}

/** Compares `file` with the stored sales, and says what importing it would do to each order. */
export function planImport(
  file: SalesFile,
  ledger: Pick<Ledger, 'sales' | 'refunds'>,
  today: IsoDate,
): ImportPlan {
  const linesByOrder = new Map(file.orders.map(order => [order, splitOrder(order)]));
  const salesByLine = matchSales(
    [...linesByOrder.values()].flat(),
    listRecords(ledger.sales),
    file.source,
  );
  const refundsBySaleId = groupBy(listRecords(ledger.refunds), refund => refund.saleId);

  const orders: PlannedOrder[] = [];
  const problems = [...file.problems];
  linesByOrder.forEach((lines, order) => {
    const matches = lines.flatMap(line => {
      const sale = salesByLine.get(line);
      return sale ? { line, sale, refunds: refundsBySaleId.get(sale.id) ?? [] } : [];
    });
    const plannedOrder = buildPlannedOrder(order, lines, matches);
    const storesValues =
      plannedOrder.addedLines.length > 0 ||
      plannedOrder.changes.some(({ updates }) => Object.keys(updates).length > 0);
    if (order.date > today) {
      problems.push({ rowNumber: order.rowNumber, cause: 'futureDate' });
    } else if (storesValues && !lines.every(isValidLine)) {
      problems.push({ rowNumber: order.rowNumber, cause: 'amountOutOfRange' });
    } else {
      orders.push(plannedOrder);
    }
  });
  problems.sort((first, second) => first.rowNumber - second.rowNumber);
  return { source: file.source, orders, problems };
}

export function listAddedLines(plan: ImportPlan): OrderLine[] {
  return plan.orders.flatMap(order => order.addedLines);
}

export function listSaleChanges(plan: ImportPlan): SaleChange[] {
  return plan.orders.flatMap(order => order.changes);
}
