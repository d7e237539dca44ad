import { groupBy } from '../collection';
import { getMonth } from '../dates';
import type { ImportedValues, Sale } from '../records';
import { createCachedNormalizer } from './memoizeByText';
import { SOURCE_CHANNEL_IDS, type ImportSource, type OrderLine } from './order';

/** What identifies a sale or an order line. */
interface Identity {
  /** Empty without an order id. */
  orderId: string;
  date: string;
  product: string;
  grossValue: number;
}

interface LineIdentity extends Identity {
  line: OrderLine;
  previousOrderId: string;
}

interface SaleIdentity {
  sale: Sale;
  /** As its file stated it. */
  original: Identity;
  /** With the owner's edits, as Sobra exports it. */
  current: Identity;
}

/** A line and a sale match when their keys are equal and truthy. */
interface MatchRule {
  getLineKey(line: LineIdentity): string | false;
  getSaleKey(sale: SaleIdentity): string | false;
}

/** A spreadsheet drops the leading zeros of an id. */
function normalizeOrderId(orderId = ''): string {
  return orderId.toLowerCase().replace(/^0+(?=.)/, '');
}

/** A shorter id may be a row number or a word, which another sale can share. */
function isSerialNumber(orderId: string): boolean {
  return /\d{4}/.test(orderId);
}

function getContentKey({ date, grossValue, product }: Identity): string {
  return `${date}|${grossValue}|${product}`;
}

function getExactKey(identity: Identity): string {
  return `${identity.orderId}|${getContentKey(identity)}`;
}

function createOriginalRule(getKey: (identity: Identity) => string | false): MatchRule {
  return { getLineKey: getKey, getSaleKey: ({ original }) => getKey(original) };
}

/** Lists the rules from the strictest. Hand-made order numbers restart, so an id is matched with its date. */
function listMatchRules(source: ImportSource): MatchRule[] {
  const channelId = SOURCE_CHANNEL_IDS[source];
  const originalRule = createOriginalRule(getExactKey);
  const currentRule: MatchRule = {
    getLineKey: getExactKey,
    getSaleKey: ({ current }) => getExactKey(current),
  };

  return [
    ...(source === 'sobra' ? [currentRule, originalRule] : [originalRule, currentRule]),
    // The amount changed, the product was renamed, or both.
    createOriginalRule(({ orderId, date, product }) => orderId && `${orderId}|${date}|${product}`),
    createOriginalRule(
      ({ orderId, date, grossValue }) => orderId && `${orderId}|${date}|${grossValue}`,
    ),
    createOriginalRule(({ orderId, date }) => isSerialNumber(orderId) && `${orderId}|${date}`),
    // The day was corrected.
    createOriginalRule(
      identity =>
        isSerialNumber(identity.orderId) &&
        getExactKey({ ...identity, date: getMonth(identity.date) }),
    ),
    // An exchange moved the order to a new id.
    { getLineKey: line => line.previousOrderId, getSaleKey: ({ original }) => original.orderId },
    // The order was saved through the sale form.
    {
      getLineKey: line => line.orderId,
      getSaleKey: ({ sale, current }) => !sale.imported && current.orderId,
    },
    // Only one of the two has an order id.
    {
      getLineKey: line => line.product && getContentKey(line),
      getSaleKey: ({ original }) => !original.orderId && getContentKey(original),
    },
    {
      getLineKey: line => !line.orderId && line.product && getContentKey(line),
      getSaleKey: ({ original }) => getContentKey(original),
    },
    // The owner typed the sale on the file's channel, in other words.
    {
      getLineKey: ({ date, grossValue }) =>
        channelId !== undefined && `${date}|${grossValue}|${channelId}`,
      getSaleKey: ({ sale }) =>
        !sale.imported && !sale.externalId && `${sale.date}|${sale.grossValue}|${sale.channelId}`,
    },
  ];
}

/** Pairs each line with the stored sale that it already became. A sale pairs once, so three equal rows need three sales. */
export function matchSales(
  lines: readonly OrderLine[],
  sales: readonly Sale[],
  source: ImportSource,
): Map<OrderLine, Sale> {
  const normalizeProduct = createCachedNormalizer();
  function createIdentity(externalId: string | undefined, values: ImportedValues): Identity {
    const { date, grossValue, description } = values;
    return {
      orderId: normalizeOrderId(externalId),
      date,
      grossValue,
      product: normalizeProduct(description),
    };
  }

  const months = new Set(lines.map(({ order }) => getMonth(order.date)));
  const externalIds = new Set(
    lines.map(({ order }) => order.previousExternalId ?? order.externalId),
  );
  const candidates = sales
    .filter(
      ({ date, imported, externalId }) =>
        months.has(getMonth(date)) ||
        (imported && months.has(getMonth(imported.date))) ||
        (externalId && externalIds.has(externalId)),
    )
    .map((sale): SaleIdentity => {
      const current = createIdentity(sale.externalId, sale);
      return {
        sale,
        current,
        original: sale.imported ? createIdentity(sale.externalId, sale.imported) : current,
      };
    });

  const salesByLine = new Map<OrderLine, Sale>();
  const unmatchedSales = new Set(candidates);

  function matchLines(selectedLines: readonly OrderLine[]): void {
    let unmatchedLines = selectedLines.map((line): LineIdentity => ({
      ...createIdentity(line.order.externalId, line.values),
      line,
      previousOrderId: normalizeOrderId(line.order.previousExternalId),
    }));
    for (const { getLineKey, getSaleKey } of listMatchRules(source)) {
      if (unmatchedLines.length === 0 || unmatchedSales.size === 0) {
        return;
      }
      // Reversed, so that `pop` takes the oldest.
      const salesByKey = groupBy([...unmatchedSales].reverse(), getSaleKey);
      for (const identity of unmatchedLines) {
        const key = getLineKey(identity);
        const match = key && salesByKey.get(key)?.pop();
        if (match) {
          salesByLine.set(identity.line, match.sale);
          unmatchedSales.delete(match);
        }
      }
      unmatchedLines = unmatchedLines.filter(({ line }) => !salesByLine.has(line));
    }
  }

  // Sales go first, so that a cancelled attempt does not take the sale of its equal retry.
  matchLines(lines.filter(({ order }) => order.outcome === 'sale'));
  matchLines(lines.filter(({ order }) => order.outcome !== 'sale'));
  return salesByLine;
}
