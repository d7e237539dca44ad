// The fixtures stand for data that a released build wrote. Never regenerate them; migrate instead (docs/data-safety.md).
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { verifyPin } from '../src/state/thunks/security';
import { readPortableData, restoreBackupBytes } from './backup';
import { createFakeServices } from './fakes/services';
import expectedData from './fixtures/version-1/expected.json';
import storage from './fixtures/version-1/storage.json';
import { openStore } from './store';

async function openFrozenStorage() {
  const services = createFakeServices();
  await services.keyStorage.writeKey(storage.dataKey);
  await services.keyValueStorage.setMany(storage.rows);
  for (const [path, base64] of Object.entries(storage.files)) {
    services.fileSystem.files.set(path, services.crypto.decodeBase64(base64));
  }
  return openStore(services);
}

test('version 1 storage opens with every record and its attachment', async () => {
  const { services } = await openFrozenStorage();

  expect(await readPortableData(services)).toMatchObject(expectedData);
});

test('version 1 storage accepts its PIN', async () => {
  const { store } = await openFrozenStorage();

  expect(await store.dispatch(verifyPin('1234'))).toBe(true);
});

test('version 1 storage keeps its backup status', async () => {
  const { store } = await openFrozenStorage();

  expect(store.getState().backupStatus).toEqual({
    lastBackupDate: '2026-09-01',
    firstChangeDate: '2026-09-02',
  });
});

test('a version 1 backup restores every record and its attachment', async () => {
  const app = await openStore(createFakeServices());
  const bytes = new Uint8Array(readFileSync(join(__dirname, 'fixtures/version-1/backup.sobra')));

  await restoreBackupBytes(app, bytes);

  expect(await readPortableData(app.services)).toMatchObject(expectedData);
});
