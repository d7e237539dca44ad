import { SCENARIOS } from '../../../dev/scenarios/loadScenario';
import {
  addRefundWithAttachment,
  createCompleteStore,
  exportBackupBytes,
  listAttachmentFiles,
  readPortableData,
  readStoredData,
  restoreBackupBytes,
  TEST_PASSPHRASE,
  verifyBackupBytes,
} from '../../../test/backup';
import { buildExpense, buildSale } from '../../../test/builders';
import { createFakeServices, TEST_TODAY } from '../../../test/fakes/services';
import { readImportFixture } from '../../../test/importFiles';
import { createTestStore, openStore } from '../../../test/store';
import { planImport } from '../../domain/import/planImport';
import { DEFAULT_PREFERENCES } from '../../state/slices/preferences';
import { exportBackup } from '../../state/thunks/backup';
import { addSale } from '../../state/thunks/sales';
import { commitImport } from '../../state/thunks/salesImport';
import { parseSalesFile } from '../import/parseSalesFile';
import { openDatabase } from '../storage/database';
import { eraseAllData } from '../storage/eraseAllData';
import { encodeUtf8 } from '../utf8';
import { MAX_CHUNK_BYTES } from './frames';
import { applyBackup } from './applyBackup';

async function restoreOnNewDevice(bytes: Uint8Array<ArrayBuffer>) {
  const target = await openStore(createFakeServices());
  await restoreBackupBytes(target, bytes);
  return target.services;
}

async function expectRoundTrip(source: Awaited<ReturnType<typeof openStore>>) {
  const services = await restoreOnNewDevice(await exportBackupBytes(source));
  expect(await readPortableData(services)).toEqual(await readPortableData(source.services));
}

test('export, erase and restore give equal records and attachments', async () => {
  const app = await createCompleteStore();
  const expected = await readPortableData(app.services);
  const bytes = await exportBackupBytes(app);

  await eraseAllData(app.services, app.database.engine);
  await restoreBackupBytes(await openStore(app.services), bytes);

  expect(await readPortableData(app.services)).toEqual(expected);
});

test.each(['mei', 'cpf'] as const)('restores the %s scenario', async name => {
  const services = createFakeServices();
  await (await openDatabase(services)).engine.replace(SCENARIOS[name].generateData(TEST_TODAY)!);

  await expectRoundTrip(await openStore(services));
});

test.each(['mercado-livre-sales.xlsx', 'shopee-orders.xlsx', 'pagbank-sales.csv'])(
  'restores the records imported from %s',
  async fileName => {
    const source = await createTestStore();
    const salesFile = await parseSalesFile(readImportFixture(fileName));
    await source.store.dispatch(
      commitImport({
        fileName,
        plan: await planImport(salesFile, source.store.getState(), '2026-12-31'),
        defaults: { activity: 'resale', hasInvoice: false },
        resolveCost: () => null,
        replacedMonths: [],
      }),
    );
    expect(source.store.getState().sales.byMonth).not.toEqual({});

    await expectRoundTrip(source);
  },
);

test.each([
  ['no records', {}],
  ['a sale dated after today', { sales: [buildSale({ date: '2031-01-01' })] }],
  ['a sale on an unknown channel', { sales: [buildSale({ channelId: 'removed' })] }],
  ['half an emoji in a note', { expenses: [buildExpense({ note: '📱'.slice(0, 1) })] }],
  [
    'a DAS payment whose expense was deleted',
    { dasPayments: { '2026-08': { id: '2026-08', amount: 82_05, expenseId: 'removed' } } },
  ],
])('restores data with %s', async (_name, data) => {
  await expectRoundTrip(await createTestStore(data));
});

test.each([MAX_CHUNK_BYTES, MAX_CHUNK_BYTES + 1])(
  'restores an attachment of %d bytes',
  async size => {
    const source = await createTestStore();
    await addRefundWithAttachment(source.store, encodeUtf8('a'.repeat(size)));

    await expectRoundTrip(source);
  },
);

test('the summary has the date and the counts', async () => {
  const app = await createCompleteStore();

  const { summary } = await verifyBackupBytes(app.services, await exportBackupBytes(app));

  expect(summary).toMatchObject({
    date: TEST_TODAY,
    counts: { sales: 2, expenses: 1, refunds: 2, withdrawals: 1, dasPayments: 1, attachments: 1 },
  });
});

