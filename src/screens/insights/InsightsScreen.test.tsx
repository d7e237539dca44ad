import { fireEvent, screen } from '@testing-library/react-native';
import { findSheet, pressControl } from '../../../test/actions';
import { buildSale } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

const SALES = [
  buildSale({ date: '2026-09-10', description: 'Caneca', grossValue: 40_00 }),
  buildSale({ date: '2026-09-25', description: 'Caneca', grossValue: 500_00 }),
  buildSale({ date: '2026-10-14', channelId: 'shopee', unitCost: 30_00, feeValue: 20_00 }),
];

async function openInsights(sales = SALES) {
  await renderApp({ sales });
  await pressControl('See insights');
}

async function findHeadline(name) {
  return (await screen.findByRole('heading', { name })).parent;
}

test('compares the current month with the same days of the previous one', async () => {
  await openInsights();

  expect(await findHeadline('Profit in October')).toHaveTextContent(
    /R\$ 50,00.*\+25%vs\. the same days of September/,
  );
});

test('shows the month of a pressed column', async () => {
  await openInsights();

  await pressControl('September 2026, Revenue: R$ 540,00, Profit: R$ 540,00');

  expect(await findHeadline('Profit in September')).toHaveTextContent(/R\$ 540,00/);
});

test('shows a year without comparing it to one that has no records', async () => {
  await openInsights();

  await pressControl('Year', 'radio');

  expect(await findHeadline('Profit in 2026')).toHaveTextContent(/R\$ 590,00Not enough history/);
});

test("steps through the cumulative profit with a screen reader's action", async () => {
  await openInsights();
  const chart = await screen.findByRole('slider', { name: 'Cumulative profit' });

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({
    text: /^Through 13 Oct: R\$\s0,00, Through 13 Sep: R\$\s40,00$/,
  });
});

test("opens the calculation of a channel's profit", async () => {
  await openInsights();

  await pressControl('Shopee, R$ 50,00, 1 sale · 50% margin');

  expect((await findSheet('Shopee')).getByText('Fees').parent).toHaveTextContent(/-R\$ 20,00/);
});

test('sets a sale of unknown cost apart instead of ranking it', async () => {
  await openInsights([buildSale({ unitCost: null })]);

  expect(await screen.findByRole('button', { name: /not yet profit/ })).toBeOnTheScreen();
  expect(screen.queryByText('What earns the most')).toBeNull();
});

test('says that a month has no sales', async () => {
  await openInsights([buildSale({ date: '2026-09-10' })]);

  expect(await screen.findByText('No sales in October')).toBeOnTheScreen();
});
