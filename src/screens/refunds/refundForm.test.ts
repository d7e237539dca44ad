import { buildRefund } from '../../../test/builders';
import { TEST_TODAY } from '../../../test/fakes/services';
import { buildSaleWithCosts } from '../../../test/refundFixtures';
import type { Refund } from '../../domain/records';
import { createInitialValues, updateDefaultedValues } from './refundDefaults';
import { createRefundSchema, type RefundFormValues } from './refundForm';

const sale = buildSaleWithCosts({ hasInvoice: true, payerType: 'company' });
const otherSale = buildSaleWithCosts({ date: '2026-10-02', grossValue: 300_00 });
const CLASSIFICATION = { activity: 'service', hasInvoice: false, isFromCompany: false } as const;
const LINK = { saleId: sale.id };
const CANCELLATION = { type: 'cancellation' } as const;
const EMPTY_RECOVERIES = { recoveredCost: null, recoveredFees: null };

type Edits = Partial<RefundFormValues>[];

function createContext(savedRefund?: Refund) {
  return {
    today: TEST_TODAY,
    savedRefund,
    findSale(saleId: string | null) {
      const match = [sale, otherSale].find(({ id }) => id === saleId);
      return match && { sale: match, otherRefunds: [] };
    },
  };
}

/** Returns the values of a form after the user made `edits` in order. */
function applyEdits(edits: Edits, savedRefund?: Refund) {
  const context = createContext(savedRefund);
  let values = createInitialValues(context, undefined, CLASSIFICATION);
  for (const edit of edits) {
    const editedValues = { ...values, ...edit };
    values = { ...editedValues, ...updateDefaultedValues(values, editedValues, context) };
  }
  return values;
}

function submitEdits(edits: Edits, savedRefund?: Refund) {
  return createRefundSchema(createContext(savedRefund)).safeParse(applyEdits(edits, savedRefund));
}

describe('defaults', () => {
  test('starts a linked return with the value of the sale, today and no recoveries', () => {
    expect(applyEdits([LINK])).toMatchObject({
      amount: 200_00,
      date: TEST_TODAY,
      ...EMPTY_RECOVERIES,
    });
  });

  test.each([
    ['sale', [LINK, CANCELLATION]],
    ['type', [CANCELLATION, LINK]],
  ])('fills a whole cancellation when the %s is chosen first', (_field, edits) => {
    expect(applyEdits(edits)).toMatchObject({
      date: sale.date,
      recoveredCost: 100_00,
      recoveredFees: 40_00,
    });
  });

  test('clears the default recoveries when a cancellation becomes partial', () => {
    expect(applyEdits([LINK, CANCELLATION, { amount: 50_00 }])).toMatchObject(EMPTY_RECOVERIES);
  });

  test('keeps a typed amount when a sale is linked', () => {
    expect(applyEdits([{ amount: 30_00 }, LINK]).amount).toBe(30_00);
  });

  test('leaves an erased amount empty', () => {
    expect(applyEdits([LINK, { amount: null }]).amount).toBeNull();
  });

  test('keeps a chosen date when the type changes', () => {
    expect(applyEdits([LINK, { date: '2026-10-01' }, CANCELLATION]).date).toBe('2026-10-01');
  });

  test('keeps a typed recovery when the type changes', () => {
    expect(applyEdits([LINK, { recoveredCost: 7_00 }, CANCELLATION]).recoveredCost).toBe(7_00);
  });

  test('carries no amounts from one sale to another', () => {
    const values = applyEdits([LINK, { recoveredCost: 7_00 }, { saleId: otherSale.id }]);

    expect(values).toMatchObject({ amount: 300_00, ...EMPTY_RECOVERIES });
  });

  test('keeps the date of a saved refund when its type changes', () => {
    const savedRefund = buildRefund({ ...LINK, ...CANCELLATION, date: sale.date });

    expect(applyEdits([{ type: 'return' }], savedRefund).date).toBe(sale.date);
  });
});

describe('validation', () => {
  test.each([
    ['amount', null, 'errors.amountRequired'],
    ['amount', 200_01, 'refunds.form.errors.aboveSale'],
    ['date', '2026-10-15', 'errors.futureDate'],
    ['date', '2026-09-27', 'refunds.form.errors.beforeSale'],
    ['recoveredCost', 100_01, 'refunds.form.errors.aboveRecoverable'],
    ['recoveredFees', 40_01, 'refunds.form.errors.aboveRecoverable'],
  ])('refuses %s %p with %s', (field, value, message) => {
    const { error } = submitEdits([LINK, { [field]: value }]);

    expect(error?.issues).toMatchObject([{ path: [field], message }]);
  });

  test('accepts every field at its limit', () => {
    expect(submitEdits([LINK, CANCELLATION]).success).toBe(true);
  });

  test('gives a linked refund the classification of its sale', () => {
    expect(submitEdits([LINK]).data).toMatchObject({
      activity: 'resale',
      hasInvoice: true,
      payerType: 'company',
    });
  });

  test('drops the sale and the recoveries of an unlinked refund', () => {
    const savedRefund = buildRefund({ ...LINK, recoveredCost: 10_00 });
    const { id, ...expectedInput } = buildRefund();

    expect(submitEdits([{ saleId: null }], savedRefund).data).toEqual(expectedInput);
  });

  test.each([-15_00, 55_00])('keeps imported fees of %d cents', recoveredFees => {
    const savedRefund = buildRefund({ ...LINK, amount: 200_00, recoveredFees });

    expect(submitEdits([CANCELLATION], savedRefund).data).toMatchObject({ recoveredFees });
  });
});
