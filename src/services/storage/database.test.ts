import { createCompleteStore, readStoredData } from '../../../test/backup';
import { buildStoredData } from '../../../test/builders';
import { createFakeServices, type FakeServices } from '../../../test/fakes/services';
import { openStore } from '../../../test/store';
import { openDatabase, openReplacementDatabase } from './database';
import { encodeJson } from './json';
import { MANIFEST_KEY, UnsupportedStorageVersionError } from './manifest';
import { createSecureStore } from './secureStore';

function findRowKey({ keyValueStorage }: FakeServices, prefix: string) {
  return [...keyValueStorage.rows.keys()].find(key => key.startsWith(prefix))!;
}

function captureDevice({ keyValueStorage, keyStorage, fileSystem }: FakeServices) {
  return {
    rows: new Map(keyValueStorage.rows),
    key: keyStorage.key,
    files: new Map(fileSystem.files),
  };
}

const READ_FAILURES: Record<string, (services: FakeServices) => unknown> = {
  'the row keys cannot be listed': services =>
    jest.spyOn(services.keyValueStorage, 'getAllKeys').mockRejectedValue(new Error('I/O error')),
  'the rows cannot be read': services =>
    jest.spyOn(services.keyValueStorage, 'getMany').mockRejectedValue(new Error('I/O error')),
  'the data key cannot be read': services =>
    jest.spyOn(services.keyStorage, 'readKey').mockRejectedValue(new Error('Keystore error')),
  'the data key is missing': services => services.keyStorage.deleteKey(),
  'the data key is another one': services =>
    services.keyStorage.writeKey(Buffer.alloc(32).toString('base64')),
  'the manifest is missing': services => services.keyValueStorage.rows.delete(MANIFEST_KEY),
  'a row is missing': services =>
    services.keyValueStorage.rows.delete(findRowKey(services, '2026-10')),
  "a row holds another row's value": services => {
    const { rows } = services.keyValueStorage;
    rows.set(findRowKey(services, '2026-09'), rows.get(findRowKey(services, '2026-10'))!);
  },
};

test.each(Object.entries(READ_FAILURES))(
  'launch rejects and changes no row, key or file when %s',
  async (_name, breakDevice) => {
    const { services } = await createCompleteStore();
    await breakDevice(services);
    const expected = captureDevice(services);

    await expect(openStore(services)).rejects.toBeDefined();

    expect(captureDevice(services)).toEqual(expected);
  },
);

test('launch writes nothing', async () => {
  const { services } = await createCompleteStore();
  const expected = captureDevice(services);

  const { database } = await openStore(services);
  await database.engine.commit();

  expect(captureDevice(services)).toEqual(expected);
});

test('no row or file holds a name, a description, a taxpayer number or an amount in the clear', async () => {
  const { services } = await createCompleteStore('Padaria Aurora');
  const { rows, files } = captureDevice(services);

  const decodedValues = [...rows.values()].map(value => Buffer.from(value, 'base64'));
  const storedText =
    [...rows].join() + Buffer.concat([...decodedValues, ...files.values()]).toString('latin1');

  expect(storedText).not.toMatch(
    /Padaria|Fone sem fio|Fita adesiva|12ABC34501DE35|grossValue|:10000|%PDF-/,
  );
});

test('a newer format version has its own error', async () => {
  const { services, database } = await createCompleteStore();
  await createSecureStore(services, database.cipher).writeRows([
    { key: MANIFEST_KEY, plaintext: encodeJson({ formatVersion: 2 }) },
  ]);

  await expect(openDatabase(services)).rejects.toThrow(UnsupportedStorageVersionError);
});

test('a first run replaces the key that an earlier install left', async () => {
  const services = createFakeServices();
  services.keyStorage.key = 'stale';

  await openDatabase(services);

  expect(Buffer.from(services.keyStorage.key, 'base64')).toHaveLength(32);
});

test('a first run rejects when the key is not stored', async () => {
  const services = createFakeServices();
  jest.spyOn(services.keyStorage, 'writeKey').mockResolvedValue();

  await expect(openDatabase(services)).rejects.toThrow('did not return the data key');
});

describe('openReplacementDatabase', () => {
  test('keeps an unreadable key until the replacement is written', async () => {
    const { services } = await createCompleteStore();
    const expected = captureDevice(services);
    jest.spyOn(services.keyStorage, 'readKey').mockRejectedValueOnce(new Error('Keystore error'));

    await openReplacementDatabase(services);

    expect(captureDevice(services)).toEqual(expected);
  });

  test('replaces data whose key is lost', async () => {
    const { services } = await createCompleteStore();
    await services.keyStorage.deleteKey();

    const { engine } = await openReplacementDatabase(services);
    await engine.replace(buildStoredData({ profile: { displayName: 'Nova' } }));

    expect((await readStoredData(services))?.profile?.displayName).toBe('Nova');
  });
});
