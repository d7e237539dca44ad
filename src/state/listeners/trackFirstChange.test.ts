import { buildSale } from '../../../test/builders';
import { TEST_TODAY } from '../../../test/fakes/services';
import { createTestStore, openStore } from '../../../test/store';
import { shiftDate } from '../../domain/dates';
import { selectIsBackupOutdated } from '../selectors/backup';
import { backupSaved } from '../slices/backupStatus';
import { preferencesUpdated } from '../slices/preferences';
import { todayChanged } from '../slices/session';
import type { AppStore } from '../store';
import { commitActions } from '../thunks/commit';
import { addSale, deleteSale } from '../thunks/sales';

function isOutdatedAfter(store: AppStore, dayCount: number) {
  store.dispatch(todayChanged(shiftDate(TEST_TODAY, dayCount)));
  return selectIsBackupOutdated(store.getState());
}

test('a backup is due 30 days after the first change, whatever changes later', async () => {
  const { store } = await createTestStore();
  await store.dispatch(addSale(buildSale()));
  expect(isOutdatedAfter(store, 29)).toBe(false);

  await store.dispatch(addSale(buildSale()));

  expect(isOutdatedAfter(store, 30)).toBe(true);
});

test('deleting an old record counts as a change', async () => {
  const sale = buildSale({ date: '2025-05-05' });
  const { store } = await createTestStore({ sales: [sale] });

  await store.dispatch(deleteSale(sale));

  expect(isOutdatedAfter(store, 30)).toBe(true);
});

test('the date of the first change survives a restart', async () => {
  const { store, services } = await createTestStore();
  await store.dispatch(addSale(buildSale()));

  expect(isOutdatedAfter((await openStore(services)).store, 30)).toBe(true);
});

test('a preference is not a change', async () => {
  const { store } = await createTestStore({ sales: [buildSale()] });

  await store.dispatch(commitActions(preferencesUpdated({ theme: 'dark' })));

  expect(isOutdatedAfter(store, 365)).toBe(false);
});

test('no backup is due while nothing changes after one', async () => {
  const { store } = await createTestStore();
  await store.dispatch(addSale(buildSale()));

  await store.dispatch(commitActions(backupSaved(TEST_TODAY)));

  expect(isOutdatedAfter(store, 365)).toBe(false);
});
