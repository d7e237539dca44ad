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
import { buildRefund, buildSale } from '../../../test/builders';
import type { FakeServices } from '../../../test/fakes/services';
import { openNewRefund, openRefunds } from '../../../test/refundActions';
import { buildSaleWithCosts } from '../../../test/refundFixtures';
import { renderApp } from '../../../test/renderApp';
import { listRecords } from '../../domain/collection';
import { openDatabase } from '../../services/storage/database';

const sale = buildSaleWithCosts({ date: '2026-10-03', description: 'Luminária de mesa' });

async function readStoredRefunds(services: FakeServices) {
  const { initialData } = await openDatabase(services);
  return listRecords(initialData!.refunds);
}

async function openRefundOfSale() {
  await pressControl(/^Luminária de mesa/);
  await pressControl('Record a refund');
}

async function linkSale() {
  await pressControl(/^Link a sale/);
  await pressControl(/^Luminária de mesa/);
}

test('sums the refunds of the latest year that has any', async () => {
  const dates = ['2024-12-31', '2025-01-01', '2025-11-20'];
  await renderApp({ refunds: dates.map(date => buildRefund({ date, amount: 50_00 })) });

  await openRefunds();

  expect(screen.getByRole('summary', { name: /Refunded/ })).toHaveTextContent(
    /R\$ 100,00.*2 refunds in 2025/,
  );
});

describe('sale picker', () => {
  test('searches sales without regard to accents', async () => {
    await renderApp({ sales: [sale, buildSale({ description: 'Cabo USB-C' })] });
    await openNewRefund();

    await pressControl(/^Link a sale/);
    await fillField('Search sales', 'luminaria');

    expect(screen.getByText('Luminária de mesa')).toBeOnTheScreen();
    expect(screen.queryByText('Cabo USB-C')).toBeNull();
  });

  test('does not offer a fully refunded sale', async () => {
    await renderApp({ sales: [sale], refunds: [buildRefund({ saleId: sale.id, amount: 200_00 })] });
    await openNewRefund();

    await pressControl(/^Link a sale/);

    expect(await screen.findByText('Fully refunded')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Luminária de mesa/ })).toBeNull();
  });

  test('links the same sale again after it was unlinked', async () => {
    const services = await renderApp({ sales: [sale] });
    await openNewRefund();

    await linkSale();
    await pressControl('Unlink the sale');
    await linkSale();
    await submitForm('Save refund');

    expect(await readStoredRefunds(services)).toMatchObject([{ saleId: sale.id, amount: 200_00 }]);
  });
});

describe('refund of a sale', () => {
  test('previews the effect of a recovery', async () => {
    await renderApp({ sales: [sale] });
    await openRefundOfSale();

    await pressControl('All: Cost back in stock', 'checkbox');

    expect(screen.getByLabelText('Effect on profit: -R$ 100,00')).toBeOnTheScreen();
    expect(screen.getByText('Profit left on the sale').parent).toHaveTextContent(/-R\$ 40,00/);
  });

  test('saves a whole cancellation on the date of the sale with everything recovered', async () => {
    const services = await renderApp({ sales: [sale] });
    await openRefundOfSale();

    await pressControl('Cancellation', 'radio');
    await submitForm('Save refund');

    expect(await readStoredRefunds(services)).toMatchObject([
      { date: sale.date, amount: 200_00, recoveredCost: 100_00, recoveredFees: 40_00 },
    ]);
  });

  test('lists a new refund in the form of its sale', async () => {
    await renderApp({ sales: [sale] });
    await openRefundOfSale();

    await pressControl('Arrived faulty');
    await submitForm('Save refund');

    expect(
      screen.getByRole('button', { name: 'Return, Today · Arrived faulty, R$ 200,00' }),
    ).toBeOnTheScreen();
  });

  test('names the amount that earlier refunds leave', async () => {
    await renderApp({ sales: [sale], refunds: [buildRefund({ saleId: sale.id, amount: 50_00 })] });
    await openRefundOfSale();

    await fillField('Refund amount', '150,01');
    await pressControl('Save refund');

    expect(
      await screen.findByText('Up to R$ 150,00 of this sale can be refunded.'),
    ).toBeOnTheScreen();
  });

  test('withdraws the error of a date before the sale once the sale is unlinked', async () => {
    await renderApp({ sales: [sale] });
    await openRefundOfSale();
    await pickDate(/^Date:/, '2026-10-02');
    const error = await screen.findByText(/cannot be dated before its sale, on 3 Oct 2026/);

    await pressControl('Unlink the sale');

    expect(error).not.toBeOnTheScreen();
  });

  test('deletes the refunds with their sale', async () => {
    const refunds = [buildRefund({ saleId: sale.id })];
    const services = await renderApp({ sales: [sale], refunds });

    await requestRowDeletion(/^Luminária de mesa/);
    await screen.findByText(/Its refund is deleted too/);
    await pressInSheet('Delete this sale?', 'Delete sale');
    await screen.findByText('Sale deleted');

    expect(await readStoredRefunds(services)).toEqual([]);
  });
});

test('shows and keeps the negative fees of an imported refund whose sale has no cost', async () => {
  const refund = buildRefund({ saleId: sale.id, amount: 200_00, recoveredFees: -12_30 });
  const services = await renderApp({ sales: [{ ...sale, unitCost: null }], refunds: [refund] });
  await openRefunds();

  await pressControl(/^Luminária de mesa/);
  expect(screen.getByLabelText('Fee, shipping and packaging')).toHaveDisplayValue('-R$ 12,30');
  expect(screen.getByText(/This sale has no cost yet/)).toBeOnTheScreen();
  await fillField('Reason (optional)', 'Extraviado');
  await submitForm('Save refund');

  expect(await readStoredRefunds(services)).toEqual([{ ...refund, reason: 'Extraviado' }]);
});

test('stores the classification of an unlinked refund in CPF mode', async () => {
  const services = await renderApp({ profile: { mode: 'CPF' } });
  await pressControl('Add');
  await pressControl('Refund', 'radio');

  await fillField('Refund amount', '80,00');
  await pressControl('Service', 'radio');
  await pressControl('Invoiced', 'checkbox');
  await pressControl('Paid by a company', 'checkbox');
  await submitForm('Save refund');

  expect(await readStoredRefunds(services)).toMatchObject([
    { amount: 80_00, activity: 'service', hasInvoice: true, payerType: 'company' },
  ]);
});

test('opens a refund from its expense', async () => {
  await renderApp({ refunds: [buildRefund({ amount: 50_00, reason: 'Cor errada' })] });
  await openTab('Expenses');

  await pressControl(/Refunds Day/);
  await pressControl(/^Cor errada/);

  expect(await screen.findByLabelText('Refund amount')).toHaveDisplayValue('R$ 50,00');
});

test('leads from the refunds category of an expense to the refund form', async () => {
  await renderApp();
  await openTab('Expenses');
  await pressControl('Add');

  await pressControl('Refunds', 'radio');

  expect(await screen.findByRole('heading', { name: 'New refund' })).toBeOnTheScreen();
});
