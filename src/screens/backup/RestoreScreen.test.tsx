import { screen, waitFor } from '@testing-library/react-native';
import { hash } from 'node:crypto';
import {
  changeAppState,
  enterPin,
  fillField,
  pressControl,
  pressInSheet,
} from '../../../test/actions';
import {
  createCompleteStore,
  exportBackupBytes,
  readPortableData,
  readStoredData,
  TEST_PASSPHRASE,
} from '../../../test/backup';
import { createDeferred } from '../../../test/deferred';
import { createFakeServices, type FakeServices } from '../../../test/fakes/services';
import { launchApp, renderApp, restartApp, unlockApp } from '../../../test/renderApp';
import { completeSecuritySteps } from '../../../test/setupActions';
import { seedStorage, TEST_PIN } from '../../../test/store';
import { encodeUtf8 } from '../../services/utf8';

const DAMAGED_MESSAGE = 'Backup file is damaged or from another app';

let backupBytes: Uint8Array;
let expectedRecords: object;

beforeAll(async () => {
  const source = await createCompleteStore('Loja Restaurada');
  backupBytes = await exportBackupBytes(source);
  // The running app adds to the alert log.
  const { alertLog, ...records } = await readPortableData(source.services);
  expectedRecords = records;
});

async function openFromWelcome() {
  const services = await launchApp();
  await pressControl(/backup/i);
  return services;
}

async function openFromSettings() {
  const services = await renderApp();
  await pressControl('Settings');
  await pressControl(/^Restore a backup/);
  return services;
}

async function openFromLock() {
  const services = createFakeServices();
  await seedStorage(services);
  await launchApp(services);
  await pressControl(/forgot my PIN/i);
  await pressControl(/^Restore a backup/);
  return services;
}

async function openFromRecovery() {
  const services = createFakeServices();
  await seedStorage(services);
  await services.keyStorage.deleteKey();
  await launchApp(services);
  await pressControl(/^Restore a backup/);
  return services;
}

async function pickFile({ documents }: FakeServices, bytes = backupBytes) {
  documents.enqueuePick('renamed (1).bin', bytes);
  await pressControl('Choose file');
}

async function submitPassphrase(passphrase = TEST_PASSPHRASE) {
  await fillField('Backup passphrase', passphrase);
  await pressControl('Open backup');
}

async function openBackup(services: FakeServices, bytes = backupBytes) {
  await pickFile(services, bytes);
  await submitPassphrase();
}

async function confirmInSettings() {
  await pressControl('Restore this backup');
  await pressInSheet('Replace all data?', 'Replace data');
}

async function lockInBackground({ clock }: FakeServices) {
  await changeAppState('background');
  clock.advanceTime(61_000);
  await changeAppState('active');
}

