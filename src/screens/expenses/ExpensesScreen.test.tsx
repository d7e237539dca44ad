import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pickDate,
  pressControl,
  pressInSheet,
  submitForm,
} from '../../../test/actions';
import { buildExpense, buildRefund, buildSale } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

async function openExpenses(data) {
  await renderApp(data);
  await openTab('Expenses');
}

async function openExpenseForm() {
  await openExpenses({ expenses: [buildExpense({ note: 'Internet' })] });
  await pressControl(/Other Day/);
  await pressControl(/^Internet/);
}

test('shows the fees of sales apart from the expense records', async () => {
  await openExpenses({ sales: [buildSale({ feeValue: 12_00 })] });

  expect(
    screen.getByRole('group', { name: /Fees Day R\$ 12,00 Month R\$ 12,00 Year R\$ 12,00/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Total Day R\$ 0,00 Month R\$ 0,00 Year R\$ 0,00/ }),
  ).toBeOnTheScreen();
});

test('moves the Day column to the previous day', async () => {
  await openExpenses({ expenses: [buildExpense({ date: '2026-10-13' })] });

  await pressControl('Previous day');

  expect(screen.getByRole('button', { name: /Other Day R\$ 10,00/ })).toBeOnTheScreen();
});

test('shows an edited expense in its entries', async () => {
  await openExpenseForm();

  await fillField('Expense amount', '99,90');
  await submitForm('Save expense');

  expect(screen.getByRole('button', { name: 'Internet, 14 October, R$ 99,90' })).toBeOnTheScreen();
});

test('follows an expense that moves to another year', async () => {
  await openExpenseForm();

  await pickDate(/^Date:/, '2025-12-30');
  await submitForm('Save expense');

  expect(screen.getByRole('button', { name: /^Internet, 30 December/ })).toBeOnTheScreen();
});

test('names the month of an expense saved outside the current one', async () => {
  await openExpenseForm();

  await pickDate(/^Date:/, '2026-09-30');
  await submitForm('Save expense');

  expect(screen.getByText('Recorded in September 2026.')).toBeOnTheScreen();
});

test('deletes an expense from its form', async () => {
  await openExpenseForm();

  await pressControl('Delete expense');
  await pressInSheet('Delete this expense?', 'Delete expense');

  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

test('opens the refund from its expense', async () => {
  await openExpenses({ refunds: [buildRefund()] });

  await pressControl(/Refunds Day/);
  await pressControl(/^Veio com defeito/);

  expect(await screen.findByText('Edit refund')).toBeOnTheScreen();
});

test('leads from the refunds category to the refund form', async () => {
  await openExpenses({});

  await pressControl('Add');
  await pressControl('Refunds', 'radio');

  expect(await screen.findByText('New refund')).toBeOnTheScreen();
});
