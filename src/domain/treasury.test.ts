import * as fc from 'fast-check';
import {
  buildExpense,
  buildRefund,
  buildSale,
  buildStoredData,
  buildWithdrawal,
} from '../../test/builders';
import { selectYearTotals } from '../state/selectors/totals';
import { shiftDate } from './dates';
import { sumAmounts, sumBy } from './money';
import { buildRefundExpense } from './refund';
import { computeProfit, computeTotals } from './totals';
import { computeTreasury, isCoveredByEarlierMonths } from './treasury';

const sale = buildSale({
  grossValue: 200_00,
  quantity: 2,
  unitCost: 50_00,
  feeType: 'percent',
  feeValue: 1000,
  shipping: 15_00,
  packaging: 5_00,
});

test('counts a refund once, although it also has an expense', () => {
  const refund = buildRefund({ amount: 25_00 });

  const totals = computeTotals({
    sales: [sale],
    refunds: [refund],
    expenses: [buildRefundExpense(refund)],
  });

  expect(computeTreasury(totals)).toMatchObject({
    expenseReserve: 40_00,
    withdrawableAmount: 35_00,
  });
});

test('leaves no profit or loss after a cancellation that recovers everything', () => {
  const refund = buildRefund({ amount: 200_00, recoveredCost: 100_00, recoveredFees: 40_00 });

  expect(computeProfit(computeTotals({ sales: [sale], refunds: [refund] }))).toBe(0);
});

test('reports a shortfall instead of a negative withdrawable amount', () => {
  const totals = computeTotals({
    sales: [sale],
    withdrawals: [buildWithdrawal({ amount: 75_00 })],
  });

  expect(computeTreasury(totals)).toMatchObject({ withdrawableAmount: 0, shortfall: 15_00 });
});

test('keeps the restock reserve signed when an earlier sale comes back', () => {
  expect(
    computeTreasury(computeTotals({ refunds: [buildRefund({ recoveredCost: 30_00 })] }))
      .restockReserve,
  ).toBe(-30_00);
});

describe('a sale without a cost', () => {
  const importedSale = buildSale({ unitCost: null, feeValue: 12_00 });

  test('holds its proceeds in the restock reserve', () => {
    expect(computeTreasury(computeTotals({ sales: [importedSale] }))).toMatchObject({
      restockReserve: 88_00,
      withdrawableAmount: 0,
    });
  });

  test('holds nothing once it is refunded in full', () => {
    const refund = buildRefund({ saleId: importedSale.id, amount: 100_00, recoveredFees: 12_00 });

    expect(
      computeTreasury(computeTotals({ sales: [importedSale], refunds: [refund] })),
    ).toMatchObject({ restockReserve: 0, shortfall: 0 });
  });
});

describe('for any records', () => {
  const amount = fc.integer({ min: 1, max: 500_000 });
  const date = fc.nat(364).map(dayCount => shiftDate('2026-01-01', dayCount));
  const records = fc.record({
    sales: fc.array(
      fc
        .record({
          date,
          grossValue: amount,
          quantity: fc.integer({ min: 1, max: 9 }),
          unitCost: fc.option(amount),
          feeType: fc.constantFrom('amount', 'percent'),
          feeValue: fc.nat(10_000),
          shipping: amount,
          packaging: amount,
        })
        .map(buildSale),
    ),
    refunds: fc.array(
      fc.record({ date, amount, recoveredCost: amount, recoveredFees: amount }).map(buildRefund),
    ),
    expenses: fc.array(fc.record({ date, amount }).map(buildExpense)),
    withdrawals: fc.array(fc.record({ date, amount }).map(buildWithdrawal)),
  });

  test('reserves, withdrawals and the free amount less the shortfall equal gross less refunds', async () => {
    await fc.assert(
      fc.property(records, lists => {
        const { restockReserve, expenseReserve, withdrawals, withdrawableAmount, shortfall } =
          computeTreasury(computeTotals(lists));

        expect(restockReserve + expenseReserve + withdrawals + withdrawableAmount - shortfall).toBe(
          sumBy(lists.sales, ({ grossValue }) => grossValue) - sumAmounts(lists.refunds),
        );
      }),
      { seed: 2 },
    );
  });

  test('the months sum to the year', async () => {
    await fc.assert(
      fc.property(records, lists => {
        expect(selectYearTotals(buildStoredData(lists), 2026)).toEqual(computeTotals(lists));
      }),
      { seed: 3 },
    );
  });

  test('profit without refunds is the sum of the stored net profits', async () => {
    await fc.assert(
      fc.property(records, ({ sales }) => {
        expect(computeProfit(computeTotals({ sales }))).toBe(
          sumBy(sales, ({ netProfit }) => netProfit),
        );
      }),
      { seed: 4 },
    );
  });
});

test.each([
  [0, 160_00, true],
  [0, 160_01, false],
  [90_00, 70_00, true],
  [90_00, 70_01, false],
])(
  'with 60,00 of profit, 100,00 left earlier and %i withdrawn, a further %i is covered: %s',
  (withdrawals, withdrawalAmount, expected) => {
    const month = computeTreasury({ ...computeTotals({ sales: [sale] }), withdrawals });
    const earlier = computeTreasury(computeTotals({ sales: [buildSale({ grossValue: 100_00 })] }));

    expect(isCoveredByEarlierMonths(month, earlier, withdrawalAmount)).toBe(expected);
  },
);
