import * as fc from 'fast-check';
import { exportBackupBytes, verifyBackupBytes } from '../../../test/backup';
import { buildRefund, buildSale, type DataOverrides } from '../../../test/builders';
import { TEST_TODAY } from '../../../test/fakes/services';
import expectedResults from '../../../test/fixtures/import/expected.json';
import {
  buildCsv,
  MERCADO_LIVRE_HEADER,
  readImportFixture,
  SOBRA_HEADER,
} from '../../../test/importFiles';
import { buildPriorRevenueByMonth } from '../../../test/priorRevenue';
import { createTestStore, openStore } from '../../../test/store';
import { listRecords } from '../../domain/collection';
import { listAddedLines, planImport } from '../../domain/import/planImport';
import {
  createCostResolver,
  listProducts,
  NO_COST_ANSWERS,
} from '../../domain/import/productCosts';
import { computeNetRevenue, computeProfit, computeTotals } from '../../domain/totals';
import { parseSalesFile } from '../../services/import/parseSalesFile';
import { commitLedgerChanges } from './ledger';
import { deleteSale, editSale } from './sales';
import { commitImport, fillMissingCosts, undoLastImport, type ImportRequest } from './salesImport';

const buildExport = (...rows: string[]) => buildCsv([MERCADO_LIVRE_HEADER, ...rows]);

const DELIVERED = buildExport('20001;2026-05-16;Entregue;1;100;-10;;-15;;75;Capa;100');
const DELIVERED_WITH_HIGHER_CHARGES = buildExport(
  '20001;2026-05-16;Entregue;1;100;-12;;-18;;70;Capa;100',
);
const RETURNED = buildExport('20001;2026-05-16;Devolvido;1;100;-10;;-15;-95;-20;Capa;100');
const NEXT_ORDER = buildExport('20002;2026-06-20;Entregue;1;100;-10;;-15;;75;CAPA;100');
const PACK = buildExport(
  '20003;2026-05-16;Pacote de 2 produtos;;30;-1;;-10;;19;;',
  '20004;2026-05-16;Entregue;1;;;;;;;Capa;10',
  '20005;2026-05-16;Entregue;2;;;;;;;Fone;10',
);

async function createImporter(data?: DataOverrides) {
  const { store, services } = await createTestStore(data);
  const listSales = () => listRecords(store.getState().sales);
  const listRefunds = () => listRecords(store.getState().refunds);
  const planFile = async (bytes: Uint8Array) =>
    planImport(await parseSalesFile(bytes), store.getState(), TEST_TODAY);

  async function importFile(bytes: Uint8Array, overrides: Partial<ImportRequest> = {}) {
    const plan = await planFile(bytes);
    const products = listProducts(
      listAddedLines(plan).map(line => line.values),
      listSales(),
    );
    await store.dispatch(
      commitImport({
        plan,
        fileName: 'vendas.csv',
        defaults: { activity: 'resale', hasInvoice: false },
        resolveCost: createCostResolver(products, NO_COST_ANSWERS),
        replacedMonths: [],
        ...overrides,
      }),
    );
  }

  return {
    store,
    services,
    listSales,
    listRefunds,
    planFile,
    importFile,
    getTotals: () => computeTotals({ sales: listSales(), refunds: listRefunds() }),
    listCategories: async (bytes: Uint8Array) =>
      (await planFile(bytes)).orders.map(order => order.category),
  };
}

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

