import { buildRefund, buildSale } from '../../../test/builders';
import { buildProfitBreakdown } from '../../domain/profitBreakdown';
import { computeProfit } from '../../domain/totals';
import { createI18n } from '../../i18n/i18n';
import { buildRankings } from './rankings';

function listRows(kind, sales, refunds = []) {
  const breakdown = buildProfitBreakdown(sales, refunds, () => undefined);
  const rankings = buildRankings(breakdown, new Map([['pix', 'Pix']]), createI18n('en').t);
  return rankings[kind].map(({ title, totals }) => [title, computeProfit(totals)]);
}

test('sums the products after the fifth in one row', () => {
  const sales = [1, 2, 3, 4, 5, 6, 7].map(reais =>
    buildSale({ description: `Item ${reais}`, grossValue: reais * 100 }),
  );

  expect(listRows('bestProducts', sales).slice(4)).toEqual([
    ['Item 3', 3_00],
    ['2 more items', 3_00],
  ]);
});

test('lists the largest loss first', () => {
  const sales = [
    buildSale({ description: 'Capa', unitCost: 101_00 }),
    buildSale({ description: 'Fone', unitCost: 130_00 }),
    buildSale({ description: 'Caneca' }),
  ];

  expect(listRows('losingProducts', sales)).toEqual([
    ['Fone', -30_00],
    ['Capa', -1_00],
  ]);
});

test('lists what belongs to no channel after the channels', () => {
  const sales = [
    buildSale({ channelId: 'pix' }),
    buildSale({ grossValue: 20_00 }),
    buildSale({ channelId: 'pix', grossValue: 900_00, unitCost: null }),
  ];

  expect(listRows('channels', sales, [buildRefund()])).toEqual([
    ['Pix', 100_00],
    ['No channel', 20_00],
    ['Refunds without a sale', -50_00],
    ['Cost missing', 900_00],
  ]);
});
