import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  findSheet,
  pickDate,
  pressAndroidBack,
  pressControl,
  pressInSheet,
  submitForm,
} from '../../../test/actions';
import { buildSale } from '../../../test/builders';
import { buildPriorRevenueByMonth } from '../../../test/priorRevenue';
import { renderApp, restartApp, unlockApp } from '../../../test/renderApp';

const LIMIT_CARD = /^(MEI ceiling in|Your limit in)/;

async function expectCardText(expected: RegExp) {
  await waitFor(() =>
    expect(screen.getByRole('button', { name: LIMIT_CARD })).toHaveTextContent(expected),
  );
}

describe('MEI ceiling', () => {
  test('a switch to MEI without its profile fields leads to the profile', async () => {
    await renderApp({ profile: { mode: 'CPF', cnpj: undefined, openingDate: undefined } });

    await pressControl('MEI', 'radio');
    await pressControl(/Complete your MEI profile/);

    expect(await screen.findByLabelText('CNPJ')).toBeOnTheScreen();
  });

  test('an excess caused by revenue before the opening names no consequence', async () => {
    await renderApp({
      profile: { openingDate: '2026-10-01' },
      sales: [buildSale({ date: '2026-05-10', grossValue: 30_000_00 })],
    });

    await expectCardText(/Check with an accountant\.Includes R\$ 30\.000,00 from before/);
    expect(screen.queryByText(/leave the MEI/)).toBeNull();
  });

  test('a touch on the chart shows the cumulative revenue of that month', async () => {
    await renderApp({
      priorRevenue: buildPriorRevenueByMonth({
        '2025-04': 1_000_00,
        '2025-05': 250_00,
        '2025-06': 5_00,
      }),
    });
    await pressControl(LIMIT_CARD);
    await pressControl('Previous year');

    await pressControl(/^Total through May/);

    expect(screen.getByText('Total through May').parent).toHaveTextContent(/R\$ 1\.250,00/);
  });

  test('an edited ceiling returns to the legal figure', async () => {
    await renderApp({ profile: { annualCeilingByYear: { 2026: 50_000_00 } } });
    await pressControl(LIMIT_CARD);

    await pressControl('Edit limit');
    await pressControl(/^Use the legal figure/);

    expect(await screen.findByText('of R$ 81.000,00')).toBeOnTheScreen();
  });

  test('a ceiling of zero is refused', async () => {
    await renderApp();
    await pressControl(LIMIT_CARD);
    await pressControl('Edit limit');

    await fillField('Annual ceiling in 2026', '0');
    await pressControl('Save');

    expect(await screen.findByText(/zero/)).toBeOnTheScreen();
  });
});

describe('prior revenue', () => {
  async function submitSaleIntoMarch() {
    await renderApp({ priorRevenue: buildPriorRevenueByMonth({ '2026-03': 1_000_00 }) });
    await pressControl('Add');
    await fillField('Total sale value', '200,00');
    await pickDate(/^Date:/, '2026-03-10');
    await pressControl('Save sale');
    await findSheet('Does the total for March 2026 already include this sale?');
  }

  async function openMarchSale(priorTotal: number) {
    await renderApp({
      sales: [buildSale({ date: '2026-03-10', grossValue: 200_00 })],
      priorRevenue: buildPriorRevenueByMonth({ '2026-03': priorTotal }),
    });
    await pressControl(/^Fone sem fio/);
  }

  test('monthly totals count in the ceiling after a restart', async () => {
    const services = await renderApp({ profile: { openingDate: '2026-08-03' } });
    await pressControl(/2 months of 2026 are blank/);
    await fillField('August', '3.000,00');
    await pressControl('Split August');
    await fillField('August, Resale, invoiced', '500,00');
    await fillField('September', '4.000,00');
    await submitForm('Save totals');

    await restartApp(services);
    await unlockApp();

    await expectCardText(/R\$ 7\.500,00of R\$ 33\.750,00/);
  });

  test('confirming months without sales ends the invitation', async () => {
    await renderApp({ profile: { openingDate: '2026-08-03' } });
    await pressControl(/are blank/);

    await pressControl('I sold nothing in the blank months');
    await submitForm('Save totals');

    expect(screen.queryByText(/blank/)).toBeNull();
  });

  test('a sale that the total includes is counted once', async () => {
    await submitSaleIntoMarch();

    await pressControl('Yes, it is included');

    await expectCardText(/R\$ 1\.000,00of/);
  });

  test('a sale that the total lacks adds to it', async () => {
    await submitSaleIntoMarch();

    await pressControl('No, add it to the month');

    await expectCardText(/R\$ 1\.200,00of/);
  });

  test('lowering a sale that used up the total returns the difference to it', async () => {
    await openMarchSale(0);

    await fillField('Total sale value', '20,00');
    await pressControl('Save sale');
    await pressControl('Yes, put it back');

    await expectCardText(/R\$ 200,00of/);
  });

  test('deleting a sale that was taken out of the total returns it', async () => {
    await openMarchSale(800_00);

    await pressControl('Delete sale');
    await pressInSheet('Delete this sale?', 'Delete sale');
    await pressControl('Yes, put it back');

    await screen.findByText('Sale deleted');
    await expectCardText(/R\$ 1\.000,00of/);
  });

  test('dismissing the question keeps the form', async () => {
    await submitSaleIntoMarch();

    await pressAndroidBack();

    expect(
      await screen.findByRole('button', { name: 'Save sale', disabled: false }),
    ).toBeOnTheScreen();
  });
});

describe('CPF limit', () => {
  const profile = { mode: 'CPF' } as const;

  test('one tap makes the legal exemption the limit', async () => {
    await renderApp({ profile });

    await pressControl(/Use this figure/);

    await expectCardText(/of R\$ 5\.000,00/);
  });

  test('hiding amounts masks every amount on the card', async () => {
    await renderApp({ profile, sales: [buildSale({ grossValue: 7_607_20 })] });

    await pressControl('Hide amounts');

    expect(screen.getByRole('button', { name: LIMIT_CARD })).not.toHaveTextContent(/R\$ \d/);
  });

  test('a taxed month shows its DARF and due date', async () => {
    await renderApp({ profile, sales: [buildSale({ date: '2026-09-10', grossValue: 7_607_20 })] });
    await pressControl(LIMIT_CARD);

    await pressControl('Previous month');

    expect(
      screen.getByText('DARF of R$ 1.016,27, code 0190, due on 30 Oct 2026.'),
    ).toBeOnTheScreen();
  });

  test('the limits in Settings have no ceiling section', async () => {
    await renderApp({ profile });

    await pressControl('Settings');
    await pressControl(/^Limits/);

    expect(screen.getByRole('button', { name: /Your monthly limit$/ })).toBeOnTheScreen();
    expect(screen.queryByText(/ceiling/)).toBeNull();
  });
});
