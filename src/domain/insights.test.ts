import { buildRefund, buildSale } from '../../test/builders';
import { computeChangePercent, computeMargin, computeMetric } from './insights';
import { computeTotals } from './totals';

function sumSales(...sales) {
  return computeTotals({ sales: sales.map(sale => buildSale(sale)) });
}

test('averages the gross values of the sales', () => {
  const totals = sumSales({ grossValue: 10_00 }, { grossValue: 25_01 });

  expect(computeMetric('averageSale', totals)).toBe(17_51);
});

test('gives an average sale of zero without sales', () => {
  expect(computeMetric('averageSale', sumSales())).toBe(0);
});

test('takes the margin on revenue after refunds', () => {
  const totals = computeTotals({
    sales: [buildSale({ grossValue: 100_00, unitCost: 40_00 })],
    refunds: [buildRefund({ amount: 20_00 })],
  });

  expect(computeMargin(totals)).toBe(50);
});

test.each([
  [125_00, 25],
  [40_00, -60],
])('gives revenue of %i cents after 100,00 as a change of %i percent', (grossValue, expected) => {
  const comparison = { current: sumSales({ grossValue }), previous: sumSales({}) };

  expect(computeChangePercent('revenue', comparison)).toBe(expected);
});

test.each([
  ['the previous period made a loss', {}, { unitCost: 150_00 }],
  ['the previous period broke even', {}, { unitCost: 100_00 }],
  ['a current cost is unknown', { unitCost: null }, {}],
  ['a previous cost is unknown', {}, { unitCost: null }],
])('gives no change of profit when %s', (_, currentSale, previousSale) => {
  const comparison = { current: sumSales(currentSale), previous: sumSales(previousSale) };

  expect(computeChangePercent('profit', comparison)).toBeNull();
});
