import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pickDate,
  pressControl,
  pressInSheet,
  submitForm,
} from '../../../../test/actions';
import { buildRefund, buildSale } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { listRecords } from '../../../domain/collection';
import { openDatabase } from '../../../services/storage/database';

const FEE_LABEL = 'Platform or card terminal fee';
const SHOPEE = { id: 'shopee', name: 'Shopee', feeBasisPoints: 2000, fixedFee: 4_00 };
const PIX = { id: 'pix', name: 'Pix', feeBasisPoints: 0, fixedFee: 0 };

async function openNewSale(data = {}) {
  const services = await renderApp(data);
  await pressControl('Add');
  return services;
}

async function readStoredSales(services) {
  return listRecords((await openDatabase(services)).initialData.sales);
}

describe('bad input', () => {
  test.each([
    ['Total sale value', '0,00', 'Enter an amount above zero.'],
    [FEE_LABEL, '100,01', 'The percentage must be between 0 and 100.'],
    ['Quantity', '0', 'Use 1 to 99.999.'],
  ])('in %s (%s) gets a message and keeps the form', async (label, text, message) => {
    await openNewSale();
    await fillField('Total sale value', '50,00');
    await fillField('What did you sell?', 'Caneca');

    await fillField(label, text);
    await pressControl('Save sale');

    expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Caneca')).toBeOnTheScreen();
  });

  test('a future date gets a message', async () => {
    await openNewSale();

    await pickDate(/^Date:/, '2026-10-15');
    await pressControl('Save sale');

    expect(await screen.findByText('The date cannot be in the future.')).toBeOnTheScreen();
  });

  test('a value below the refunds of the sale gets a message', async () => {
    const sale = buildSale();
    await renderApp({ sales: [sale], refunds: [buildRefund({ saleId: sale.id })] });

    await pressControl(/^Fone sem fio/);
    await fillField('Total sale value', '49,99');
    await pressControl('Save sale');

    expect(await screen.findByText(/already has R\$ 50,00 in refunds/)).toBeOnTheScreen();
  });
});

test('stores one sale for two presses of Save', async () => {
  const services = await openNewSale();
  await fillField('Total sale value', '50,00');
  const saveButton = screen.getByRole('button', { name: 'Save sale' });

  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);
  await screen.findByText('Sale saved');

  expect(await readStoredSales(services)).toHaveLength(1);
});

test('asks before discarding edits', async () => {
  await openNewSale();
  await fillField('What did you sell?', 'Caneca');

  await pressControl('Back');
  await pressInSheet('Discard your changes?', 'Keep editing');

  expect(await screen.findByDisplayValue('Caneca')).toBeOnTheScreen();
});

test('keeps the negative amounts and the unknown cost of an imported sale through an edit', async () => {
  const sale = buildSale({
    feeValue: -2_00,
    shipping: -5_00,
    unitCost: null,
    externalId: '2000099',
  });
  const services = await renderApp({ sales: [sale] });

  await pressControl(/^Fone sem fio/);
  await fillField('What did you sell?', 'Fone azul');
  await submitForm('Save sale');

  expect(await readStoredSales(services)).toEqual([
    { ...sale, description: 'Fone azul', updatedAt: services.clock.getNow().toISOString() },
  ]);
});

test('asks a service for no shipping until the owner opens those fields', async () => {
  await openNewSale({ profile: { activities: ['service'] } });
  expect(screen.queryByLabelText('Shipping')).toBeNull();

  await pressControl('Add shipping and packaging');

  expect(screen.getByLabelText('Shipping')).toBeOnTheScreen();
});

test('starts from the choices of the last sale', async () => {
  await openNewSale({
    sales: [buildSale({ activity: 'manufacturing', hasInvoice: true, channelId: 'pix' })],
  });

  expect(screen.getByRole('radio', { name: 'Own make' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Invoiced' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Pix' })).toBeChecked();
});

test('stores a sale marked as paid by a company in CPF mode', async () => {
  const services = await openNewSale({ profile: { mode: 'CPF' } });

  await fillField('Total sale value', '50,00');
  await pressControl('Paid by a company', 'checkbox');
  await submitForm('Save sale');

  expect(await readStoredSales(services)).toMatchObject([{ payerType: 'company' }]);
});

