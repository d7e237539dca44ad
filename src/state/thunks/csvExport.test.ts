import { buildExpense, buildRefund, buildSale, buildWithdrawal } from '../../../test/builders';
import { createTestStore } from '../../../test/store';
import { exportRecords } from './csvExport';

async function exportFile(kind, data, period = 'month') {
  const { store, services } = await createTestStore(data);
  const { path } = await store.dispatch(exportRecords(kind, period, '2026-10'));
  const bytes = await services.fileSystem.readBytes(path);
  const [header, ...rows] = new TextDecoder().decode(bytes).trimEnd().split('\r\n');
  return { path, bytes, header, rows };
}

test('starts with the UTF-8 byte order mark', async () => {
  const { bytes } = await exportFile('sales', { sales: [buildSale()] });

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('writes a sale with semicolons, decimal commas and a day-first date', async () => {
  const sale = buildSale({
    externalId: '2000001234567891',
    description: 'Capa 6,1"; azul',
    quantity: 2,
    grossValue: 1_200_00,
    unitCost: 50_00,
    feeType: 'percent',
    feeValue: 1000,
    shipping: -3_50,
    packaging: 5,
    channelId: 'shopee',
    activity: 'manufacturing',
    hasInvoice: true,
    payerType: 'company',
  });

  const { header, rows } = await exportFile('sales', { sales: [sale] });

  expect([header, ...rows]).toEqual([
    'Data;Nº do pedido;Descrição;Quantidade;Valor da venda;Custo unitário;Taxa;Frete;Embalagem;Lucro;Canal;Atividade;Nota fiscal;Pagador',
    `14/10/2026;'2000001234567891;"Capa 6,1""; azul";2;1200,00;50,00;120,00;-3,50;0,05;983,45;Shopee;Produção;Sim;Empresa`,
  ]);
});

test('leaves the cost and the profit of a sale of unknown cost empty', async () => {
  const { rows } = await exportFile('sales', { sales: [buildSale({ unitCost: null })] });

  expect(rows).toEqual([
    '14/10/2026;;Fone sem fio;1;100,00;;0,00;0,00;0,00;;;Revenda;Não;Pessoa física',
  ]);
});

test('leaves the expense of a refund out of the expenses', async () => {
  const data = { expenses: [buildExpense({ note: 'Fita' })], refunds: [buildRefund()] };

  expect((await exportFile('expenses', data)).rows).toEqual(['14/10/2026;Outras;10,00;Fita']);
});

test('writes a refund with its sale and its effect on profit', async () => {
  const sale = buildSale({ date: '2026-09-28', externalId: 'A17', unitCost: 20_00 });
  const refund = buildRefund({ saleId: sale.id, recoveredCost: 20_00 });

  const { rows } = await exportFile('refunds', { sales: [sale], refunds: [refund] });

  expect(rows).toEqual([
    '14/10/2026;Devolução;50,00;20,00;0,00;-30,00;Veio com defeito;28/09/2026;A17;Fone sem fio;Revenda;Não;Pessoa física;',
  ]);
});

test.each([
  ['month', ['02/10/2026', '14/10/2026']],
  ['year', ['01/01/2026', '02/10/2026', '14/10/2026']],
  ['all', ['31/12/2025', '01/01/2026', '02/10/2026', '14/10/2026']],
])('writes the records of the period "%s", oldest first', async (period, expectedDates) => {
  const dates = ['2026-10-14', '2026-10-02', '2026-01-01', '2025-12-31'];
  const withdrawals = dates.map(date => buildWithdrawal({ date }));

  const { rows } = await exportFile('withdrawals', { withdrawals }, period);

  expect(rows).toEqual(expectedDates.map(date => `${date};30,00;`));
});

test('names the file after its records and period', async () => {
  expect((await exportFile('refunds', {}, 'year')).path).toMatch(/\/sobra-devolucoes-2026\.csv$/);
});

test('writes each record once across chunk boundaries', async () => {
  const notes = Array.from({ length: 1_001 }, (_, index) => `Retirada ${index}`);
  const withdrawals = notes.map(note => buildWithdrawal({ note }));

  const { rows } = await exportFile('withdrawals', { withdrawals });

  expect(rows).toEqual(notes.map(note => `14/10/2026;30,00;${note}`));
});
