import { buildSale } from '../../../test/builders';
import { TEST_TODAY } from '../../../test/fakes/services';
import { createTestStore, openStore } from '../../../test/store';
import { shiftDate } from '../../domain/dates';
import { selectIsBackupDue } from '../selectors/backup';
import { backupSaved } from '../slices/backupStatus';
import { preferencesUpdated } from '../slices/preferences';
import { todayChanged } from '../slices/session';
import type { AppStore } from '../store';
import { commitActions } from '../thunks/commit';
import { addSale, deleteSale } from '../thunks/sales';

function isDueAfter(store: AppStore, dayCount: number) {
  store.dispatch(todayChanged(shiftDate(TEST_TODAY, dayCount)));
  return selectIsBackupDue(store.getState());
}

test('a backup is due 30 days after the first change, whatever changes later', async () => {
  const { store } = await createTestStore();
  await store.dispatch(addSale(buildSale()));
  expect(isDueAfter(store, 29)).toBe(false);

  await store.dispatch(addSale(buildSale()));

  expect(isDueAfter(store, 30)).toBe(true);
});

test('deleting an old record counts as a change', async () => {
  const sale = buildSale({ date: '2025-05-05' });
  const { store } = await createTestStore({ sales: [sale] });

  await store.dispatch(deleteSale(sale));

  expect(isDueAfter(store, 30)).toBe(true);
});

test('the date of the first change survives a restart', async () => {
  const { store, services } = await createTestStore();
  await store.dispatch(addSale(buildSale()));

  expect(isDueAfter((await openStore(services)).store, 30)).toBe(true);
});

test('a preference is not a change', async () => {
  const { store } = await createTestStore({ sales: [buildSale()] });

  await store.dispatch(commitActions(preferencesUpdated({ theme: 'dark' })));

  expect(isDueAfter(store, 365)).toBe(false);
});

test('no backup is due while nothing changes after one', async () => {
  const { store } = await createTestStore();
  await store.dispatch(addSale(buildSale()));

  await store.dispatch(commitActions(backupSaved(TEST_TODAY)));

  expect(isDueAfter(store, 365)).toBe(false);
});