describe('from the welcome screen', () => {
  test('shows the date and the counts before anything is stored', async () => {
    const services = await openFromWelcome();

    await openBackup(services);

    expect(await screen.findByText('Backup of 14 Oct 2026')).toBeOnTheScreen();
    expect(screen.getByText('Sales').parent).toHaveTextContent('Sales2');
    expect(services.keyValueStorage.rows.size).toBe(0);
  });

  test('restores and then creates a PIN', async () => {
    const services = await openFromWelcome();
    await openBackup(services);

    await pressControl('Restore this backup');
    await pressControl('Continue');
    await completeSecuritySteps('5678');

    expect(await readPortableData(services)).toMatchObject(expectedRecords);
  });

  test('a wrong passphrase says so and can be corrected', async () => {
    await pickFile(await openFromWelcome());

    await submitPassphrase('wrong passphrase');
    await screen.findByText(/^Wrong passphrase/);
    await submitPassphrase();

    expect(await screen.findByText('Loja Restaurada')).toBeOnTheScreen();
  });

  test("refuses another app's file before asking for a passphrase", async () => {
    await pickFile(await openFromWelcome(), encodeUtf8('%PDF-1.7'));

    expect(await screen.findByText(DAMAGED_MESSAGE)).toBeOnTheScreen();
  });

  test('refuses a truncated file', async () => {
    await openBackup(await openFromWelcome(), backupBytes.slice(0, -10));

    expect(await screen.findByText(DAMAGED_MESSAGE)).toBeOnTheScreen();
  });

  test('a newer format asks for an update', async () => {
    const header = `SOBRA-BACKUP 2 ${hash('sha256', 'SOBRA-BACKUP 2', 'base64')}\n`;

    await pickFile(await openFromWelcome(), encodeUtf8(header));

    expect(await screen.findByText('Update Sobra to open this backup')).toBeOnTheScreen();
  });

  test('a file that the device cannot copy is not called damaged', async () => {
    const { documents } = await openFromWelcome();
    jest.spyOn(documents, 'pickFile').mockRejectedValue(new Error('keepLocalCopy failed'));

    await pressControl('Choose file');

    expect(await screen.findByText('Could not read the file')).toBeOnTheScreen();
  });

  test('closes an opened backup after 60 s in the background', async () => {
    const services = await openFromWelcome();
    await openBackup(services);
    await screen.findByText('Restore this backup');

    await lockInBackground(services);

    expect(screen.queryByText('Restore this backup')).toBeNull();
  });

  test('going back removes the picked copy', async () => {
    const services = await openFromWelcome();
    await pickFile(services);
    await screen.findByLabelText('Backup passphrase');

    await pressControl('Back');

    expect(services.fileSystem.files.size).toBe(0);
  });
});

test.each([
  ['lock', openFromLock],
  ['recovery', openFromRecovery],
])(
  'from the %s screen, restores after the typed word and then creates a PIN',
  async (_name, openRestore) => {
    const services = await openRestore();
    await openBackup(services);
    expect(await screen.findByRole('button', { name: 'Restore this backup' })).toBeDisabled();

    await fillField('Type ERASE to confirm', 'erase');
    await pressControl('Restore this backup');
    await pressControl('Continue');
    await completeSecuritySteps('5678');

    expect(await readPortableData(services)).toMatchObject(expectedRecords);
  },
);

describe('from Settings', () => {
  test('ends unlocked on the restored dashboard', async () => {
    await openBackup(await openFromSettings());

    await confirmInSettings();
    await pressControl('Continue');

    await screen.findByRole('tab', { name: 'Home' });
    expect(screen.getByText(/Loja Restaurada/)).toBeOnTheScreen();
  });

  test('a failed write says so and keeps the data', async () => {
    const services = await openFromSettings();
    await openBackup(services);
    const setMany = jest
      .spyOn(services.keyValueStorage, 'setMany')
      .mockRejectedValue(new Error('disk full'));

    await confirmInSettings();
    await screen.findByText('Could not restore');
    setMany.mockRestore();
    await restartApp(services);
    await unlockApp();

    expect(screen.getByText(/Loja Exemplo/)).toBeOnTheScreen();
  });

  test('keeps the picked file when the app locks during the pick', async () => {
    const services = await openFromSettings();
    await pickFile(services);

    await lockInBackground(services);
    await enterPin(TEST_PIN);

    expect(await screen.findByText('renamed (1).bin')).toBeOnTheScreen();
  });

  test('stays locked, with the same PIN, when the app locks during the restore', async () => {
    const services = await openFromSettings();
    await openBackup(services);
    const { writeBytes } = services.fileSystem;
    const slowWrite = createDeferred();
    jest
      .spyOn(services.fileSystem, 'writeBytes')
      .mockImplementation((path, bytes) => slowWrite.promise.then(() => writeBytes(path, bytes)));
    const readKey = jest.spyOn(services.keyStorage, 'readKey');
    await confirmInSettings();

    await lockInBackground(services);
    slowWrite.resolve();
    await waitFor(() => expect(readKey).toHaveBeenCalled());
    await unlockApp();

    expect((await readStoredData(services))?.profile?.displayName).toBe('Loja Restaurada');
  });
});
