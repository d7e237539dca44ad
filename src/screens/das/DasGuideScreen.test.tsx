import { act, screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  findSheet,
  pickDate,
  pressControl,
  pressInSheet,
  submitForm,
} from '../../../test/actions';
import { buildSale } from '../../../test/builders';
import { buildDasPayments } from '../../../test/dasBuilders';
import { createFakeServices } from '../../../test/fakes/services';
import { launchApp, renderApp } from '../../../test/renderApp';
import { completeSecuritySteps, openProfileStep } from '../../../test/setupActions';
import { openDatabase } from '../../services/storage/database';
import * as launch from '../../state/launch';
import { profileUpdated } from '../../state/slices/profile';

const PAID_THROUGH_AUGUST = buildDasPayments('2025-03', '2026-08');
const NEXT_DAS_LABEL = 'DAS for September, R$ 82,05, due 20 Oct, In 6 days';

async function openGuide() {
  await renderApp({ dasPayments: PAID_THROUGH_AUGUST });
  await pressControl(NEXT_DAS_LABEL);
}

async function fillMeiFields(openingDate: string) {
  await fillField('Business name', 'Loja Exemplo');
  await fillField('CNPJ', '12ABC34501DE35');
  await pickDate(/^Opening date/, openingDate);
}

test('a mid-year reset counts 12 outstanding and shows the past-due months as overdue', async () => {
  await openGuide();

  await pressControl('Reset year');
  await pressInSheet('Reset 2026?', 'Reset year');

  expect(await screen.findByText('0 paid · 12 outstanding')).toBeOnTheScreen();
  expect(screen.getAllByText('Overdue')).toHaveLength(8);
});

test('an overdue month that was paid on time mentions no fine', async () => {
  await renderApp({ dasPayments: buildDasPayments('2025-03', '2026-07') });
  await pressControl(/^DAS for August/);
  await pressControl(/^August,/);
  expect(await screen.findByText(/^A late slip/)).toBeOnTheScreen();

  await pickDate(/^Payment date/, '2026-09-21');

  expect(screen.queryByText(/^A late slip/)).toBeNull();
});

test("the header's amount applies to the unpaid months only", async () => {
  await openGuide();

  await pressControl('Monthly amount: R$ 82,05');
  await fillField('Monthly amount', '90,00');
  await pressInSheet('DAS amount in 2026', 'Save');

  expect(await screen.findAllByLabelText(/^\w+, R\$ 90,00, Outstanding/)).toHaveLength(4);
  expect(screen.getAllByLabelText(/^\w+, R\$ 82,05.*, Paid/)).toHaveLength(8);
});

test('unmarking names the recorded expense and reopens the month', async () => {
  await openGuide();
  await pressControl(/^September,/);
  await pressInSheet('DAS for September 2026', 'Mark paid');

  await pressControl(/^September.*, Paid/);
  const sheet = await findSheet('DAS for September 2026');
  expect(sheet.getByText('The expense of R$ 82,05 will be deleted too.')).toBeOnTheScreen();
  await pressControl('Unmark payment');

  expect(await screen.findByLabelText(/^September.*Outstanding/)).toBeOnTheScreen();
});

test("an estimated year's label ends when the owner confirms the amount", async () => {
  await openGuide();
  await pressControl('Next year');
  expect(screen.getAllByText(/· estimated$/)).toHaveLength(12);

  await pressControl(/The amount for 2027 is an estimate/);
  await pressInSheet('DAS amount in 2027', 'Confirm amount');

  await screen.findByLabelText('Monthly amount: R$ 89,05');
  expect(screen.queryByText(/estimate/)).toBeNull();
});

test('the activities chosen in setup set the amount', async () => {
  await launchApp(createFakeServices());
  await pressControl('Get started');
  await pressControl(/^Service/, 'checkbox');
  await pressControl('Continue');
  await fillMeiFields('2026-09-01');
  await pressControl('Continue');

  await completeSecuritySteps('1234');

  expect(screen.getByLabelText(/^DAS for September, R\$ 87,05/)).toBeOnTheScreen();
});

