import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../test/actions';
import { buildExpense, buildRefund, buildSale } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/services';
import { renderApp } from '../../../test/renderApp';
import { extractReportText } from '../../../test/reports';

const DATA = {
  sales: [
    buildSale({ unitCost: 40_00 }),
    buildSale({ date: '2026-10-02' }),
    buildSale({ date: '2026-08-20' }),
  ],
  refunds: [buildRefund({ date: '2026-10-05', amount: 25_00 })],
  expenses: [buildExpense({ date: '2026-10-03', amount: 12_00 })],
};

test('shows the profit of the day, the month and the year, less refunds', async () => {
  await renderApp(DATA);

  expect(screen.getByRole('summary', { name: /Profit today/ })).toHaveTextContent(/R\$ 60,00/);
  expect(screen.getByText('R$ 135,00')).toBeOnTheScreen();
  expect(screen.getByRole('summary', { name: /Profit this year/ })).toHaveTextContent(/R\$ 235,00/);
});

test('leaves refunds out of the other expenses', async () => {
  await renderApp(DATA);

  expect(screen.getByText('Other expenses this month: R$ 12,00')).toBeOnTheScreen();
});

test('gives each column of the chart a text alternative', async () => {
  await renderApp(DATA);

  expect(screen.getByRole('button', { name: 'August 2026: R$ 100,00' })).toBeOnTheScreen();
});

test.each(['MEI', 'CPF'])('hides every amount in %s mode, also from screen readers', async mode => {
  await renderApp({ ...DATA, profile: { mode } });

  await pressControl('Hide amounts');

  expect(screen.queryAllByText(/\d,\d\d/)).toEqual([]);
  expect(screen.queryAllByLabelText(/\d,\d\d/)).toEqual([]);
});

test('marks profit as provisional while a sale has no cost', async () => {
  await renderApp({ sales: [buildSale({ unitCost: null })] });

  expect(screen.getByText('Provisional profit in October')).toBeOnTheScreen();
  expect(screen.getByText('1 sale has no cost')).toBeOnTheScreen();
});

test("leads to the previous year's summary while its declaration is due", async () => {
  await renderApp(DATA, createFakeServices({ today: '2027-05-10' }));

  await pressControl(/^Declaration for 2026, .*31 May, In 21 days$/);

  expect(extractReportText(screen.getByLabelText('Report preview').props.children)).toMatch(
    /Ano-calendário 2026 .* Receita bruta total R\$ 275,00/,
  );
});

test('says that the year to declare ended over the ceiling', async () => {
  const sales = [buildSale({ grossValue: 81_000_01 })];

  await renderApp({ sales }, createFakeServices({ today: '2027-01-08' }));

  expect(screen.getByLabelText(/^Declaration for 2026, .*Over the limit$/)).toBeOnTheScreen();
});

describe("the previous month's Carnê-Leão", () => {
  const data = {
    profile: { mode: 'CPF' },
    sales: [buildSale({ date: '2026-09-10', grossValue: 7_607_20 })],
  };

  test('leads to its DARF', async () => {
    await renderApp(data);

    await pressControl('Carnê-Leão for September, About R$ 1.016,27, by 30 Oct, In 16 days');

    expect(screen.getByText(/^DARF of R\$ 1\.016,27/)).toBeOnTheScreen();
  });

  test('is not shown after its due date', async () => {
    await renderApp(data, createFakeServices({ today: '2026-10-31' }));

    expect(screen.queryByText('Carnê-Leão for September')).toBeNull();
  });
});
