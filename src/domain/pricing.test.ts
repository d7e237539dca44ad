import * as fc from 'fast-check';
import { DEFAULT_CHANNELS, getChannelFee } from './channel';
import { MAX_CENTS } from './money';
import { buildPriceList } from './pricing';
import { computeNetProfit } from './sale';

const COSTS = { unitCost: 50_00, packaging: 2_50, shipping: 7_50 };

function buildChannel(feeBasisPoints, fixedFee = 0) {
  const isFeeFree = feeBasisPoints + fixedFee === 0;
  return { id: 'channel', name: 'Canal', feeBasisPoints, fixedFee, isFeeFree };
}

function isMarginReached(costs, channel, price, marginBasisPoints) {
  const sale = { ...costs, ...getChannelFee(channel, price), quantity: 1, grossValue: price };
  return computeNetProfit(sale) * 10_000 >= price * marginBasisPoints;
}

function findPriceByLinearSearch(costs, channel, marginBasisPoints) {
  let price = 1;
  while (!isMarginReached(costs, channel, price, marginBasisPoints)) {
    price += 1;
  }
  return price;
}

test.each([
  { feeBasisPoints: 0, fixedFee: 0, price: 85_72, profit: 25_72 },
  { feeBasisPoints: 400, fixedFee: 0, price: 90_92, profit: 27_28 },
  { feeBasisPoints: 1000, fixedFee: 0, price: 100_00, profit: 30_00 },
  { feeBasisPoints: 2000, fixedFee: 4_00, price: 128_00, profit: 38_40 },
])(
  'prices costs of 60,00 at $price cents with a fee of $feeBasisPoints basis points + $fixedFee cents',
  ({ feeBasisPoints, fixedFee, price, profit }) => {
    const [{ sale }] = buildPriceList(COSTS, [buildChannel(feeBasisPoints, fixedFee)], 3000).quotes;

    expect([sale.grossValue, computeNetProfit(sale)]).toEqual([price, profit]);
  },
);

test('breaks even at 66,67 with costs of 60,00 and a fee of 10%', () => {
  expect(buildPriceList(COSTS, [buildChannel(1000)], 3000).quotes[0].breakEvenPrice).toBe(66_67);
});

test('finds the same prices as a search from one cent', async () => {
  const amount = fc.integer({ min: 0, max: 100 });
  const basisPoints = fc.integer({ min: 0, max: 4_900 });
  const unitCosts = fc.record({ unitCost: amount, packaging: amount, shipping: amount });

  await fc.assert(
    fc.property(unitCosts, basisPoints, amount, basisPoints, (costs, fee, fixedFee, margin) => {
      const channel = buildChannel(fee, fixedFee);

      const [{ sale, breakEvenPrice }] = buildPriceList(costs, [channel], margin).quotes;

      expect(sale.grossValue).toBe(findPriceByLinearSearch(costs, channel, margin));
      expect(breakEvenPrice).toBe(findPriceByLinearSearch(costs, channel, 0));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('finds a price when the fee and the margin add up to 99,99%', () => {
  const costs = { unitCost: 3, packaging: 0, shipping: 0 };
  const channel = buildChannel(1999);

  const [{ sale }] = buildPriceList(costs, [channel], 8000).quotes;

  expect(sale.grossValue).toBe(findPriceByLinearSearch(costs, channel, 8000));
});

test.each([8000, 9000])(
  'gives no price for a fee of 2000 and a margin of %i basis points',
  margin => {
    expect(buildPriceList(COSTS, [buildChannel(2000)], margin)).toMatchObject({
      quotes: [],
      unpriced: [{ reason: 'marginTooHigh' }],
    });
  },
);

test('gives no price above the largest amount', () => {
  const { unpriced } = buildPriceList({ ...COSTS, unitCost: MAX_CENTS }, [buildChannel(0)], 3000);

  expect(unpriced).toMatchObject([{ reason: 'priceTooHigh' }]);
});

test('prices only Pix before the owner enters any fee', () => {
  const { quotes, unpriced } = buildPriceList(COSTS, DEFAULT_CHANNELS, 3000);

  expect(quotes.map(({ channel }) => channel.name)).toEqual(['Pix']);
  expect(unpriced.map(({ reason }) => reason)).toEqual(['missingFee', 'missingFee', 'missingFee']);
});

test('lists the lowest price first', () => {
  const { quotes } = buildPriceList(COSTS, [buildChannel(1000), buildChannel(0)], 3000);

  expect(quotes.map(({ sale }) => sale.grossValue)).toEqual([85_72, 100_00]);
});