describe('sales that are already stored', () => {
  const buildEqualRows = (count: number) =>
    buildCsv(['Data;Produto;Valor', ...Array(count).fill('16/05/2026;Capa;10')]);

  test('counts equal rows without ids one by one', async () => {
    const { importFile, listCategories } = await createImporter();
    await importFile(buildEqualRows(3));

    expect(await listCategories(buildEqualRows(4))).toEqual([
      'present',
      'present',
      'present',
      'new',
    ]);
  });

  test('recognizes a sale without an id after the owner edited it', async () => {
    const { importFile, listCategories, listSales, store } = await createImporter();
    await importFile(buildEqualRows(1));

    await store.dispatch(
      editSale(listSales()[0], { date: '2026-07-01', description: 'Outra', grossValue: 12_00 }),
    );

    expect(await listCategories(buildEqualRows(1))).toEqual(['present']);
  });

  test.each([
    ['an order number that restarts', '16/05/2026;1;Capa;10', '16/06/2026;1;Capa;10', 'new'],
    ['an equal sale with another id', '16/05/2026;1;Capa;10', '16/05/2026;2;Capa;10', 'new'],
    ['a row number reused on the same day', '16/05/2026;1;Capa;10', '16/05/2026;1;Fone;20', 'new'],
    [
      'an id that lost its leading zeros',
      '16/05/2026;0007;Capa;10',
      '16/05/2026;7;Capa;10',
      'present',
    ],
    ['a row that gained an id', '16/05/2026;;Capa;10', '16/05/2026;7;Capa;10', 'present'],
    ['a renamed product', '16/05/2026;7;Capa;10', '16/05/2026;7;Capa azul;10', 'present'],
    ['a corrected amount', '16/05/2026;7;Capa;10', '16/05/2026;7;Capa;12', 'changed'],
    ['a corrected day', '16/05/2026;P-0472;Capa;10', '17/05/2026;P-0472;Capa;10', 'changed'],
  ])('handles %s', async (_name, firstRow, laterRow, category) => {
    const { importFile, listCategories } = await createImporter();
    await importFile(buildCsv(['Data;Pedido;Produto;Valor', firstRow]));

    expect(await listCategories(buildCsv(['Data;Pedido;Produto;Valor', laterRow]))).toEqual([
      category,
    ]);
  });

  test('does not cancel a sale for its equal cancelled attempt', async () => {
    const bytes = buildCsv([
      'Data;Valor;Status',
      '16/05/2026;10;Cancelada',
      '16/05/2026;10;Aprovada',
    ]);
    const { importFile, listCategories } = await createImporter();
    await importFile(bytes);

    expect(await listCategories(bytes)).toEqual(['refunded', 'present']);
  });

  test.each([
    ['mercado-livre', 'present'],
    ['pix', 'new'],
  ])('with an equal amount typed that day on %s, an order is %s', async (channelId, category) => {
    const { listCategories } = await createImporter({
      sales: [buildSale({ date: '2026-05-16', channelId })],
    });

    expect(await listCategories(DELIVERED)).toEqual([category]);
  });

  test("recognizes typed and edited sales in Sobra's own export", async () => {
    const { importFile, listCategories, listSales, store } = await createImporter({
      sales: [buildSale({ description: '' })],
    });
    await importFile(DELIVERED);
    await store.dispatch(editSale(listSales()[0], { date: '2026-05-20', grossValue: 90_00 }));

    const ownExport = buildCsv([
      SOBRA_HEADER,
      "20/05/2026;'20001;Capa;1;90,00;;10,00;15,00;0,00;65,00;Mercado Livre;Revenda;Não;Pessoa física",
      '14/10/2026;;;1;100,00;0,00;0,00;0,00;0,00;100,00;;Revenda;Não;Pessoa física',
    ]);

    expect(await listCategories(ownExport)).toEqual(['present', 'present']);
  });

  test('recognizes an exchanged order under its new id', async () => {
    const { importFile, listCategories } = await createImporter();
    await importFile(DELIVERED);

    const exchange = buildExport(
      '20009;2026-06-02;Venda com solicitação de alteração;;100;-10;;-15;;75;;',
      '20009;2026-06-02;Troca entregue;1;;;;;;;Capa;100',
      '20001;2026-05-16;Devolução finalizada;1;;;;;;;Capa;100',
    );

    expect(await listCategories(exchange)).toEqual(['present']);
  });

  test.each([
    ['partly refunded', '20001;2026-05-16;Entregue;1;100;-10;;-15;-30;45;Capa;100'],
    ['cancelled without amounts', '20001;2026-05-16;Cancelada;1;;;;;;;Capa;100'],
  ])('asks to review a stored order that is now %s', async (_name, row) => {
    const { importFile, planFile, listSales } = await createImporter();
    await importFile(DELIVERED);

    expect((await planFile(buildExport(row))).orders).toMatchObject([
      { category: 'needsReview', storedSale: listSales()[0] },
    ]);
  });

  test('does not bring back an item that the owner deleted from a pack', async () => {
    const { importFile, listCategories, listSales, store } = await createImporter();
    await importFile(PACK);

    await store.dispatch(deleteSale(listSales()[0]));

    expect(await listCategories(PACK)).toEqual(['present']);
  });
});