test('setup does not continue without an activity', async () => {
  await launchApp(createFakeServices());
  await pressControl('Get started');

  await pressControl(/^Resale/, 'checkbox');
  await pressControl('Continue');

  expect(await screen.findByText(/at least one activity/)).toBeOnTheScreen();
});

test('the notice opens an overdue month of another year', async () => {
  const { '2025-06': _unpaid, ...dasPayments } = PAID_THROUGH_AUGUST;
  await renderApp({ dasPayments });
  await pressControl(/^DAS for June 2025/);
  await pressControl('Next year');

  await pressControl(/June 2025 was due 450 days ago/);

  expect((await findSheet('DAS for June 2025')).getByLabelText('Amount paid')).toHaveDisplayValue(
    'R$ 76,90',
  );
});

test('setup shows no debt for an MEI opened before the wage table', async () => {
  await launchApp();
  await openProfileStep('I am an MEI');
  await fillMeiFields('2019-05-10');

  await pressControl('Continue');
  await completeSecuritySteps('1234');

  expect(screen.getByLabelText(NEXT_DAS_LABEL)).toBeOnTheScreen();
});

test('completing the MEI fields after setup asks whether the DAS is up to date', async () => {
  await renderApp({ profile: { cnpj: undefined, openingDate: undefined } });
  await pressControl('Settings');
  await pressControl(/^Loja Exemplo/);
  await fillMeiFields('2026-02-10');

  await pressControl('Some are late', 'radio');
  await pressControl('Previous month');
  await submitForm('Save');
  await pressControl('Back');

  expect(await screen.findByLabelText(/^DAS for July.*2 overdue$/)).toBeOnTheScreen();
});

describe('the mode switch', () => {
  test('leaves no DAS or ceiling section or reminder in CPF mode', async () => {
    const services = createFakeServices();
    services.notifications.isGranted = true;
    await renderApp({}, services);
    await waitFor(() => expect(services.notifications.scheduled).toHaveLength(24));

    await pressControl('CPF', 'radio');

    expect(services.notifications.scheduled).toEqual([]);
    expect(screen.queryByText(/DAS|[Cc]eiling/)).toBeNull();
    await pressControl('Settings');
    expect(screen.queryByText(/DAS|[Cc]eiling/)).toBeNull();
  });

  test.each([
    ['DAS', NEXT_DAS_LABEL],
    ['ceiling', /MEI ceiling in 2026/],
  ])('removes the open %s route in CPF mode', async (_name, cardName) => {
    const launchStore = jest.spyOn(launch, 'launchStore');
    await renderApp({ dasPayments: PAID_THROUGH_AUGUST });
    const { store } = await launchStore.mock.results.at(-1)!.value;
    await pressControl(cardName);
    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();

    await act(() => void store.dispatch(profileUpdated({ mode: 'CPF' })));

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('loses no data or reminder on the way back to MEI mode', async () => {
    const services = createFakeServices();
    services.notifications.isGranted = true;
    const profile = {
      annualCeilingByYear: { 2026: 70_000_00 },
      dasMonthlyAmountByYear: { 2027: 90_00 },
    };
    await renderApp({ profile, sales: [buildSale()], dasPayments: PAID_THROUGH_AUGUST }, services);
    const readStoredData = async () => (await openDatabase(services)).initialData;
    const expectedData = await readStoredData();

    await pressControl('CPF', 'radio');
    await waitFor(async () => expect((await readStoredData())?.profile?.mode).toBe('CPF'));
    await pressControl('MEI', 'radio');

    await waitFor(async () => expect(await readStoredData()).toEqual(expectedData));
    expect(screen.getByLabelText(NEXT_DAS_LABEL)).toBeOnTheScreen();
    expect(services.notifications.scheduled).toHaveLength(24);
  });
});
