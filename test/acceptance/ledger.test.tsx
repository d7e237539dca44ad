import { screen } from '@testing-library/react-native';
import { fillField, openTab, pickDate, pressControl, submitForm } from '../actions';
import { buildExpense, buildSale } from '../builders';
import { renderApp, restartApp, unlockApp } from '../renderApp';

async function addExpense(amount: string, date: string) {
  await pressControl('Add');
  await fillField('Expense amount', amount);
  await pickDate(/^Date:/, date);
  await pressControl('Logistics', 'radio');
  await submitForm('Save expense');
}

test('check 2: a sale of 200,00 with its costs shows a net profit of 60,00', async () => {
  const services = await renderApp({ profile: { mode: 'CPF' } });

  await pressControl('Add');
  await fillField('Total sale value', '200,00');
  await fillField('Quantity', '2');
  await fillField('Cost per unit', '50,00');
  await fillField('Platform or card terminal fee', '10');
  await fillField('Shipping', '15,00');
  await fillField('Packaging', '5,00');
  expect(screen.getByLabelText('Net profit: R$ 60,00')).toBeOnTheScreen();
  await submitForm('Save sale');
  await restartApp(services);
  await unlockApp();

  expect(
    screen.getByRole('button', { name: 'Sale, Today, R$ 200,00, Profit R$ 60,00' }),
  ).toBeOnTheScreen();
});

test('check 8: the treasury shows blue 400, red 100 and green 200', async () => {
  await renderApp({
    sales: [buildSale({ grossValue: 1_000_00, unitCost: 400_00, feeValue: 60_00 })],
    expenses: [buildExpense({ amount: 40_00 })],
  });

  await openTab('Treasury');
  await pressControl('Register withdrawal');
  await fillField('Withdrawal amount', '300,00');
  await submitForm('Save withdrawal');

  expect(screen.getByRole('summary', { name: /Restock reserve/ })).toHaveTextContent(/R\$ 400,00/);
  expect(screen.getByRole('summary', { name: /Fees and expenses/ })).toHaveTextContent(
    /R\$ 100,00/,
  );
  expect(screen.getByRole('summary', { name: /Free to withdraw/ })).toHaveTextContent(/R\$ 200,00/);
});

test('check 9: Day holds the expense of today, and Month and Year hold all three', async () => {
  await renderApp();

  await openTab('Expenses');
  await addExpense('10,00', '2026-10-01');
  await addExpense('20,00', '2026-10-13');
  await addExpense('5,50', '2026-10-14');

  expect(
    screen.getByRole('button', { name: /Logistics Day R\$ 5,50 Month R\$ 35,50 Year R\$ 35,50/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Total Day R\$ 5,50 Month R\$ 35,50 Year R\$ 35,50/ }),
  ).toBeOnTheScreen();
});
