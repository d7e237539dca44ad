import { screen } from '@testing-library/react-native';
import {
  fillField,
  findSheet,
  openTab,
  pickDate,
  pressAndroidBack,
  pressControl,
  pressInSheet,
  requestRowDeletion,
  submitForm,
} from '../../../test/actions';
import { buildRefund, buildSale, type DataOverrides } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

async function openSales(data: DataOverrides) {
  await renderApp(data);
  await openTab('Sales');
}

test('groups sales by day with the profit of each day', async () => {
  await openSales({
    sales: [
      buildSale({ unitCost: 40_00 }),
      buildSale({ unitCost: 75_00 }),
      buildSale({ date: '2026-10-13' }),
    ],
  });

  expect(screen.getByText('Today, 14 October').parent).toHaveTextContent(/Profit R\$ 85,00/);
  expect(screen.getByText('Yesterday, 13 October').parent).toHaveTextContent(/Profit R\$ 100,00/);
});

test('names a negative result as a loss', async () => {
  await openSales({ sales: [buildSale({ grossValue: 19_90, unitCost: 23_20 })] });

  expect(screen.getByRole('button', { name: /Loss R\$ 3,30/ })).toBeOnTheScreen();
});

test('shows only the sales of the chosen month', async () => {
  await openSales({
    sales: [buildSale({ description: 'Caneca', date: '2026-03-02' }), buildSale()],
  });

  await pressControl('October 2026');
  await pressControl('March 2026', 'radio');

  expect(await screen.findByText('Caneca')).toBeOnTheScreen();
  expect(screen.queryByText('Fone sem fio')).toBeNull();
});

test.each([
  ['2026-03-02', 'March 2026'],
  ['2026-10-13', 'October 2026'],
])('moves to the month of a sale saved on %s', async (date, monthName) => {
  await openSales({ sales: [buildSale({ date: '2026-09-02' })] });
  await pressControl('Previous month');

  await pressControl('Add');
  await fillField('Total sale value', '50,00');
  await pickDate(/^Date:/, date);
  await submitForm('Save sale');

  expect(await screen.findByRole('button', { name: monthName })).toBeOnTheScreen();
});

test('searches every month, ignoring case and accents', async () => {
  await openSales({
    sales: [buildSale({ description: 'Luminária', date: '2025-06-02' }), buildSale()],
  });

  await pressControl('Search sales');
  await fillField('Search every month', 'LUMINARIA');

  expect(await screen.findByText('Luminária')).toBeOnTheScreen();
  expect(screen.queryByText('Fone sem fio')).toBeNull();
});

test('says so when a search has no match', async () => {
  await openSales({ sales: [buildSale()] });

  await pressControl('Search sales');
  await fillField('Search every month', 'panela');

  expect(await screen.findByText('No sales found')).toBeOnTheScreen();
});

test('filters by channel', async () => {
  await openSales({
    sales: [
      buildSale({ description: 'Caneca', channelId: 'shopee' }),
      buildSale({ channelId: 'pix' }),
    ],
  });

  await pressControl('Shopee', 'radio');

  expect(screen.getByText('Caneca')).toBeOnTheScreen();
  expect(screen.queryByText('Fone sem fio')).toBeNull();
});

test('deletes a sale after confirmation', async () => {
  await openSales({ sales: [buildSale()] });

  await requestRowDeletion(/^Fone sem fio/);
  await pressInSheet('Delete this sale?', 'Delete sale');

  expect(await screen.findByText('Sale deleted')).toBeOnTheScreen();
  expect(screen.getByText('Record your first sale')).toBeOnTheScreen();
});

test('Android Back closes the confirmation and keeps the sale', async () => {
  await openSales({ sales: [buildSale()] });
  await requestRowDeletion(/^Fone sem fio/);
  await findSheet('Delete this sale?');

  await pressAndroidBack();

  expect(await screen.findByText('Today, 14 October')).toBeOnTheScreen();
  expect(screen.queryByText('Delete this sale?')).toBeNull();
});

test('says that the refunds of a sale are deleted with it', async () => {
  const sale = buildSale();
  await openSales({ sales: [sale], refunds: [buildRefund({ saleId: sale.id })] });

  await requestRowDeletion(/^Fone sem fio/);

  expect(await screen.findByText(/Its refund is deleted too/)).toBeOnTheScreen();
});

test('shows what a refunded sale earned after its refund', async () => {
  const sale = buildSale({ unitCost: 40_00 });
  await openSales({ sales: [sale], refunds: [buildRefund({ saleId: sale.id, amount: 25_00 })] });

  expect(
    screen.getByRole('button', { name: /Refunded, R\$ 100,00, Profit R\$ 35,00/ }),
  ).toBeOnTheScreen();
});

test('marks a sale that was cancelled in full', async () => {
  const sale = buildSale();
  const refund = buildRefund({ saleId: sale.id, type: 'cancellation', amount: sale.grossValue });
  await openSales({ sales: [sale], refunds: [refund] });

  expect(screen.getByText(/· Cancelled$/)).toBeOnTheScreen();
});

test('marks a service paid by a company in CPF mode', async () => {
  await openSales({
    profile: { mode: 'CPF' },
    sales: [buildSale({ activity: 'service', payerType: 'company' })],
  });

  expect(screen.getByText('Service · Company')).toBeOnTheScreen();
});
