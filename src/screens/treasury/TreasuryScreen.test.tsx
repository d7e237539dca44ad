import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pickDate,
  pressControl,
  pressInSheet,
  requestRowDeletion,
  submitForm,
} from '../../../test/actions';
import { buildSale, buildWithdrawal } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

const OVER_LIMIT_TITLE = 'Withdraw more than is free?';
const SALES = [
  buildSale(),
  buildSale({ date: '2026-09-10', grossValue: 70_00 }),
  buildSale({ date: '2025-12-10', grossValue: 5_00 }),
];

async function openTreasury(data = {}) {
  await renderApp({ sales: SALES, ...data });
  await openTab('Treasury');
}

async function requestWithdrawal(amount) {
  await pressControl('Register withdrawal');
  await fillField('Withdrawal amount', amount);
  await pressControl('Save withdrawal');
}

const getFreeCard = () => screen.getByRole('summary', { name: /Free to withdraw/ });

test.each([
  ['Month', /withdrawR\$ 100,00/],
  ['Year', /withdrawR\$ 170,00/],
  ['All', /withdrawR\$ 175,00/],
])('sums the period %s', async (periodName, expected) => {
  await openTreasury();

  await pressControl(periodName, 'radio');

  expect(getFreeCard()).toHaveTextContent(expected);
});

test('mentions earlier months when a withdrawal exceeds the free amount', async () => {
  await openTreasury();

  await requestWithdrawal('100,01');

  expect(
    await screen.findByText(/R\$ 100,00 is free\. Earlier months left R\$ 75,00 free\./),
  ).toBeOnTheScreen();
});

test('shows the shortfall after a confirmed withdrawal above the free amount', async () => {
  await openTreasury();

  await requestWithdrawal('130,00');
  await pressInSheet(OVER_LIMIT_TITLE, 'Withdraw anyway');

  expect(await screen.findByText('Reserve shortfall R$ 30,00')).toBeOnTheScreen();
  expect(getFreeCard()).toHaveTextContent(/withdrawR\$ 0,00/);
});

test('does not ask again when only the note of such a withdrawal changes', async () => {
  await openTreasury({ withdrawals: [buildWithdrawal({ amount: 500_00, note: 'Mercado' })] });

  await pressControl(/^Mercado/);
  await fillField('Note (optional)', 'Aluguel');
  await submitForm('Save withdrawal');

  expect(screen.getByText('Aluguel')).toBeOnTheScreen();
});

test('lists a withdrawal saved in an earlier month', async () => {
  await openTreasury();

  await pressControl('Register withdrawal');
  await fillField('Withdrawal amount', '20,00');
  await pickDate(/^Date:/, '2026-09-20');
  await submitForm('Save withdrawal');

  expect(await screen.findByText('20 September')).toBeOnTheScreen();
});

test('keeps the form when that confirmation is declined', async () => {
  await openTreasury();

  await requestWithdrawal('130,00');
  await pressInSheet(OVER_LIMIT_TITLE, 'Change the amount');

  expect(await screen.findByDisplayValue('R$ 130,00')).toBeOnTheScreen();
});

test('does not count a withdrawal against itself when it is edited', async () => {
  await openTreasury({ withdrawals: [buildWithdrawal({ amount: 80_00, note: 'Mercado' })] });

  await pressControl(/^Mercado/);
  await fillField('Withdrawal amount', '90,00');
  await submitForm('Save withdrawal');

  expect(getFreeCard()).toHaveTextContent(/withdrawR\$ 10,00/);
});

test('frees the amount of a deleted withdrawal', async () => {
  await openTreasury({ withdrawals: [buildWithdrawal({ note: 'Mercado' })] });

  await requestRowDeletion(/^Mercado/);
  await pressInSheet('Delete this withdrawal?', 'Delete withdrawal');
  await screen.findByText('Withdrawal deleted');

  expect(getFreeCard()).toHaveTextContent(/withdrawR\$ 100,00/);
});

test('explains the figures with the amounts of the period', async () => {
  await openTreasury({ sales: [buildSale({ shipping: 15_00 })] });

  await pressControl('How it is worked out');

  expect((await screen.findByText('+ Sales shipping')).parent).toHaveTextContent(/R\$ 15,00/);
});