describe('a channel with a fixed fee', () => {
  beforeEach(async () => {
    await openNewSale({
      channels: [
        SHOPEE,
        PIX,
        { id: 'fair', name: 'Feira', feeBasisPoints: 10_000, fixedFee: 1_00 },
      ],
    });
    await pressControl('Shopee', 'radio');
  });

  test('fills a fee that follows the sale value', async () => {
    await fillField('Total sale value', '128,00');

    expect(screen.getByLabelText(FEE_LABEL)).toHaveDisplayValue('R$ 29,60');
  });

  test('refuses a filled fee above the largest amount', async () => {
    await pressControl('Feira', 'radio');
    await fillField('Total sale value', '9.999.999,99');
    await pressControl('Save sale');

    expect(await screen.findByText('The largest amount is R$ 9.999.999,99.')).toBeOnTheScreen();
  });

  test('leaves a fee that the owner typed', async () => {
    await fillField(FEE_LABEL, '7,00');
    await fillField('Total sale value', '128,00');

    expect(screen.getByLabelText(FEE_LABEL)).toHaveDisplayValue('R$ 7,00');
  });

  test('takes its fee away when a free channel is chosen', async () => {
    await pressControl('Pix', 'radio');

    expect(screen.getByLabelText(FEE_LABEL)).toHaveDisplayValue('');
  });
});

test('reuses the last percent of a channel whose fee is not entered', async () => {
  await openNewSale({
    sales: [buildSale({ channelId: 'card-terminal', feeType: 'percent', feeValue: 350 })],
  });

  expect(screen.getByLabelText(FEE_LABEL)).toHaveDisplayValue('3,5');
});

test('keeps the fee through a change of its type and back', async () => {
  await openNewSale();
  await fillField('Total sale value', '200,00');
  await fillField(FEE_LABEL, '4,35');

  await pressControl('Fee in R$', 'radio');
  await pressControl('Fee in %', 'radio');

  expect(screen.getByLabelText(FEE_LABEL)).toHaveDisplayValue('4,35');
});

describe('a repeat sale', () => {
  const amounts = {
    grossValue: 128_00,
    unitCost: 50_00,
    feeValue: 29_60,
    packaging: 2_50,
    channelId: 'shopee',
  };
  const data = { channels: [SHOPEE], sales: [buildSale({ ...amounts, date: '2026-10-01' })] };

  test.each(['Home', 'Sales', 'Expenses', 'Treasury'])(
    'takes three taps from the %s tab',
    async tabName => {
      const services = await renderApp(data);
      await openTab(tabName);

      await pressControl('Add');
      await pressControl('Repeat Fone sem fio');
      await submitForm('Save sale');

      expect((await readStoredSales(services))[1]).toMatchObject({
        ...amounts,
        description: 'Fone sem fio',
        date: '2026-10-14',
      });
    },
  );

  test.each(['Sales', 'Expenses'])(
    'multiplies the price by the quantity from the %s tab',
    async tabName => {
      await renderApp(data);
      await openTab(tabName);
      await pressControl('Add');

      await pressControl('Repeat Fone sem fio');
      await pressControl('Increase quantity');

      expect(screen.getByLabelText('Total sale value')).toHaveDisplayValue('R$ 256,00');
    },
  );

  test('fills a cost that was typed and then erased', async () => {
    await openNewSale(data);
    await fillField('Cost per unit', '1,00');
    await fillField('Cost per unit', '');

    await pressControl('Repeat Fone sem fio');

    expect(screen.getByLabelText('Cost per unit')).toHaveDisplayValue('R$ 50,00');
  });

  test('keeps the values that were typed first', async () => {
    const services = await openNewSale(data);

    await fillField('Total sale value', '330,00');
    await fillField('Quantity', '3');
    await fillField('Shipping', '12,00');
    await pressControl('Repeat Fone sem fio');
    await submitForm('Save sale');

    expect((await readStoredSales(services))[1]).toMatchObject({
      grossValue: 330_00,
      quantity: 3,
      shipping: 12_00,
      unitCost: 50_00,
      feeValue: 70_00,
    });
  });
});
