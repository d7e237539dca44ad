import * as fc from 'fast-check';
import { buildSale } from '../../../test/builders';
import { TEST_TODAY } from '../../../test/fakes/services';
import { createTestStore } from '../../../test/store';
import { listRecords } from '../../domain/collection';
import { shiftDate } from '../../domain/dates';
import { listAddedLines, planImport } from '../../domain/import/planImport';
import {
  createCostResolver,
  listProducts,
  NO_COST_ANSWERS,
} from '../../domain/import/productCosts';
import { ACTIVITIES } from '../../domain/records';
import { computeFee } from '../../domain/sale';
import { computeTotals } from '../../domain/totals';
import { commitImport } from '../../state/thunks/salesImport';
import { parseSalesFile } from '../import/parseSalesFile';
import { encodeUtf8 } from '../utf8';
import { generateRecordsCsv } from './recordsCsv';

const CHANNEL_NAMES = new Map([
  ['shopee', 'Shopee'],
  ['instagram', '@minhaloja'],
]);

const anySale = fc
  .record({
    date: fc.nat(400).map(dayCount => shiftDate('2025-01-01', dayCount)),
    externalId: fc.constantFrom(undefined, '2000001234567891', '260713ABCD1234'),
    description: fc.constantFrom(
      '',
      'Capa 6,1"; azul',
      '=1+1',
      '-10% off',
      'Total',
      'Pão 🍞',
      '123',
    ),
    quantity: fc.integer({ min: 1, max: 1_500 }),
    grossValue: fc.integer({ min: 1, max: 5_000_00 }),
    unitCost: fc.option(fc.nat(2_000_00)),
    fee: fc.oneof(
      fc.record({ feeType: fc.constant('percent'), feeValue: fc.nat(10_000) }),
      fc.record({
        feeType: fc.constant('amount'),
        feeValue: fc.integer({ min: -9_00, max: 90_00 }),
      }),
    ),
    shipping: fc.integer({ min: -9_00, max: 90_00 }),
    packaging: fc.nat(9_00),
    channelId: fc.constantFrom(undefined, ...CHANNEL_NAMES.keys()),
    activity: fc.constantFrom(...ACTIVITIES),
    hasInvoice: fc.boolean(),
    payerType: fc.constantFrom(undefined, 'company'),
  })
  .map(({ fee, ...fields }) => buildSale({ ...fields, ...fee }));

function exportAndParse(sales) {
  const chunks = generateRecordsCsv('sales', sales, { channelNames: CHANNEL_NAMES });
  return parseSalesFile(encodeUtf8([...chunks].join('')));
}

async function importIntoEmptyStore(salesFile) {
  const { store } = await createTestStore();
  const plan = planImport(salesFile, store.getState(), TEST_TODAY);
  const products = listProducts(
    listAddedLines(plan).map(line => line.values),
    [],
  );
  await store.dispatch(
    commitImport({
      plan,
      fileName: 'sobra-vendas-tudo.csv',
      defaults: { activity: 'resale', hasInvoice: false },
      resolveCost: createCostResolver(products, NO_COST_ANSWERS),
      replacedMonths: [],
    }),
  );
  return listRecords(store.getState().sales);
}

function toExpectedOrder(sale) {
  return {
    outcome: 'sale',
    date: sale.date,
    externalId: sale.externalId,
    grossCents: sale.grossValue,
    feeCents: computeFee(sale),
    shippingCents: sale.shipping,
    packagingCents: sale.packaging,
    items: [
      { description: sale.description, quantity: sale.quantity, unitCostCents: sale.unitCost },
    ],
    channelName: CHANNEL_NAMES.get(sale.channelId),
    activity: sale.activity,
    hasInvoice: sale.hasInvoice,
    payerType: sale.payerType,
  };
}

test('imports exported sales with the same values', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anySale, { minLength: 1 }), async sales => {
      const { orders } = await exportAndParse(sales);

      const oldestFirst = sales.toSorted((first, second) => first.date.localeCompare(second.date));
      expect(orders).toMatchObject(oldestFirst.map(toExpectedOrder));
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('stores exported sales with the same totals', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anySale, { minLength: 1 }), async sales => {
      const importedSales = await importIntoEmptyStore(await exportAndParse(sales));

      expect(computeTotals({ sales: importedSales })).toEqual(computeTotals({ sales }));
    }),
    { seed: 1, numRuns: 50 },
  );
});
