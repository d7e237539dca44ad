import { buildSale } from '../../../test/builders';
import { createFakeServices, type FakeServices } from '../../../test/fakes/services';
import { injectFault } from '../../../test/faultInjection';
import { seedStorage } from '../../../test/store';
import { createCollection } from '../../domain/collection';
import { openDatabase } from './database';

/** Opens the database and returns a function that commits one sale on each of `dates` in place of all sales. */
async function openSalesWriter(services: FakeServices) {
  const { engine, initialData } = await openDatabase(services);
  return (...dates: string[]) => {
    engine.stage({
      ...initialData!,
      sales: createCollection(dates.map(date => buildSale({ date }))),
    });
    return engine.commit();
  };
}

/** Makes an engine's first commit, which scans for orphan rows, with a sale in 2026-09. */
async function commitFirstSale() {
  const services = createFakeServices();
  await seedStorage(services);
  const commitSales = await openSalesWriter(services);
  await commitSales('2026-09-01');
  return { services, commitSales };
}

/** Lists the month of each stored row of records. */
function listRowMonths({ keyValueStorage }: FakeServices) {
  return [...keyValueStorage.rows.keys()].flatMap(key => key.match(/^\d{4}-\d{2}/) ?? []);
}

test('a commit removes the rows that it replaces', async () => {
  const { services, commitSales } = await commitFirstSale();

  await commitSales('2026-09-02');

  expect(listRowMonths(services)).toEqual(['2026-09']);
});

test("a commit removes a month's rows with its last record", async () => {
  const { services, commitSales } = await commitFirstSale();

  await commitSales();

  expect(listRowMonths(services)).toEqual([]);
});

test('a commit after a successful one lists no keys', async () => {
  const { services, commitSales } = await commitFirstSale();
  const getAllKeys = jest.spyOn(services.keyValueStorage, 'getAllKeys');

  await commitSales('2026-10-01');

  expect(getAllKeys).not.toHaveBeenCalled();
});

test('the next commit removes the rows of a failed write', async () => {
  const { services, commitSales } = await commitFirstSale();
  injectFault(services, 'lateRejection', 0);
  await expect(commitSales('2026-08-01')).rejects.toThrow('setMany');

  await commitSales('2026-10-01');

  expect(listRowMonths(services)).toEqual(['2026-10']);
});

describe('after a failed cleanup', () => {
  async function commitWithFailedCleanup() {
    const { services, commitSales } = await commitFirstSale();
    jest
      .spyOn(services.keyValueStorage, 'removeMany')
      .mockRejectedValueOnce(new Error('I/O error'));
    await commitSales('2026-08-01');
    expect(listRowMonths(services)).toEqual(['2026-09', '2026-08']);
    return { services, commitSales };
  }

  test('the next commit removes the orphan rows', async () => {
    const { services, commitSales } = await commitWithFailedCleanup();

    await commitSales('2026-10-01');

    expect(listRowMonths(services)).toEqual(['2026-10']);
  });

  test('the first commit after a restart removes the orphan rows', async () => {
    const { services } = await commitWithFailedCleanup();
    const commitSales = await openSalesWriter(services);

    await commitSales('2026-10-01');

    expect(listRowMonths(services)).toEqual(['2026-10']);
  });
});