describe('a later export', () => {
  test('updates only the fields that the owner did not edit', async () => {
    const { importFile, listSales, store } = await createImporter();
    await importFile(DELIVERED);
    await store.dispatch(editSale(listSales()[0], { shipping: 5_00 }));

    await importFile(DELIVERED_WITH_HIGHER_CHARGES);

    expect(listSales()).toMatchObject([{ feeValue: 12_00, shipping: 5_00 }]);
  });

  test("adds the refund of a returned order and keeps the owner's edits", async () => {
    const { importFile, listSales, listRefunds, getTotals, store } = await createImporter();
    const edits = { description: 'Capa azul', unitCost: 30_00, packaging: 2_00 };
    await importFile(DELIVERED);
    await store.dispatch(editSale(listSales()[0], edits));

    await importFile(RETURNED);

    expect(listSales()).toMatchObject([edits]);
    expect(listRefunds()).toMatchObject([
      { date: '2026-05-16', type: 'return', amount: 100_00, recoveredCost: 30_00 },
    ]);
    expect(computeProfit(getTotals())).toBe(-22_00);
  });

  test('refunds only what the owner has not refunded', async () => {
    const { importFile, listSales, getTotals, store } = await createImporter();
    await importFile(DELIVERED);
    await store.dispatch(
      commitLedgerChanges({
        refunds: { added: [buildRefund({ saleId: listSales()[0].id, amount: 40_00 })] },
      }),
    );

    await importFile(RETURNED);

    expect(getTotals().refunds).toBe(100_00);
  });

  test('does not bring back a refund that the owner deleted', async () => {
    const { importFile, listRefunds, listCategories, store } = await createImporter();
    await importFile(RETURNED);

    await store.dispatch(commitLedgerChanges({ refunds: { removed: listRefunds() } }));

    expect(await listCategories(RETURNED)).toEqual(['present']);
  });

  test('is not reverted by an older export of a returned order', async () => {
    const { importFile, listCategories } = await createImporter();
    await importFile(RETURNED);

    expect(await listCategories(DELIVERED_WITH_HIGHER_CHARGES)).toEqual(['present']);
  });
});

describe('costs', () => {
  test('remembers a cost under the name in the file after the owner renames the sale', async () => {
    const { importFile, listSales, store } = await createImporter();
    await importFile(DELIVERED, { resolveCost: () => 30_00 });
    await store.dispatch(editSale(listSales()[0], { description: 'Outro nome' }));

    await importFile(NEXT_ORDER);

    expect(listSales()[1].unitCost).toBe(30_00);
  });

  test('does not take the empty cost of a typed sale as zero', async () => {
    const { importFile, listSales } = await createImporter({
      sales: [buildSale({ description: 'Capa', unitCost: 0 })],
    });

    await importFile(DELIVERED);

    expect(listSales()[0].unitCost).toBeNull();
  });

  test('gives a service no missing cost', async () => {
    const { importFile, listSales } = await createImporter();

    await importFile(buildCsv(['Data;Valor', '16/05/2026;10']), {
      defaults: { activity: 'service', hasInvoice: false },
    });

    expect(listSales()).toMatchObject([{ activity: 'service', unitCost: 0 }]);
  });

  test("keeps the unknown cost of a service in Sobra's own export", async () => {
    const { importFile, listSales } = await createImporter();

    await importFile(
      buildCsv([
        SOBRA_HEADER,
        '16/05/2026;;Conserto;1;90,00;;0,00;0,00;0,00;;;Serviço;Não;Pessoa física',
      ]),
    );

    expect(listSales()).toMatchObject([{ activity: 'service', unitCost: null }]);
  });

  test.each([3, 700, 2_000])(
    'deducts a total cost of 10,00 for %i units to the cent',
    async quantity => {
      const { importFile, listSales } = await createImporter();

      await importFile(buildCsv(['Data;Qtd;Total;Custo total', `16/05/2026;${quantity};100;10`]));

      expect(listSales()).toMatchObject([{ quantity, netProfit: 90_00 }]);
    },
  );

  test('fills the cost of unnamed sales as a share of each', async () => {
    const { listSales, store } = await createImporter({
      sales: [
        buildSale({ description: '', quantity: 2, unitCost: null }),
        buildSale({ unitCost: null }),
      ],
    });

    await store.dispatch(
      fillMissingCosts(
        createCostResolver([], { ...NO_COST_ANSWERS, unnamedCostBasisPoints: 40_00 }),
      ),
    );

    expect(listSales()).toMatchObject([{ unitCost: 20_00 }, { unitCost: null }]);
  });

  test('recovers a cost that is filled in after the return', async () => {
    const { importFile, listRefunds, store } = await createImporter();
    await importFile(RETURNED);

    await store.dispatch(fillMissingCosts(() => 30_00));

    expect(listRefunds()).toMatchObject([{ recoveredCost: 30_00 }]);
  });
});

describe('undo', () => {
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
