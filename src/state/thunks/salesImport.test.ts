import * as fc from 'fast-check';
import { exportBackupBytes, verifyBackupBytes } from '../../../test/backup';
import { buildRefund } from '../../../test/builders';
import expectedResults from '../../../test/fixtures/import/expected.json';
import {
  buildExport,
  createImporter,
  DELIVERED,
  DELIVERED_WITH_HIGHER_CHARGES,
  PACK,
  RETURNED,
} from '../../../test/importer';
import { buildCsv, readImportFixture } from '../../../test/importFiles';
import { computeNetRevenue, computeProfit } from '../../domain/totals';
import { commitLedgerChanges } from './ledger';
import { deleteSale, editSale } from './sales';
import { fillMissingCosts, undoLastImport } from './salesImport';

describe.each(Object.entries(expectedResults))('%s', (fileName, expected) => {
  const bytes = readImportFixture(fileName);

  test('stores the expected revenue and payout', async () => {
    const { importFile, getTotals } = await createImporter();

    await importFile(bytes);

    expect(computeNetRevenue(getTotals())).toBe(expected.netRevenueCents);
    expect(computeProfit(getTotals()) + getTotals().cost).toBe(expected.payoutCents);
  });

  test('adds nothing the second time', async () => {
    const { importFile, store } = await createImporter();
    await importFile(bytes);
    const { sales, refunds } = store.getState();

    await importFile(bytes);

    expect(store.getState().sales).toBe(sales);
    expect(store.getState().refunds).toBe(refunds);
  });
});

describe('new orders', () => {
  test('stores an import in one write', async () => {
    const { importFile, services } = await createImporter();

    await importFile(readImportFixture('mercado-livre-sales.xlsx'));

    expect(services.keyValueStorage.writes).toHaveLength(1);
  });

  test('prorates the fee and shipping of a pack, with the remainder on the last item', async () => {
    const { importFile, listSales } = await createImporter();

    await importFile(PACK);

    expect(listSales()).toMatchObject([
      { grossValue: 10_00, feeValue: 33, shipping: 3_33 },
      { grossValue: 20_00, feeValue: 67, shipping: 6_67 },
    ]);
  });

  test('keeps a free item, whose cost counts, as a sale of one cent', async () => {
    const { importFile, listSales } = await createImporter();

    await importFile(
      buildExport(
        '1;2026-05-16;Pacote de 2 produtos;;30;;;;;30;;',
        '2;2026-05-16;;1;;;;;;;Capa;30',
        '3;2026-05-16;;1;;;;;;;Brinde;0',
      ),
    );

    expect(listSales()).toMatchObject([{ grossValue: 29_99 }, { grossValue: 1 }]);
  });

  test('stores nothing for a cancellation without payout', async () => {
    const { importFile, listSales } = await createImporter();

    await importFile(buildExport('20001;2026-05-16;Cancelada;1;100;-10;;-15;-75;0;Capa;100'));

    expect(listSales()).toEqual([]);
  });

  test.each([
    ['15/10/2026;1;10', 'futureDate'],
    ['14/10/2026;2;9999999', 'amountOutOfRange'],
  ])('lists the row "%s" as the problem %s', async (row, cause) => {
    const { planFile } = await createImporter();

    expect(await planFile(buildCsv(['Data;Qtd;Valor unitário', row]))).toMatchObject({
      orders: [],
      problems: [{ rowNumber: 2, cause }],
    });
  });
});

test('a restore accepts the data after any imports, edits and undoing', async () => {
  const files = [
    DELIVERED,
    DELIVERED_WITH_HIGHER_CHARGES,
    RETURNED,
    PACK,
    buildExport('20001;2026-05-20;Cancelada;1;100;-10;;-15;-75;0;Capa;100'),
    buildExport('20001;2026-05-16;Entregue;2;30;-3;20;-5;;42;Capa;15'),
    ...Object.keys(expectedResults).map(readImportFixture),
  ];
  const edits = [
    { date: '2026-09-01' },
    { grossValue: 5_000_00 },
    { unitCost: 30_00, quantity: 2 },
    { feeType: 'percent', feeValue: 50_00 },
  ];
  const dispatchForFirstSale =
    createThunk =>
    ({ store, listSales }) => {
      const [sale] = listSales();
      return sale && store.dispatch(createThunk(sale));
    };
  const anyOperation = fc.constantFrom(
    ...files.map(
      bytes =>
        ({ importFile }) =>
          importFile(bytes),
    ),
    ...edits.map(changes => dispatchForFirstSale(sale => editSale(sale, changes))),
    dispatchForFirstSale(deleteSale),
    dispatchForFirstSale(({ id }) =>
      commitLedgerChanges({ refunds: { added: [buildRefund({ saleId: id })] } }),
    ),
    ({ store }) => store.dispatch(fillMissingCosts(() => 20_00)),
    ({ store }) => store.dispatch(undoLastImport()),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(anyOperation, { minLength: 8, maxLength: 8 }), async operations => {
      const importer = await createImporter();
      for (const runOperation of operations) {
        await runOperation(importer);
      }

      const { data } = await verifyBackupBytes(
        importer.services,
        await exportBackupBytes(importer),
      );

      const { sales, refunds, lastImport } = importer.store.getState();
      expect([data.sales, data.refunds, data.lastImport]).toEqual([sales, refunds, lastImport]);
    }),
    { seed: 1, numRuns: 20 },
  );
});
