import { sumAmounts, sumBy } from '../money';
import type { Activity, Channel, LastImport, Refund, Sale } from '../records';
import { syncRefundsWithSale } from '../refund';
import { computeCost, computeFee, createSale, updateSale, type SaleInput } from '../sale';
import type { LedgerChanges } from '../storedData';
import { normalizeText } from '../text';
import {
  getOrderDescription,
  isRefunded,
  SOURCE_CHANNEL_IDS,
  type ImportSource,
  type Order,
  type OrderLine,
} from './order';
import { listAddedLines, listSaleChanges, type ImportPlan, type SaleChange } from './planImport';
import type { CostResolver } from './productCosts';
import { buildEditChanges, type SaleEdit } from './saleEdits';

/** The owner's choices for the orders whose file does not state them. */
export type SaleDefaults = Pick<Sale, 'activity' | 'hasInvoice'>;

interface ImportContext {
  defaults: SaleDefaults;
  resolveCost: CostResolver;
  channels: readonly Channel[];
  timestamp: string;
  generateId(): string;
}

interface ImportRecords {
  changes: LedgerChanges;
  undoLog: Pick<LastImport, 'addedSaleIds' | 'addedRefundIds' | 'changedSales'>;
}

/** Prefers goods, because a service is saved without a cost. A marketplace sells only goods. */
export function getDefaultActivity(
  source: ImportSource,
  activities: readonly Activity[],
): Activity {
  const isMarketplace = source === 'mercadoLivre' || source === 'shopee';
  const goodsActivity = activities.find(activity => activity !== 'service');
  return goodsActivity ?? (isMarketplace ? 'resale' : 'service');
}

/** A service has no purchase cost to ask for, except in Sobra's own export, where an empty cost is an unknown one. */
export function isCostRequired(
  { order, values }: OrderLine,
  source: ImportSource,
  defaultActivity: Activity,
): boolean {
  const isService = (order.activity ?? defaultActivity) === 'service';
  return values.unitCost === null && (!isService || source === 'sobra');
}

/** Returns the sale form's initial values for an order that needs review. Its items become one sale. */
export function buildSaleDraft(
  order: Order,
  source: ImportSource,
  defaults: SaleDefaults,
): Partial<SaleInput> {
  const onlyItem = order.items.length === 1 ? order.items[0] : undefined;
  const activity = order.activity ?? defaults.activity;
  return {
    date: order.date,
    description: getOrderDescription(order),
    quantity: onlyItem?.quantity ?? 1,
    unitCost: onlyItem?.unitCostCents ?? (activity === 'service' ? 0 : null),
    grossValue: Math.max(order.grossCents, 0),
    feeType: 'amount',
    feeValue: order.feeCents,
    shipping: order.shippingCents,
    activity,
    hasInvoice: order.hasInvoice ?? defaults.hasInvoice,
    payerType: order.payerType,
    channelId: SOURCE_CHANNEL_IDS[source],
    externalId: order.externalId,
  };
}

function createSaleBuilder(
  source: ImportSource,
  context: ImportContext,
): (line: OrderLine) => Sale {
  const { defaults, resolveCost, channels, timestamp, generateId } = context;
  const channelIdsByName = new Map(channels.map(({ id, name }) => [normalizeText(name), id]));
  return line => {
    const { order, values } = line;
    const input: SaleInput = {
      ...values,
      unitCost: isCostRequired(line, source, defaults.activity)
        ? resolveCost(values)
        : (values.unitCost ?? 0),
      feeType: 'amount',
      packaging: order.packagingCents ?? 0,
      activity: order.activity ?? defaults.activity,
      hasInvoice: order.hasInvoice ?? defaults.hasInvoice,
      payerType: order.payerType,
      channelId:
        (order.channelName && channelIdsByName.get(normalizeText(order.channelName))) ??
        SOURCE_CHANNEL_IDS[source],
      externalId: order.externalId,
      imported: isRefunded(order) ? { ...values, isRefunded: true } : values,
    };
    return createSale(input, generateId(), timestamp);
  };
}

/** Refunds what `otherRefunds` leave of `sale`, so that the order's net effect on profit is its payout. */
function buildRefund(
  id: string,
  { order, payout }: OrderLine,
  sale: Sale,
  otherRefunds: readonly Refund[],
): Refund {
  return {
    id,
    date: sale.date,
    saleId: sale.id,
    amount: sale.grossValue - sumAmounts(otherRefunds),
    type: order.outcome === 'cancelled' ? 'cancellation' : 'return',
    reason: order.status,
    recoveredCost: Math.max(
      computeCost(sale) - sumBy(otherRefunds, refund => refund.recoveredCost),
      0,
    ),
    recoveredFees:
      payout +
      computeFee(sale) +
      sale.shipping -
      sumBy(otherRefunds, refund => refund.recoveredFees),
    activity: sale.activity,
    hasInvoice: sale.hasInvoice,
    payerType: sale.payerType,
  };
}

function buildEdit(
  { sale, refunds, updates, addsRefund }: SaleChange,
  timestamp: string,
): SaleEdit {
  const imported = sale.imported && {
    ...sale.imported,
    ...updates,
    isRefunded: addsRefund || undefined,
  };
  return {
    previousSale: sale,
    sale: imported ? updateSale(sale, { ...updates, imported }, timestamp) : sale,
    refunds,
  };
}

export function buildImportRecords(plan: ImportPlan, context: ImportContext): ImportRecords {
  const buildSale = createSaleBuilder(plan.source, context);
  const addedSales: Sale[] = [];
  const addedRefunds: Refund[] = [];
  const edits: SaleEdit[] = [];

  for (const line of listAddedLines(plan)) {
    const sale = buildSale(line);
    addedSales.push(sale);
    if (isRefunded(line.order)) {
      addedRefunds.push(buildRefund(context.generateId(), line, sale, []));
    }
  }
  for (const change of listSaleChanges(plan)) {
    const edit = buildEdit(change, context.timestamp);
    edits.push(edit);
    if (change.addsRefund) {
      const otherRefunds = syncRefundsWithSale(edit.refunds, edit.previousSale, edit.sale);
      addedRefunds.push(buildRefund(context.generateId(), change.line, edit.sale, otherRefunds));
    }
  }

  return {
    changes: buildEditChanges(edits, {
      sales: { added: addedSales },
      refunds: { added: addedRefunds },
    }),
    undoLog: {
      addedSaleIds: addedSales.map(sale => sale.id),
      addedRefundIds: addedRefunds.map(refund => refund.id),
      changedSales: edits.flatMap(({ previousSale: { id, imported } }) =>
        imported ? { id, imported } : [],
      ),
    },
  };
}