test('a backup holds a sale whose write failed', async () => {
  const app = await createTestStore();
  jest.spyOn(app.services.keyValueStorage, 'setMany').mockRejectedValue(new Error('I/O error'));
  await app.store.dispatch(addSale(buildSale()));

  const { summary } = await verifyBackupBytes(app.services, await exportBackupBytes(app));

  expect(summary.counts.sales).toBe(1);
});

test('a failed export leaves no partial file', async () => {
  const { store, services } = await createTestStore();
  jest.spyOn(services.fileSystem, 'appendBytes').mockRejectedValue(new Error('disk full'));

  await expect(
    store.dispatch(exportBackup({ passphrase: TEST_PASSPHRASE, iterationCount: 1 })),
  ).rejects.toThrow('disk full');

  expect(services.fileSystem.files.size).toBe(0);
});

test('a restore that fails on its second attachment removes the first', async () => {
  const source = await createCompleteStore();
  await addRefundWithAttachment(source.store, encodeUtf8('%PDF-1.7'));
  const target = await createTestStore();
  const { writeBytes } = target.services.fileSystem;
  jest
    .spyOn(target.services.fileSystem, 'writeBytes')
    .mockImplementationOnce(writeBytes)
    .mockRejectedValueOnce(new Error('disk full'));

  await expect(restoreBackupBytes(target, await exportBackupBytes(source))).rejects.toThrow(
    'disk full',
  );

  expect(listAttachmentFiles(target.services)).toEqual([]);
});

describe('with a missing attachment file', () => {
  async function createStoreWithoutFile() {
    const app = await createCompleteStore();
    await app.services.fileSystem.remove(listAttachmentFiles(app.services)[0]);
    return app;
  }

  test('the summary counts it', async () => {
    const app = await createStoreWithoutFile();

    const { summary } = await verifyBackupBytes(app.services, await exportBackupBytes(app));

    expect(summary).toMatchObject({ counts: { attachments: 0 }, missingAttachmentCount: 1 });
  });

  test('the records are restored', async () => {
    await expectRoundTrip(await createStoreWithoutFile());
  });
});

describe('the passphrase', () => {
  test.each([
    ['decomposed accents', TEST_PASSPHRASE.normalize('NFD')],
    ['a non-breaking space', TEST_PASSPHRASE.replace(' ', '\u00A0')],
    ['a trailing space', `${TEST_PASSPHRASE} `],
  ])('is accepted with %s', async (_name, passphrase) => {
    const app = await createTestStore();

    const { summary } = await verifyBackupBytes(
      app.services,
      await exportBackupBytes(app),
      passphrase,
    );

    expect(summary.date).toBe(TEST_TODAY);
  });

  test.each(['pao de queijo', 'Pão de queijo'])('%s is wrong', async passphrase => {
    const app = await createTestStore();

    await expect(
      verifyBackupBytes(app.services, await exportBackupBytes(app), passphrase),
    ).rejects.toMatchObject({
      reason: 'wrongPassphrase',
    });
  });
});

describe('device state', () => {
  test('a restore outside Settings leaves no PIN and no biometric item', async () => {
    const app = await createTestStore();
    app.services.biometrics.isEnabled = true;

    await restoreBackupBytes(app, await exportBackupBytes(app));

    expect((await readStoredData(app.services))?.security).toBeNull();
    expect(app.services.biometrics.isEnabled).toBe(false);
  });

  test('a restore in Settings keeps the current PIN', async () => {
    const { services, database, store } = await createTestStore();
    const backup = await verifyBackupBytes(
      services,
      await exportBackupBytes(await createTestStore()),
    );

    await applyBackup(services, backup, { database, getCurrentData: store.getState });

    expect((await readStoredData(services))?.security).toEqual(store.getState().security);
  });

  test('a new device keeps the preferences but asks for notification permission again', async () => {
    const source = await createTestStore({
      preferences: { ...DEFAULT_PREFERENCES, theme: 'dark', notificationPermissionAsked: true },
    });

    const services = await restoreOnNewDevice(await exportBackupBytes(source));

    expect((await readStoredData(services))?.preferences).toMatchObject({
      theme: 'dark',
      notificationPermissionAsked: false,
    });
  });

  test('the restored backup becomes the last backup', async () => {
    const source = await createTestStore({ backupStatus: { firstChangeDate: '2026-01-05' } });

    const services = await restoreOnNewDevice(await exportBackupBytes(source));

    expect((await readStoredData(services))?.backupStatus).toEqual({ lastBackupDate: TEST_TODAY });
  });
});
