import * as fc from 'fast-check';
import { buildRefund, buildSale, buildStoredData } from '../../../test/builders';
import { TEST_TODAY } from '../../../test/fakes/services';
import { sumBy } from '../../domain/money';
import { computeProfit } from '../../domain/totals';
import {
  selectComparison,
  selectProfitBreakdown,
  selectProfitTrend,
  selectYearOverYear,
} from './insights';
import { selectMonthTotals, selectYearTotals } from './totals';

const CURRENT_MONTH = { unit: 'month', endDate: TEST_TODAY };
const CURRENT_YEAR = { unit: 'year', endDate: TEST_TODAY };

function buildState(data) {
  return { ...buildStoredData(data), session: { today: TEST_TODAY } };
}

function buildStateWithSalesOn(...dates) {
  return buildState({ sales: dates.map(date => buildSale({ date })) });
}

function listProfits(groups) {
  return groups.map(({ key, profit }) => [key, profit]);
}

describe('comparisons', () => {
  test('compares an incomplete month with the same days of the previous one', () => {
    const state = buildStateWithSalesOn('2026-09-14', '2026-09-15');

    expect(selectComparison(state, CURRENT_MONTH).previous.saleCount).toBe(1);
  });

  test('compares an incomplete year with the same days of the previous one', () => {
    const state = buildStateWithSalesOn('2025-01-20', '2025-10-14', '2025-10-15', '2025-12-01');

    expect(selectComparison(state, CURRENT_YEAR).previous.saleCount).toBe(2);
  });

  test('does not compare with a year whose records start in August', () => {
    const state = buildStateWithSalesOn('2025-08-01', TEST_TODAY);

    expect(selectComparison(state, CURRENT_YEAR).previous).toBeNull();
  });

  test('compares the current month with the same days one year earlier', () => {
    const state = buildStateWithSalesOn('2025-09-30', '2025-10-14', '2025-10-15');

    expect(selectYearOverYear(state, '2026-10').previous.saleCount).toBe(1);
  });
});

describe('selectProfitTrend', () => {
  const state = buildStateWithSalesOn('2026-09-20', '2026-10-02', '2026-10-04');

  test('accumulates profit day by day', () => {
    const profits = selectProfitTrend(state, CURRENT_MONTH).map(({ profit }) => profit);

    expect(profits.slice(0, 4)).toEqual([0, 100_00, 100_00, 200_00]);
  });

  test('continues only the previous month after today', () => {
    expect(selectProfitTrend(state, CURRENT_MONTH).at(-1)).toEqual({
      date: '2026-10-31',
      profit: null,
      previousDate: '2026-09-30',
      previousProfit: 100_00,
    });
  });
});

describe('selectProfitBreakdown', () => {
  test('ranks products by profit, merging spellings that differ in case or accents', () => {
    const sales = [
      buildSale({ description: 'Caneca', grossValue: 150_00 }),
      buildSale({ description: 'Luminária' }),
      buildSale({ description: 'LUMINARIA' }),
    ];

    const { products } = selectProfitBreakdown(buildState({ sales }), CURRENT_MONTH);

    expect(listProfits(products)).toEqual([
      ['Luminária', 200_00],
      ['Caneca', 150_00],
    ]);
  });

  test('counts a refund under the product and channel of a sale from an earlier month', () => {
    const sale = buildSale({ date: '2026-08-30', description: 'Caneca', channelId: 'shopee' });
    const refund = buildRefund({ saleId: sale.id, amount: 50_00, recoveredFees: 5_00 });
    const state = buildState({ sales: [sale], refunds: [refund] });

    const { products, channels } = selectProfitBreakdown(state, CURRENT_MONTH);

    expect(listProfits(products)).toEqual([['Caneca', -45_00]]);
    expect(listProfits(channels)).toEqual([['shopee', -45_00]]);
  });

  test('keeps a sale of unknown cost and its refund out of the rankings and the margin', () => {
    const sale = buildSale({ unitCost: null });
    const state = buildState({ sales: [sale], refunds: [buildRefund({ saleId: sale.id })] });

    expect(selectProfitBreakdown(state, CURRENT_MONTH)).toMatchObject({
      channels: [],
      products: [],
      missingCost: { profit: 50_00 },
      knownCostTotals: { grossValue: 0, refunds: 0 },
    });
  });

  test('keeps its result while no record changes', () => {
    const state = buildStateWithSalesOn(TEST_TODAY);

    expect(selectProfitBreakdown({ ...state }, { ...CURRENT_MONTH })).toBe(
      selectProfitBreakdown(state, CURRENT_MONTH),
    );
  });

  const date = fc.constantFrom('2025-12-31', '2026-09-30', '2026-10-01', TEST_TODAY);
  const cents = fc.integer({ min: 1, max: 500_00 });
  const saleFields = fc.record({
    date,
    description: fc.constantFrom('', 'Caneca', 'caneca', 'Fone'),
    channelId: fc.constantFrom(undefined, 'pix', 'shopee'),
    grossValue: cents,
    unitCost: fc.option(cents),
    feeValue: cents,
  });
  const refundFields = fc.record({
    date,
    saleId: fc.option(fc.nat(9).map(String), { nil: undefined }),
    amount: cents,
    recoveredCost: cents,
    recoveredFees: cents,
  });
  const anyState = fc.tuple(fc.array(saleFields), fc.array(refundFields)).map(([sales, refunds]) =>
    buildState({
      sales: sales.map((fields, index) => buildSale({ ...fields, id: String(index) })),
      refunds: refunds.map(fields => buildRefund(fields)),
    }),
  );

  test.each([
    ['month', CURRENT_MONTH, state => selectMonthTotals(state, '2026-10')],
    ['year', CURRENT_YEAR, state => selectYearTotals(state, 2026)],
  ])("adds up to the dashboard's profit of the %s", async (_, period, selectTotals) => {
    await fc.assert(
      fc.property(anyState, fc.constantFrom('channels', 'products'), (state, grouping) => {
        const breakdown = selectProfitBreakdown(state, period);
        const groups = [...breakdown[grouping], breakdown.missingCost, breakdown.unlinkedRefunds];

        expect(sumBy(groups, group => group.profit)).toBe(computeProfit(selectTotals(state)));
      }),
      { seed: 1 },
    );
  });
});
