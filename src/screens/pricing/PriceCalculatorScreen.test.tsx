import { screen } from '@testing-library/react-native';
import { fillField, pressControl, pressInSheet, submitForm } from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';

const SHOPEE = { id: 'shopee', name: 'Shopee', feeBasisPoints: 2000, fixedFee: 4_00 };

async function enterCosts(data) {
  await renderApp(data);
  await pressControl('Set a price');
  await fillField('Product cost', '50,00');
  await fillField('Packaging', '2,50');
  await fillField('Shipping', '7,50');
}

test('shows the price and the break-even price of a channel', async () => {
  await enterCosts({ channels: [SHOPEE] });

  expect(screen.getByRole('button', { name: /R\$ 128,00, Profit R\$ 38,40$/ })).toBeOnTheScreen();
  expect(screen.getByText('R$ 80,00').parent).toHaveTextContent(/^Shopee/);
});

test('prices a marketplace only after its fee is entered', async () => {
  await enterCosts();

  await pressControl('Mercado Livre, Fee not entered, Enter the fee');
  await fillField('Percentage (%)', '10');
  await submitForm('Save channel');

  expect(screen.getByRole('button', { name: /^Mercado Livre.*R\$ 100,00/ })).toBeOnTheScreen();
});

test('explains a margin that the fee makes impossible', async () => {
  await enterCosts({ channels: [SHOPEE] });

  await fillField('Target margin (%)', '80');

  expect(screen.getByRole('button', { name: /^Shopee.*Impossible$/ })).toBeOnTheScreen();
  expect(screen.getByText(/add up to 100% or more/)).toBeOnTheScreen();
});

test('shows an error instead of prices for a margin above 100%', async () => {
  await enterCosts({ channels: [SHOPEE] });

  await fillField('Target margin (%)', '120');

  expect(await screen.findByText(/between 0 and 100/)).toBeOnTheScreen();
  expect(screen.queryByText('Shopee')).toBeNull();
});

test('opens a sale with the profit that it quoted', async () => {
  await enterCosts({ channels: [SHOPEE] });

  await pressControl(/^Shopee/);
  await pressInSheet('Shopee', 'Record a sale at this price');

  expect(await screen.findByLabelText('Net profit: R$ 38,40')).toBeOnTheScreen();
});
