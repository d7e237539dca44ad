import { buildSale } from '../../test/builders';
import { createFakeServices } from '../../test/fakes/services';
import { createTestStore, openStore } from '../../test/store';
import { listRecords } from '../domain/collection';
import { openDatabase } from '../services/storage/database';
import { preferencesUpdated } from './slices/preferences';
import { commitActions } from './thunks/commit';
import { addSale } from './thunks/sales';

async function saveSaleOnFullDisk() {
  const app = await createTestStore();
  jest.useFakeTimers();
  const setMany = jest
    .spyOn(app.services.keyValueStorage, 'setMany')
    .mockRejectedValue(new Error('disk full'));
  const isStored = await app.store.dispatch(addSale(buildSale()));
  return { ...app, setMany, isStored };
}

afterEach(() => jest.useRealTimers());

test('a failed write is reported and keeps the state', async () => {
  const { store, isStored } = await saveSaleOnFullDisk();

  expect(isStored).toBe(false);
  expect(store.getState().session.hasWriteError).toBe(true);
  expect(listRecords(store.getState().sales)).toHaveLength(1);
});

test('a failed write is retried until it is stored', async () => {
  const { store, services, setMany } = await saveSaleOnFullDisk();
  const waitForStateChange = () => new Promise<void>(resolve => store.subscribe(resolve));

  setMany.mockRestore();
  jest.advanceTimersByTime(3_000);
  await waitForStateChange();

  expect(store.getState().session.hasWriteError).toBe(false);
  expect(listRecords((await openDatabase(services)).initialData!.sales)).toHaveLength(1);
});

test('a write that fails after dispose schedules no retry', async () => {
  const { store } = await saveSaleOnFullDisk();

  const pendingCommit = store.dispatch(commitActions());
  store.dispose();
  await pendingCommit;
  // Lets redux-persist's own interval end.
  jest.advanceTimersByTime(1);

  expect(jest.getTimerCount()).toBe(0);
});

test('nothing is stored before setup completes', async () => {
  const { store, services } = await openStore(createFakeServices());

  await store.dispatch(commitActions(preferencesUpdated({ theme: 'dark' })));

  expect(services.keyValueStorage.rows.size).toBe(0);
});
