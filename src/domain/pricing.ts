import { getChannelFee, hasKnownFee } from './channel';
import { FULL_BASIS_POINTS, MAX_CENTS, type Cents } from './money';
import type { Channel } from './records';
import { computeNetProfit, type SaleAmounts } from './sale';

/** The costs of selling one unit. */
export interface UnitCosts {
  unitCost: Cents;
  packaging: Cents;
  shipping: Cents;
}

export interface PriceQuote {
  channel: Channel;
  /** One unit sold at the lowest price that reaches the target margin. */
  sale: SaleAmounts;
  breakEvenPrice: Cents;
}

interface UnpricedChannel {
  channel: Channel;
  reason: 'missingFee' | 'marginTooHigh' | 'priceTooHigh';
}

export interface PriceList {
  /** In ascending order of price. */
  quotes: PriceQuote[];
  unpriced: UnpricedChannel[];
}

export function sumUnitCosts({ unitCost, packaging, shipping }: UnitCosts): Cents {
  return unitCost + packaging + shipping;
}

function buildUnitSale(costs: UnitCosts, channel: Channel, price: Cents): SaleAmounts {
  return { ...costs, ...getChannelFee(channel, price), quantity: 1, grossValue: price };
}

/** Returns the share of a price that the percent fee and the margin leave for the costs. */
function getCostBasisPoints(channel: Channel, marginBasisPoints: number): number {
  return FULL_BASIS_POINTS - channel.feeBasisPoints - marginBasisPoints;
}

/** Returns the lowest price whose net profit is at least `marginBasisPoints` of it, or null if none exists up to `MAX_CENTS`. */
function findLowestPrice(
  costs: UnitCosts,
  channel: Channel,
  marginBasisPoints: number,
): Cents | null {
  const costBasisPoints = getCostBasisPoints(channel, marginBasisPoints);
  const fixedCosts = sumUnitCosts(costs) + channel.fixedFee;
  // Rounding moves the fee by up to half a cent either way, so the formula gives only a lower bound.
  // The result is at most FULL_BASIS_POINTS / costBasisPoints cents above it.
  const lowerBound = Math.ceil(((fixedCosts - 0.5) * FULL_BASIS_POINTS) / costBasisPoints);
  for (let price = Math.max(lowerBound, 1); price <= MAX_CENTS; price += 1) {
    const profit = computeNetProfit(buildUnitSale(costs, channel, price));
    if (profit * FULL_BASIS_POINTS >= price * marginBasisPoints) {
      return price;
    }
  }
  return null;
}

function buildQuote(
  costs: UnitCosts,
  channel: Channel,
  marginBasisPoints: number,
): PriceQuote | UnpricedChannel {
  if (!hasKnownFee(channel)) {
    return { channel, reason: 'missingFee' };
  }
  if (getCostBasisPoints(channel, marginBasisPoints) <= 0) {
    return { channel, reason: 'marginTooHigh' };
  }
  const price = findLowestPrice(costs, channel, marginBasisPoints);
  const breakEvenPrice = findLowestPrice(costs, channel, 0);
  return price === null || breakEvenPrice === null
    ? { channel, reason: 'priceTooHigh' }
    : { channel, sale: buildUnitSale(costs, channel, price), breakEvenPrice };
}

export function buildPriceList(
  costs: UnitCosts,
  channels: readonly Channel[],
  marginBasisPoints: number,
): PriceList {
  const results = channels.map(channel => buildQuote(costs, channel, marginBasisPoints));
  return {
    quotes: results
      .filter(result => 'sale' in result)
      .sort((first, second) => first.sale.grossValue - second.sale.grossValue),
    unpriced: results.filter(result => 'reason' in result),
  };
}
