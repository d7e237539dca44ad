import { buildSale } from '../../../test/builders';
import { createImporter, DELIVERED, NEXT_ORDER, RETURNED } from '../../../test/importer';
import { buildCsv, SOBRA_HEADER } from '../../../test/importFiles';
import { createCostResolver, NO_COST_ANSWERS } from '../../domain/import/productCosts';
import { editSale } from './sales';
import { fillMissingCosts } from './salesImport';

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
    fillMissingCosts(createCostResolver([], { ...NO_COST_ANSWERS, unnamedCostBasisPoints: 40_00 })),
  );

  expect(listSales()).toMatchObject([{ unitCost: 20_00 }, { unitCost: null }]);
});

test('recovers a cost that is filled in after the return', async () => {
  const { importFile, listRefunds, store } = await createImporter();
  await importFile(RETURNED);

  await store.dispatch(fillMissingCosts(() => 30_00));

  expect(listRefunds()).toMatchObject([{ recoveredCost: 30_00 }]);
});
