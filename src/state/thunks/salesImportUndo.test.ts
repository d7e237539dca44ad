import { buildRefund } from '../../../test/builders';
import {
  createImporter,
  DELIVERED,
  DELIVERED_WITH_HIGHER_CHARGES,
  RETURNED,
} from '../../../test/importer';
import { readImportFixture } from '../../../test/importFiles';
import { buildPriorRevenueByMonth } from '../../../test/priorRevenue';
import { openStore } from '../../../test/store';
import { commitLedgerChanges } from './ledger';
import { undoLastImport } from './salesImport';

test('removes the added sales with every refund and its expense, also after a restart', async () => {
  const { importFile, listSales, store, services } = await createImporter();
  await importFile(readImportFixture('mercado-livre-sales.xlsx'));
  await store.dispatch(
    commitLedgerChanges({ refunds: { added: [buildRefund({ saleId: listSales()[0].id })] } }),
  );
  const { store: restartedStore } = await openStore(services);

  await restartedStore.dispatch(undoLastImport());

  const { sales, refunds, expenses, lastImport } = restartedStore.getState();
  expect([sales.byMonth, refunds.byMonth, expenses.byMonth, lastImport]).toEqual([
    {},
    {},
    {},
    null,
  ]);
});

test.each([
  ['an update', DELIVERED_WITH_HIGHER_CHARGES],
  ['a return', RETURNED],
])('reverts %s of an earlier sale', async (_name, laterExport) => {
  const { importFile, listSales, listRefunds, store } = await createImporter();
  await importFile(DELIVERED);
  const expectedSales = listSales();
  await importFile(laterExport);

  await store.dispatch(undoLastImport());

  expect([listSales(), listRefunds()]).toEqual([expectedSales, []]);
});

test('restores the prior revenue that the import replaced', async () => {
  const priorRevenue = buildPriorRevenueByMonth({ '2026-05': 500_00 });
  const { importFile, store } = await createImporter({ priorRevenue });
  await importFile(DELIVERED, { replacedMonths: ['2026-05'] });
  expect(store.getState().priorRevenue).toEqual({});

  await store.dispatch(undoLastImport());

  expect(store.getState().priorRevenue).toEqual(priorRevenue);
});
