import { buildSale } from '../../../test/builders';
import { buildProduct } from '../../domain/repeatSale';
import { fillProduct, fillTotalAndFee, listCustomFeeFields } from './saleAutofill';
import { toSaleFormValues } from './saleForm';

const CHANNELS = [
  { id: 'shopee', name: 'Shopee', feeBasisPoints: 2000, fixedFee: 4_00 },
  { id: 'pix', name: 'Pix', feeBasisPoints: 0, fixedFee: 0, isFeeFree: true },
  { id: 'terminal', name: 'Maquininha', feeBasisPoints: 0, fixedFee: 0 },
];
const TERMINAL_FEE = { feeType: 'percent', feeValue: 350 };

function buildValues(overrides) {
  return toSaleFormValues({ date: '2026-10-14', activity: 'resale', ...overrides });
}

function buildTestProduct(overrides) {
  return buildProduct(buildSale({ grossValue: 100_00, ...overrides }), CHANNELS, 'CPF');
}

function buildSources(overrides = {}) {
  return { product: undefined, channels: CHANNELS, lastFees: new Map(), ...overrides };
}

describe('fillTotalAndFee', () => {
  test('multiplies the price and the fee amount of a product by the quantity', () => {
    const sources = buildSources({ product: buildTestProduct({ feeValue: 5_00 }) });

    expect(fillTotalAndFee(buildValues({ quantity: 3 }), sources)).toMatchObject({
      grossValue: 300_00,
      feeAmount: 15_00,
    });
  });

  test("prefers the channel's current fee to the product's", () => {
    const product = buildTestProduct({ channelId: 'shopee', feeValue: 1_00 });

    const values = fillTotalAndFee(buildValues({ channelId: 'shopee' }), buildSources({ product }));

    expect(values.feeAmount).toBe(24_00);
  });

  test("does not carry a product's fee to another channel", () => {
    const product = buildTestProduct({ channelId: 'terminal', ...TERMINAL_FEE });
    const pixValues = buildValues({ ...product, channelId: 'pix' });

    expect(fillTotalAndFee(pixValues, buildSources({ product })).feePercent).toBe('');
  });

  test('does not reuse the last fee amount of a channel, which depends on its sale', () => {
    const lastFees = new Map([['terminal', { feeType: 'amount', feeValue: 9_00 }]]);
    const values = buildValues({ channelId: 'terminal', grossValue: 50_00 });

    expect(fillTotalAndFee(values, buildSources({ lastFees })).feeAmount).toBeNull();
  });

  test('charges no fixed fee before there is a total', () => {
    const values = fillTotalAndFee(buildValues({ channelId: 'shopee' }), buildSources());

    expect(values.feeAmount).toBeNull();
  });
});

describe('fillProduct', () => {
  test("replaces the last sale's payer and invoice status with the product's", () => {
    const values = buildValues({ payerType: 'company', hasInvoice: true });

    expect(fillProduct(values, buildTestProduct({ hasInvoice: false }), new Set())).toMatchObject({
      isFromCompany: false,
      hasInvoice: false,
    });
  });

  test('keeps an edited fee with its type', () => {
    const product = buildTestProduct({ feeType: 'amount', feeValue: 5_00 });

    expect(fillProduct(buildValues(TERMINAL_FEE), product, new Set(['feePercent']))).toMatchObject({
      feeType: 'percent',
      feePercent: '3,5',
    });
  });

  test('completes the description that was typed to find it', () => {
    const values = buildValues({ description: 'fon' });

    expect(fillProduct(values, buildTestProduct({}), new Set(['description'])).description).toBe(
      'Fone sem fio',
    );
  });
});

test("treats a saved fee that differs from the channel's as edited", () => {
  const values = buildValues(buildSale({ channelId: 'shopee', feeValue: 7_00 }));

  expect(listCustomFeeFields(values, buildSources())).toEqual(['feeAmount']);
});
