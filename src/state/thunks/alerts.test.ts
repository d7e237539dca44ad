import { buildRefund, buildSale } from '../../../test/builders';
import { buildDasPayments } from '../../../test/dasBuilders';
import { createFakeServices } from '../../../test/fakes/services';
import { createTestStore, openStore } from '../../../test/store';
import { selectPendingAlert } from '../selectors/alerts';
import { todayChanged } from '../slices/session';
import type { AppStore } from '../store';
import { raiseAlert } from './alerts';
import { commitLedgerChanges } from './ledger';
import { disableNotifications, enableNotifications } from './notifications';

const TEXT = { title: 'Title', body: 'Body', channelName: 'Channel' };

/** Raises every pending alert and returns their kinds. */
async function raisePendingAlerts(store: AppStore): Promise<string[]> {
  const alert = selectPendingAlert(store.getState());
  if (!alert) {
    return [];
  }
  await store.dispatch(raiseAlert(alert, TEXT));
  return [alert.kind, ...(await raisePendingAlerts(store))];
}

function createStoreWithSale(mode, sale) {
  return createTestStore({ profile: { mode }, sales: [buildSale(sale)] });
}

test.each([
  ['CPF', 2_259_19, []],
  ['CPF', 2_259_20, ['exempt80']],
  ['CPF', 2_824_00, ['exempt100']],
  ['CPF', 5_000_00, ['exempt100']],
  ['CPF', 5_100_00, ['exempt100', 'taxDue']],
  ['MEI', 64_799_99, []],
  ['MEI', 64_800_00, ['ceiling80']],
  ['MEI', 81_000_00, ['ceiling100']],
])('in %s mode, revenue of %i cents raises %j', async (mode, grossValue, expected) => {
  const { store } = await createStoreWithSale(mode, { grossValue });

  expect(await raisePendingAlerts(store)).toEqual(expected);
});

test('income from a company raises no taxDue', async () => {
  const { store } = await createStoreWithSale('CPF', {
    grossValue: 9_000_00,
    payerType: 'company',
  });

  expect(await raisePendingAlerts(store)).toEqual(['exempt100']);
});

test.each([
  ['CPF', '2026-09-30'],
  ['MEI', '2025-12-31'],
])('in %s mode, an excess on %s is not in the current period', async (mode, date) => {
  const { store } = await createStoreWithSale(mode, { grossValue: 90_000_00, date });

  expect(await raisePendingAlerts(store)).toEqual([]);
});

test('an alert does not repeat after a restart', async () => {
  const { store, services } = await createStoreWithSale('CPF', { grossValue: 2_600_00 });
  await raisePendingAlerts(store);

  expect(await raisePendingAlerts((await openStore(services)).store)).toEqual([]);
});

test('a refund from over 100% to over 80% raises nothing', async () => {
  const { store } = await createStoreWithSale('CPF', { grossValue: 3_000_00 });
  await raisePendingAlerts(store);

  await store.dispatch(
    commitLedgerChanges({ refunds: { added: [buildRefund({ amount: 400_00 })] } }),
  );

  expect(await raisePendingAlerts(store)).toEqual([]);
});

test('the next month raises its own alert', async () => {
  const { store } = await createStoreWithSale('CPF', { grossValue: 2_600_00 });
  await raisePendingAlerts(store);

  store.dispatch(todayChanged('2026-11-03'));
  const sale = buildSale({ grossValue: 2_600_00, date: '2026-11-03' });
  await store.dispatch(commitLedgerChanges({ sales: { added: [sale] } }));

  expect(await raisePendingAlerts(store)).toEqual(['exempt80']);
});

test.each([
  ['2026-10-16', []],
  ['2026-10-17', ['dasDue']],
  ['2026-10-31', ['dasDue']],
])('on %s, an unpaid DAS due on 20 October raises %j', async (today, expected) => {
  const { store } = await createTestStore({}, createFakeServices({ today }));

  expect(await raisePendingAlerts(store)).toEqual(expected);
});

test('a paid DAS raises nothing on its due date', async () => {
  const { store } = await createTestStore(
    { dasPayments: buildDasPayments('2026-09', '2026-09') },
    createFakeServices({ today: '2026-10-20' }),
  );

  expect(await raisePendingAlerts(store)).toEqual([]);
});

test('posts no notification after the owner turns them off', async () => {
  const { store, services } = await createStoreWithSale('CPF', { grossValue: 2_600_00 });
  await store.dispatch(enableNotifications());
  await store.dispatch(disableNotifications());

  await raisePendingAlerts(store);

  expect(services.notifications.shown).toEqual([]);
});

test('logs the alert when its notification fails', async () => {
  const { store, services } = await createStoreWithSale('CPF', { grossValue: 2_600_00 });
  await store.dispatch(enableNotifications());
  jest.spyOn(services.notifications, 'showNotification').mockRejectedValue(new Error('failure'));

  await raisePendingAlerts(store);

  expect(store.getState().alertLog).toMatchObject([{ kind: 'exempt80', period: '2026-10' }]);
});
