import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Linking } from 'react-native';
import { enterPin, fillField, openTab, pressControl } from '../actions';
import { TEST_PASSPHRASE } from '../backup';
import { buildExpense, buildRefund, buildSale, buildWithdrawal } from '../builders';
import { renderApp } from '../renderApp';
import { TEST_PIN } from '../store';

const DATA = {
  sales: [buildSale({ unitCost: null })],
  expenses: [buildExpense()],
  refunds: [buildRefund()],
  withdrawals: [buildWithdrawal()],
};

/** How each route is reached, and the heading that it shows. */
const VISITS = [
  { route: 'Dashboard', heading: 'Loja Exemplo' },
  { route: 'Sales', tab: 'Sales', heading: 'Sales' },
  { route: 'Expenses', tab: 'Expenses', heading: 'Expenses' },
  { route: 'Treasury', tab: 'Treasury', heading: 'Treasury' },
  { route: 'ExpenseEntries', tab: 'Expenses', buttons: [/^Total/], heading: 'All expenses' },
  { route: 'RecordForm', buttons: ['Add'], heading: 'New sale' },
  { route: 'Refunds', buttons: ['Refunds'], heading: 'Refunds' },
  {
    route: 'SalePicker',
    buttons: ['Refunds', /Veio com defeito/, /sale/i],
    heading: 'Choose a sale',
  },
  { route: 'Reports', buttons: ['Reports'], heading: 'Reports' },
  { route: 'Import', buttons: ['Import'], heading: 'Import sales' },
  { route: 'MissingCosts', buttons: [/has no cost/], heading: /costs?$/i },
  { route: 'PriceCalculator', buttons: ['Set a price'], heading: 'Price calculator' },
  { route: 'Insights', buttons: ['See insights'], heading: 'Insights' },
  { route: 'Ceiling', buttons: [/^MEI ceiling/], heading: 'MEI ceiling' },
  { route: 'PriorRevenue', buttons: [/blank/], heading: 'Earlier months' },
  { route: 'DasGuide', buttons: [/DAS/], heading: 'DAS guide' },
  { route: 'IncomeLimit', mode: 'CPF', buttons: [/^Your limit/], heading: 'Limit and tax' },
  { route: 'Settings', buttons: ['Settings'], heading: 'Settings' },
  { route: 'Profile', buttons: ['Settings', /^Loja Exemplo/], heading: 'Profile' },
  { route: 'Limits', buttons: ['Settings', /^Limits/], heading: 'Limits' },
  { route: 'Channels', buttons: ['Settings', /^Channels/], heading: 'Channels and fees' },
  { route: 'ChannelForm', buttons: ['Settings', /^Channels/, /^Shopee/], heading: 'Edit channel' },
  { route: 'ChangePin', buttons: ['Settings', 'Change PIN'], heading: 'Change PIN' },
  { route: 'Backup', buttons: ['Settings', /^Back up/], heading: 'Back up' },
  { route: 'Restore', buttons: ['Settings', /^Restore/], heading: 'Restore backup' },
  { route: 'Export', buttons: ['Settings', /^Export/], heading: 'Export a spreadsheet' },
  { route: 'Guide', buttons: ['Settings', /guide/], heading: 'Beginner’s guide' },
  { route: 'About', buttons: ['Settings', 'About Sobra'], heading: 'About Sobra' },
  { route: 'Erase', buttons: ['Settings', 'Erase all data'], heading: 'Erase all data' },
];

const callNetwork = jest.fn(() => {
  throw new Error('the network is unavailable');
});

beforeAll(() => {
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']) {
    Object.defineProperty(globalThis, name, { value: callNetwork, configurable: true });
  }
  Linking.openURL = callNetwork;
});

test('the visits cover every route of the navigators', () => {
  const source = ['RootNavigator', 'Tabs']
    .map(name => readFileSync(`src/app/navigation/${name}.tsx`, 'utf8'))
    .join();
  const routes = [...source.matchAll(/Screen name="(\w+)"/g)].map(([, name]) => name);

  expect(['Tabs', ...VISITS.map(({ route }) => route)].sort()).toEqual(routes.sort());
});

test.each(VISITS)(
  'check 11: $route opens without a network',
  async ({ mode = 'MEI', tab = 'Home', buttons = [], heading }) => {
    await renderApp({ ...DATA, profile: { mode } });

    await openTab(tab);
    for (const name of buttons) {
      await pressControl(name);
    }

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
    expect(callNetwork).not.toHaveBeenCalled();
  },
);

test('check 11: a report is made and shared without a network', async () => {
  const { documents } = await renderApp(DATA);

  await pressControl('Reports');
  await pressControl('Share PDF');

  await waitFor(() =>
    expect(documents.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
  );
  expect(callNetwork).not.toHaveBeenCalled();
});

test('check 11: a backup is exported without a network', async () => {
  const { documents } = await renderApp(DATA);

  await pressControl('Settings');
  await pressControl(/^Back up/);
  await enterPin(TEST_PIN);
  await fillField('Backup passphrase', TEST_PASSPHRASE);
  await fillField('Repeat the passphrase', TEST_PASSPHRASE);
  await pressControl('Create backup');
  await pressControl('Save');

  await waitFor(() => expect(documents.savedFiles).toHaveLength(1));
  expect(callNetwork).not.toHaveBeenCalled();
});
