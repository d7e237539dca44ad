import { screen } from '@testing-library/react-native';
import { fillField, pressControl, pressInSheet, submitForm } from '../actions';
import { buildSale } from '../builders';
import { buildDasPayments } from '../dasBuilders';
import { createFakeServices } from '../fakes/services';
import { renderApp } from '../renderApp';

async function addSale(grossValue: string) {
  await pressControl('Add');
  await fillField('Total sale value', grossValue);
  await submitForm('Save sale');
}

test('check 3: the 80% exemption alert appears once in a month', async () => {
  const title = 'You have used 80% of your limit for October';
  const { notifications } = await renderApp({
    profile: { mode: 'CPF' },
    sales: [buildSale({ grossValue: 2_200_00 })],
  });
  notifications.isGranted = true;
  expect(screen.queryByText(title)).toBeNull();

  await addSale('400,00');
  expect(screen.getByText(title)).toBeOnTheScreen();
  await pressControl('Dismiss alert');
  await addSale('50,00');

  expect(screen.queryByText(title)).toBeNull();
  expect(notifications.shown).toMatchObject([{ title }]);
});

test('check 5: an unpaid month past its due date is overdue until it is marked paid', async () => {
  await renderApp({ dasPayments: buildDasPayments('2025-03', '2026-07') });
  await pressControl(/^DAS for August/);

  await pressControl('August, R$ 82,05, Overdue, Was due 21 Sep');
  await pressInSheet('DAS for August 2026', 'Mark paid');

  expect(
    await screen.findByRole('button', {
      name: 'August, R$ 82,05, Paid, Due date 21 Sep, paid 14 Oct',
    }),
  ).toBeOnTheScreen();
});

test('check 6: resetting a year with 3 paid months leaves all 12 outstanding', async () => {
  await renderApp(
    { dasPayments: buildDasPayments('2025-03', '2026-03') },
    createFakeServices({ today: '2026-02-10' }),
  );
  await pressControl(/^DAS for April/);
  expect(screen.getAllByText('Paid')).toHaveLength(3);

  await pressControl('Reset year');
  await pressInSheet('Reset 2026?', 'Reset year');

  await screen.findByText('0 paid · 12 outstanding');
  expect(screen.getAllByText('Outstanding')).toHaveLength(12);
});
