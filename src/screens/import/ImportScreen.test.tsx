import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressControl, pressInSheet, submitForm } from '../../../test/actions';
import { buildSale, type DataOverrides } from '../../../test/builders';
import { createFakeServices, type FakeServices } from '../../../test/fakes/services';
import { buildCsv, readImportFixture } from '../../../test/importFiles';
import { buildPriorRevenueByMonth } from '../../../test/priorRevenue';
import { renderApp } from '../../../test/renderApp';
import { openStore } from '../../../test/store';
import { listRecords } from '../../domain/collection';
import * as parser from '../../services/import/parseSalesFile';

const ONE_SALE = buildCsv(['Data;Produto;Valor', '13/10/2026;Capa;100,00']);

async function openFile(bytes: Uint8Array, data?: DataOverrides) {
  const services = await renderApp(data, createFakeServices({ today: '2026-12-31' }));
  services.documents.enqueuePick('vendas.bin', bytes);
  await pressControl('Import');
  await pressControl('Choose a file');
  return services;
}

async function confirmImport() {
  await pressControl(/^Import \d+ sale/);
  await screen.findByText(/^\d+ sales? imported/);
}

async function readStoredData(services: FakeServices) {
  return (await openStore(services)).store.getState();
}

async function expectYearProfit(expectedProfit: string) {
  await pressControl('View sales');
  await openTab('Home');
  expect(screen.getByRole('summary', { name: /Profit this year/ })).toHaveTextContent(
    expectedProfit,
    { exact: false },
  );
}

test.each([
  ['mercado-livre-sales.xlsx', 'R$ 2.837,32'],
  ['shopee-orders.xlsx', 'R$ 488,78'],
  ['infinitepay-sales.csv', 'R$ 1.208,10'],
  ['pagbank-sales.csv', 'R$ 991,30'],
])('shows the payout of %s on the dashboard', async (fileName, expectedProfit) => {
  await openFile(readImportFixture(fileName));

  await confirmImport();

  await expectYearProfit(expectedProfit);
});

test("asks what a spreadsheet's cost column means and deducts it", async () => {
  await openFile(readImportFixture('own-spreadsheet.csv'));

  await pressControl('Total of the row', 'radio');
  await pressControl('Continue');
  await confirmImport();

  await expectYearProfit('R$ 894,25');
});

test('goes back from a question to the one before it', async () => {
  await openFile(buildCsv(['Data;Qtd;Valor;Imposto', '13/10/2026;2;50,00;6,00']));
  await pressControl('Yes, deduct it', 'radio');
  await pressControl('Continue');
  await screen.findByText('Total of the row');

  await pressControl('Back');

  expect(await screen.findByText('Yes, deduct it')).toBeOnTheScreen();
});

test('saves nothing and keeps no copy of the file during the review', async () => {
  const services = await openFile(ONE_SALE);

  await screen.findByText('1 new sale');

  expect(await services.fileSystem.listFiles(services.fileSystem.cacheDirectory)).toEqual([]);
  expect(listRecords((await readStoredData(services)).sales)).toEqual([]);
});

test('returns to the start when reading is cancelled', async () => {
  const parseSpy = jest.spyOn(parser, 'parseSalesFile').mockReturnValueOnce(new Promise(() => {}));
  await openFile(ONE_SALE);

  await pressControl('Cancel');

  expect(parseSpy.mock.lastCall![1]!.signal!.aborted).toBe(true);
  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('names the cause of a refusal', async () => {
  await openFile(buildCsv(['%PDF-1.7']));

  expect(await screen.findByText('This file is a PDF')).toBeOnTheScreen();
});

test('reviews a table after the owner maps its columns', async () => {
  await openFile(buildCsv(['Quando;Valor', '13/10/2026;100,00', 'ontem;5,00']));

  await pressControl('Choose the columns');
  await pressControl(/^Sale date/);
  await pressControl(/^Quando/, 'radio');
  await pressControl('Use these columns');

  expect(await screen.findByText('1 new sale')).toBeOnTheScreen();
  expect(screen.getByText('Row 3 · “ontem” is not a valid day, month and year')).toBeOnTheScreen();
});

test('counts an order as present once it is saved through the sale form', async () => {
  await openFile(readImportFixture('mercado-livre-sales.xlsx'));

  await pressControl(/^1 for you to check/);
  await pressControl(/^Luminária de Mesa Cumaru \+ Difusor/);
  await fillField('Total sale value', '93,47');
  await submitForm('Save sale');
  await pressControl('Continue');

  expect(screen.getByText('1 already in the app')).toBeOnTheScreen();
});

test('stores a cost typed in the review', async () => {
  await openFile(ONE_SALE);

  await fillField('Cost per unit, Capa', '30,00');
  await confirmImport();

  await expectYearProfit('R$ 70,00');
});

test('undoes an import and reopens its review with the typed costs', async () => {
  const services = await openFile(ONE_SALE);
  await fillField('Cost per unit, Capa', '30,00');
  await confirmImport();

  await pressControl('Undo import');
  await pressInSheet('Undo the last import?', 'Undo');

  expect(await screen.findByLabelText('Cost per unit, Capa')).toHaveDisplayValue('R$ 30,00');
  expect(listRecords((await readStoredData(services)).sales)).toEqual([]);
});

test.each([
  ['Replace with the sales', ['2026-04']],
  ['Count both', ['2026-04', '2026-05', '2026-06']],
])('the answer "%s" leaves the prior revenue of %j', async (answer, expectedMonths) => {
  const services = await openFile(buildCsv(['Data;Valor', '16/05/2026;500', '16/06/2026;900']), {
    priorRevenue: buildPriorRevenueByMonth({
      '2026-04': 500_00,
      '2026-05': 500_00,
      '2026-06': 500_00,
    }),
  });

  await pressControl('Import 2 sales');
  await pressInSheet('Replace the total of 2 months?', answer);
  await screen.findByText('2 sales imported');

  expect(Object.keys((await readStoredData(services)).priorRevenue)).toEqual(expectedMonths);
});

test('keeps the part of a replaced total that the file does not cover', async () => {
  const services = await openFile(ONE_SALE, {
    priorRevenue: buildPriorRevenueByMonth({ '2026-10': 500_00 }),
  });

  await pressControl('Import 1 sale');
  await pressInSheet(/^Replace the total/, 'Replace with the sales');
  await pressInSheet(/^Keep the difference of/, 'Keep the difference');
  await screen.findByText('1 sale imported');

  const { priorRevenue } = await readStoredData(services);
  expect(priorRevenue['2026-10'].revenue.resale.withoutInvoice).toBe(400_00);
});

test('fills in the missing cost of every sale of a product at once', async () => {
  const services = await renderApp({
    sales: [
      buildSale({ description: 'Tábua', unitCost: null }),
      buildSale({ description: 'tabua', unitCost: null }),
    ],
  });

  await pressControl(/2 sales have no cost/);
  await fillField('Cost per unit, Tábua', '30,00');
  await submitForm('Save costs');
  await screen.findByText('Cost saved on 2 sales');

  expect(listRecords((await readStoredData(services)).sales)).toMatchObject([
    { netProfit: 70_00 },
    { netProfit: 70_00 },
  ]);
});
