import { HIGH_VOLUME_RESELLER } from '../../../dev/scenarios/businesses';
import { generateData } from '../../../dev/scenarios/generateData';
import { buildSale, buildStoredData, buildWithdrawal } from '../../../test/builders';
import { createDeferred } from '../../../test/deferred';
import { createFakeServices, TEST_TODAY } from '../../../test/fakes/services';
import { injectFault } from '../../../test/faultInjection';
import { createTestStore, openStore } from '../../../test/store';
import { createCollection, listRecords } from '../../domain/collection';
import { getFirstDate, listMonths } from '../../domain/dates';
import type { StoredData } from '../../domain/storedData';
import { addSale } from '../../state/thunks/sales';
import { openDatabase } from './database';

async function storeData(data: StoredData) {
  const services = createFakeServices();
  await (await openDatabase(services)).engine.replace(data);
  return services;
}

function generateFiveYears(recordCount: number) {
  return generateData(HIGH_VOLUME_RESELLER, { recordCount, monthCount: 60 }, TEST_TODAY);
}

/** Returns data with more partitions than one storage call takes. */
function buildThousandMonths() {
  const months = listMonths('1943-01', '2026-04');
  return buildStoredData({
    withdrawals: months.map(month => buildWithdrawal({ date: getFirstDate(month) })),
  });
}

test('with 10,000 records, saving a sale writes only its month and the manifest, under 120 KB', async () => {
  const services = await storeData({ ...generateFiveYears(10_000), backupStatus: {} });
  const { store } = await openStore(services);
  const { writes } = services.keyValueStorage;
  writes.length = 0;

  await store.dispatch(addSale(buildSale()));

  expect(writes.map(Object.keys)).toEqual([[expect.stringMatching(/^2026-10\//), 'manifest']]);
  expect(Object.entries(writes[0]).join('').length).toBeLessThan(120_000);
});

test('100,000 records load back from rows of at most 512 KB', async () => {
  const data = generateFiveYears(100_000);

  const services = await storeData(data);

  const rowLengths = [...services.keyValueStorage.rows.values()].map(value => value.length);
  expect(Math.max(...rowLengths)).toBe(512_000);
  const { initialData } = await openDatabase(services);
  expect(listRecords(initialData!.sales)).toHaveLength(listRecords(data.sales).length);
});

test('keeps multi-byte characters that a row boundary splits', async () => {
  const data = buildStoredData({ sales: [buildSale({ description: '📱ç'.repeat(200_000) })] });

  const { initialData } = await openDatabase(await storeData(data));

  expect(initialData).toEqual(data);
});

test('stores more partitions than one storage call takes', async () => {
  const data = buildThousandMonths();

  const { initialData } = await openDatabase(await storeData(data));

  expect(initialData).toEqual(data);
});

test('a failure in the second storage call of a commit leaves the previous data', async () => {
  const previousData = buildStoredData({ withdrawals: [buildWithdrawal({ date: '1950-01-01' })] });
  const services = await storeData(previousData);
  const { setMany } = services.keyValueStorage;
  jest
    .spyOn(services.keyValueStorage, 'setMany')
    .mockImplementationOnce(setMany)
    .mockRejectedValueOnce(new Error('disk full'));
  const { engine } = await openDatabase(services);

  await expect(engine.replace(buildThousandMonths())).rejects.toThrow('disk full');

  expect((await openDatabase(services)).initialData).toEqual(previousData);
});

test('a month that loses one kind of record keeps the others', async () => {
  const services = await storeData(
    buildStoredData({ sales: [buildSale()], withdrawals: [buildWithdrawal()] }),
  );
  const { engine, initialData } = await openDatabase(services);
  const data = { ...initialData!, sales: createCollection([]) };

  engine.stage(data);
  await engine.commit();

  expect((await openDatabase(services)).initialData).toEqual(data);
});

test('reverting a change whose write rejected after taking effect stores the previous data', async () => {
  const services = await storeData(buildStoredData());
  const { engine, initialData } = await openDatabase(services);
  injectFault(services, 'lateRejection', 0);
  engine.stage({ ...initialData!, sales: createCollection([buildSale()]) });
  await expect(engine.commit()).rejects.toThrow('setMany');

  engine.stage(initialData!);
  await engine.commit();

  expect((await openDatabase(services)).initialData).toEqual(initialData);
});

test('a slow write does not overwrite a later one', async () => {
  const { store, services } = await createTestStore();
  const { setMany } = services.keyValueStorage;
  const slowWrite = createDeferred();
  jest
    .spyOn(services.keyValueStorage, 'setMany')
    .mockImplementationOnce(entries => slowWrite.promise.then(() => setMany(entries)));

  const firstSave = store.dispatch(addSale(buildSale()));
  await new Promise(resolve => setTimeout(resolve, 20));
  const secondSave = store.dispatch(addSale(buildSale()));
  setTimeout(slowWrite.resolve, 20);
  await Promise.all([firstSave, secondSave]);

  expect(listRecords((await openDatabase(services)).initialData!.sales)).toHaveLength(2);
});

test('a save after erase is reported as failed and writes nothing', async () => {
  const { store, database, services } = await createTestStore();
  await database.engine.erase();

  expect(await store.dispatch(addSale(buildSale()))).toBe(false);
  expect(services.keyValueStorage.rows.size).toBe(0);
});

test('a restore that finishes after erase rejects, since its key is deleted', async () => {
  const { database } = await createTestStore();
  await database.engine.erase();

  await expect(database.engine.replace(buildStoredData())).rejects.toThrow('accepts no write');
});
