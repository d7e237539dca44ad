import { buildRefund } from '../../test/builders';
import { TEST_TODAY } from '../../test/fakes/services';
import { buildSaleWithCosts } from '../../test/refundFixtures';
import type { Refund, Sale } from './records';
import {
  buildRefundExpense,
  computeRefundLimits,
  computeRemainingProfit,
  getDefaultRecoveries,
  getDefaultRefundDate,
  NO_RECOVERIES,
  syncRefundsWithSale,
} from './refund';
import { computeNetCost, computeNetSellingExpenses, computeProfit, computeTotals } from './totals';

const sale = buildSaleWithCosts();
const FULL_AMOUNTS = { amount: 200_00, recoveredCost: 100_00, recoveredFees: 40_00 };

describe('totals', () => {
  test('counts a refund once although it has an expense', () => {
    const refund = buildRefund({ amount: 50_00 });

    const totals = computeTotals({ refunds: [refund], expenses: [buildRefundExpense(refund)] });

    expect(totals).toMatchObject({ refunds: 50_00, otherExpenses: 0 });
  });

  test('subtracts recoveries from the cost and the selling expenses', () => {
    const refund = buildRefund({ recoveredCost: 30_00, recoveredFees: 5_00 });

    const totals = computeTotals({ sales: [sale], refunds: [refund] });

    expect([computeNetCost(totals), computeNetSellingExpenses(totals)]).toEqual([70_00, 35_00]);
  });

  test.each([
    ['nothing recovered', { ...FULL_AMOUNTS, ...NO_RECOVERIES }, -140_00],
    ['the goods recovered', { ...FULL_AMOUNTS, recoveredFees: 0 }, -40_00],
    ['everything recovered', FULL_AMOUNTS, 0],
  ])('previews the profit that the totals give with %s', (_case, amounts, expectedProfit) => {
    const totals = computeTotals({ sales: [sale], refunds: [buildRefund(amounts)] });

    expect(computeRemainingProfit({ sale, otherRefunds: [] }, amounts)).toBe(expectedProfit);
    expect(computeProfit(totals)).toBe(expectedProfit);
  });
});

describe('defaults', () => {
  test.each([
    ['cancellation', 200_00, { recoveredCost: 100_00, recoveredFees: 40_00 }],
    ['cancellation', 199_99, NO_RECOVERIES],
    ['return', 200_00, NO_RECOVERIES],
  ] as const)('starts a %s of %d cents with %j', (type, amount, expectedRecoveries) => {
    expect(getDefaultRecoveries({ type, amount }, sale)).toEqual(expectedRecoveries);
  });

  test('dates a linked cancellation on the date of its sale', () => {
    expect(getDefaultRefundDate('cancellation', sale, TEST_TODAY)).toBe(sale.date);
  });

  test('dates a linked return today', () => {
    expect(getDefaultRefundDate('return', sale, TEST_TODAY)).toBe(TEST_TODAY);
  });
});

describe('computeRefundLimits', () => {
  test('subtracts the other refunds from the amounts of the sale', () => {
    const otherRefunds = [
      buildRefund({ amount: 80_00, recoveredCost: 50_00, recoveredFees: 8_00 }),
    ];

    expect(computeRefundLimits({ sale, otherRefunds })).toEqual({
      amount: 120_00,
      recoveredCost: 50_00,
      recoveredFees: 32_00,
    });
  });

  test.each([
    [-15_00, 40_00],
    [55_00, 0],
  ])('after another refund recovered %d cents of fees, allows %d', (recoveredFees, expected) => {
    const otherRefunds = [buildRefund({ recoveredFees })];

    expect(computeRefundLimits({ sale, otherRefunds }).recoveredFees).toBe(expected);
  });

  test.each([
    ['allows saved fees above those of the same sale', sale.id, 55_00],
    ['ignores the fees saved for another sale', 'other-sale', 40_00],
  ])('%s', (_case, saleId, expected) => {
    const savedRefund = buildRefund({ saleId, recoveredFees: 55_00 });

    const limits = computeRefundLimits({ sale, otherRefunds: [] }, savedRefund);

    expect(limits.recoveredFees).toBe(expected);
  });
});

describe('syncRefundsWithSale', () => {
  const wholeReturn = buildRefund(FULL_AMOUNTS);
  const cancellation = buildRefund({ ...FULL_AMOUNTS, type: 'cancellation', date: sale.date });

  function syncRefund(refund: Refund, changes: Partial<Sale>, previousSale = sale) {
    return syncRefundsWithSale([refund], previousSale, { ...previousSale, ...changes })[0];
  }

  test('copies the tax classification', () => {
    const classification = { activity: 'service', hasInvoice: true, payerType: 'company' } as const;

    expect(syncRefund(wholeReturn, classification)).toMatchObject(classification);
  });

  test('makes a full restock follow the new cost', () => {
    expect(syncRefund(wholeReturn, { unitCost: 70_00 }).recoveredCost).toBe(140_00);
  });

  test('does not restock units added to the sale after the return', () => {
    expect(syncRefund(wholeReturn, { quantity: 3, grossValue: 300_00 }).recoveredCost).toBe(100_00);
  });

  test.each([
    ['return', null, 60_00],
    ['return', 0, 0],
    ['cancellation', 0, 60_00],
  ] as const)(
    'after a whole %s at unitCost %p, recovers %d of a new cost',
    (type, unitCost, expected) => {
      const refund = { ...wholeReturn, type, recoveredCost: 0 };

      const syncedRefund = syncRefund(refund, { unitCost: 30_00 }, { ...sale, unitCost });

      expect(syncedRefund.recoveredCost).toBe(expected);
    },
  );

  test('keeps a cancelled sale at zero profit when its shipping rises', () => {
    expect(syncRefund(cancellation, { shipping: 25_00 }).recoveredFees).toBe(50_00);
  });

  test('leaves shipping added to a returned sale as a loss', () => {
    expect(syncRefund(wholeReturn, { shipping: 25_00 }).recoveredFees).toBe(40_00);
  });

  test('caps the sum of several recoveries at the lowered amounts', () => {
    const refund = buildRefund({ amount: 100_00, recoveredCost: 50_00, recoveredFees: 20_00 });
    const cheaperSale = { ...sale, unitCost: 30_00, shipping: 0 };

    expect(syncRefundsWithSale([refund, refund], sale, cheaperSale)).toMatchObject([
      { recoveredCost: 50_00, recoveredFees: 20_00 },
      { recoveredCost: 10_00, recoveredFees: 5_00 },
    ]);
  });

  test.each([-15_00, 55_00])(
    'keeps imported fees of %d through an unrelated edit',
    recoveredFees => {
      const refund = { ...wholeReturn, recoveredFees };

      expect(syncRefund(refund, { description: 'Capa' })).toEqual(refund);
    },
  );

  test('moves a cancellation with the date of its sale', () => {
    expect(syncRefund(cancellation, { date: '2026-08-31' }).date).toBe('2026-08-31');
  });

  test('keeps the date of a return that still follows its sale', () => {
    expect(syncRefund(wholeReturn, { date: '2026-08-31' }).date).toBe(wholeReturn.date);
  });

  test('moves a return that would predate its sale', () => {
    const refund = { ...wholeReturn, date: '2026-09-30' };

    expect(syncRefund(refund, { date: '2026-10-02' }).date).toBe('2026-10-02');
  });
});
