import {
  buildExpense,
  buildRefund,
  buildSale,
  buildWithdrawal,
  type DataOverrides,
} from '../../../test/builders';
import { buildReportText, OCTOBER, YEAR_2026 } from '../../../test/reports';

function buildBookText(data: DataOverrides, period = OCTOBER) {
  return buildReportText({ ...data, profile: { mode: 'CPF' } }, period);
}

test.each([
  ['Venda: Fone sem fio (3 un.) 100,00', { sales: [buildSale({ quantity: 3 })] }],
  ['Serviço 100,00', { sales: [buildSale({ activity: 'service', description: '' })] }],
  ['Devolução: Veio com defeito 50,00', { refunds: [buildRefund()] }],
  ['Frete: Sedex 10,00', { expenses: [buildExpense({ category: 'shipping', note: 'Sedex' })] }],
])('describes an entry as "%s"', (expectedText, data) => {
  expect(buildBookText(data)).toContain(`14/10/2026 ${expectedText}`);
});

test('leaves withdrawals out', () => {
  expect(buildBookText({ withdrawals: [buildWithdrawal()] })).toContain('Nenhum lançamento');
});

test('totals each month of a year', () => {
  const data = { sales: [buildSale({ date: '2026-03-02' })], expenses: [buildExpense()] };

  const text = buildBookText(data, YEAR_2026);

  expect(text).toContain('Total de março 100,00 0,00 100,00');
  expect(text).toContain('Total de outubro 0,00 10,00 90,00 Total do ano 100,00 10,00 90,00');
});

test('starts a page with the last balance of the previous one', () => {
  const sales = Array.from({ length: 40 }, () => buildSale());

  const [firstPage, secondPage] = buildBookText({ sales }).split(/Página \d de \d/);

  const [, lastBalance] = /(\S+) Entradas: valor bruto/.exec(firstPage);
  expect(secondPage).toContain(`Saldo da página anterior ${lastBalance} `);
});

test('calls the balance provisional while a sale has no cost', () => {
  expect(buildBookText({ sales: [buildSale({ unitCost: null })] })).toContain(
    'Saldo final provisório * R$ 100,00',
  );
});

test('explains a missing cost on the page of its sale', () => {
  const sales = [...Array.from({ length: 40 }, () => buildSale()), buildSale({ unitCost: null })];

  const [, secondPage] = buildBookText({ sales }).split(/Página \d de \d/);

  expect(secondPage).toContain('100,00 * 0,00 4.100,00');
  expect(secondPage).toContain('* Custo não informado em 1 venda do período');
});
