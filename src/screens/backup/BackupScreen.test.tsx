import { screen, waitFor } from '@testing-library/react-native';
import { enterPin, fillField, findSheet, pressControl, pressInSheet } from '../../../test/actions';
import { TEST_PASSPHRASE, verifyBackupBytes } from '../../../test/backup';
import { buildRefund, buildSale, type DataOverrides } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { TEST_PIN } from '../../../test/store';

const OVERDUE_STATUS = { lastBackupDate: '2026-09-04', firstChangeDate: '2026-09-14' };

async function openBackupForm(data: DataOverrides = {}) {
  const services = await renderApp({ backupStatus: OVERDUE_STATUS, ...data });
  await pressControl(/Time for a backup/);
  await enterPin(TEST_PIN);
  return services;
}

async function submitPassphrase(passphrase = TEST_PASSPHRASE, confirmation = passphrase) {
  await fillField('Backup passphrase', passphrase);
  await fillField('Repeat the passphrase', confirmation);
  await pressControl('Create backup');
}

async function createBackupFile(data?: DataOverrides) {
  const services = await openBackupForm(data);
  await submitPassphrase();
  await screen.findByText('Now store the file');
  return services;
}

test('saves a file that the typed passphrase opens', async () => {
  const services = await createBackupFile({ sales: [buildSale()] });

  await pressControl('Save');

  const [{ path, bytes }] = services.documents.savedFiles;
  expect(path).toMatch(/\/sobra-backup-2026-10-14\.sobra$/);
  expect((await verifyBackupBytes(services, bytes)).summary.counts.sales).toBe(1);
});

test('a saved backup ends the reminder', async () => {
  await createBackupFile();

  await pressControl('Save');
  await screen.findByText('Backup stored');
  await pressControl('Done');

  await screen.findByRole('tab', { name: 'Home' });
  expect(screen.queryByText('Time for a backup')).toBeNull();
});

test('a cancelled save does not count as a backup', async () => {
  const { documents } = await createBackupFile();
  documents.isSaveCancelled = true;

  await pressControl('Save');

  expect(screen.getByText('Last one 40 days ago')).toBeOnTheScreen();
});

test.each([
  ['Yes, it was sent', 'Last one today'],
  ['Not yet', 'Last one 40 days ago'],
])('after sharing, the answer "%s" gives "%s"', async (answer, expectedStatus) => {
  await createBackupFile();

  await pressControl('Share');
  await pressInSheet('Was the file sent?', answer);

  await waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull());
  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test('asks before leaving with the file unsaved', async () => {
  await createBackupFile();

  await pressControl('Back');

  const sheet = await findSheet('Leave without storing the backup?');
  expect(sheet.getByRole('button', { name: 'Stay' })).toBeOnTheScreen();
});

test.each([
  ['short   ', 'short   ', 'Use at least 8 characters.'],
  [TEST_PASSPHRASE, 'pao de queijo', 'The two passphrases do not match.'],
])('refuses the passphrases %j and %j', async (passphrase, confirmation, expectedError) => {
  await openBackupForm();

  await submitPassphrase(passphrase, confirmation);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('says that a missing attachment was left out', async () => {
  await createBackupFile({ refunds: [buildRefund({ attachmentPath: 'missing' })] });

  expect(screen.getByText('1 receipt was left out')).toBeOnTheScreen();
});

test('a failed backup says so and keeps the passphrase', async () => {
  const { fileSystem } = await openBackupForm();
  jest.spyOn(fileSystem, 'appendBytes').mockRejectedValue(new Error('disk full'));

  await submitPassphrase();

  expect(await screen.findByText('Could not create the backup')).toBeOnTheScreen();
  expect(screen.getByLabelText('Backup passphrase')).toHaveDisplayValue(TEST_PASSPHRASE);
});
