import { buildExpense } from '../../../test/builders';
import { buildDasPayments } from '../../../test/dasBuilders';
import { createTestStore, openStore } from '../../../test/store';
import { listRecords } from '../../domain/collection';
import { listYearMonths } from '../../domain/dates';
import { clearDasPayments, markDasPaid } from './das';
import { deleteExpense, saveExpense } from './expenses';

const PAYMENT = { month: '2026-08', amount: 85_10, paidOn: '2026-10-02' };

async function createPaidStore(overrides = {}) {
  const { store, services } = await createTestStore(overrides);
  await store.dispatch(markDasPaid({ ...PAYMENT, expenseNote: 'DAS' }));
  const expense = listRecords(store.getState().expenses).find(({ note }) => note === 'DAS')!;
  return { store, services, expense };
}

describe('markDasPaid', () => {
  test('stores the payment with its fees expense', async () => {
    const { services, expense } = await createPaidStore();

    const state = (await openStore(services)).store.getState();

    expect(state.dasPayments).toEqual({
      '2026-08': { id: '2026-08', amount: 85_10, paidOn: '2026-10-02', expenseId: expense.id },
    });
    expect(listRecords(state.expenses)).toMatchObject([
      { date: '2026-10-02', category: 'fees', amount: 85_10 },
    ]);
  });

  test('records no expense without expenseNote', async () => {
    const { store } = await createTestStore();

    await store.dispatch(markDasPaid(PAYMENT));

    expect(listRecords(store.getState().expenses)).toEqual([]);
  });

  test('dates the expense of a scheduled payment today', async () => {
    const { store } = await createTestStore();

    await store.dispatch(markDasPaid({ ...PAYMENT, paidOn: '2026-10-20', expenseNote: 'DAS' }));

    expect(store.getState().dasPayments['2026-08'].paidOn).toBe('2026-10-20');
    expect(listRecords(store.getState().expenses)).toMatchObject([{ date: '2026-10-14' }]);
  });
});

describe('clearDasPayments', () => {
  test("removes the payment's expense and no other", async () => {
    const otherExpense = buildExpense({ category: 'fees', amount: 85_10, date: '2026-10-02' });
    const { store } = await createPaidStore({ expenses: [otherExpense] });

    await store.dispatch(clearDasPayments(['2026-08']));

    expect(listRecords(store.getState().expenses)).toEqual([otherExpense]);
  });

  test('removes an expense that the owner moved to another month', async () => {
    const { store, expense } = await createPaidStore();
    await store.dispatch(saveExpense({ ...expense, date: '2026-09-15', amount: 90_00 }, expense));

    await store.dispatch(clearDasPayments(['2026-08']));

    expect(listRecords(store.getState().expenses)).toEqual([]);
  });

  test('removes a payment whose expense the owner deleted', async () => {
    const { store, expense } = await createPaidStore();
    await store.dispatch(deleteExpense(expense));

    await store.dispatch(clearDasPayments(['2026-08']));

    expect(store.getState().dasPayments).toEqual({});
  });

  test("keeps another year's payments", async () => {
    const { store } = await createTestStore({
      dasPayments: buildDasPayments('2025-12', '2026-03'),
    });

    await store.dispatch(clearDasPayments(listYearMonths(2026)));

    expect(Object.keys(store.getState().dasPayments)).toEqual(['2025-12']);
  });
});
