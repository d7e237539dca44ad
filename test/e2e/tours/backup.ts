import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { enterPin, fillField, openUnlocked, pressControl } from '../support/actions';
import { scrollScreen, type Tour } from '../support/tour';

const PASSPHRASE = 'pão de queijo';
const FROZEN_BACKUP = readFileSync(join(__dirname, '../../fixtures/version-1/backup.sobra'));
const NEWER_HEADER = `SOBRA-BACKUP 2 ${hash('sha256', 'SOBRA-BACKUP 2', 'base64')}\n`;

/** Makes the page's call of `methodName` at `callIndex` wait. Returns the function that settles that call. */
async function blockCipherCall(page: Page, methodName: 'encrypt' | 'decrypt', callIndex: number) {
  const pause = await page.evaluateHandle(
    ([name, pausedIndex]) => {
      const method = crypto.subtle[name].bind(crypto.subtle);
      const deferred = Promise.withResolvers<void>();
      // A rejection can come before the paused call starts.
      deferred.promise.catch(() => {});
      let callCount = 0;
      crypto.subtle[name] = async (...args) => {
        if (callCount++ === pausedIndex) {
          await deferred.promise;
        }
        return method(...args);
      };
      return deferred;
    },
    [methodName, callIndex] as const,
  );
  return (outcome: 'resolve' | 'reject') =>
    pause.evaluate((deferred, key) => deferred[key](), outcome);
}

async function failNextFileRead(page: Page) {
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => {
      File.prototype.arrayBuffer = Blob.prototype.arrayBuffer;
      return Promise.reject(new Error('the file is not readable'));
    };
  });
}

async function pickFile(page: Page, buttonName: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, buttonName);
  const file = {
    name: 'sobra-backup-2026-10-14.sobra',
    mimeType: 'application/octet-stream',
    buffer,
  };
  await (await fileChooser).setFiles(file);
}

async function submitPassphrase(page: Page, t: TFunction, passphrase = PASSPHRASE) {
  await fillField(page, t('backup.passphrase.label'), passphrase);
  await pressControl(page, t('backup.restore.open'));
}

async function openFrozenBackup(page: Page, t: TFunction) {
  await pickFile(page, t('backup.restore.pick.submit'), FROZEN_BACKUP);
  await submitPassphrase(page, t);
  await page.getByText(t('backup.restore.submit')).waitFor();
}

export const tours: Tour[] = [
  {
    name: 'backup',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('settings.title'));
      await pressControl(page, new RegExp(`^${t('backup.title')}`));
      await captureState('pin');
      await enterPin(page);
      await captureState('form');
      await fillField(page, t('backup.passphrase.label'), 'pão');
      await pressControl(page, t('backup.passphrase.show'));
      await pressControl(page, t('backup.create.submit'));
      await scrollScreen(page);
      await captureState('form-errors');

      await fillField(page, t('backup.passphrase.label'), PASSPHRASE);
      await fillField(page, t('backup.passphrase.repeat'), PASSPHRASE);
      const settleExport = await blockCipherCall(page, 'encrypt', 40);
      await pressControl(page, t('backup.create.submit'));
      await page.getByRole('progressbar', { name: t('backup.create.working') }).waitFor();
      await captureState('working');
      await settleExport('reject');
      await page.getByText(t('backup.create.failed')).waitFor();
      await captureState('failed');
      await page.getByText(t('backup.create.failed')).click();

      await pressControl(page, t('backup.create.submit'));
      await page.getByText(t('backup.ready.title')).waitFor();
      await captureState('ready');
      await pressControl(page, t('common.back'));
      await captureState('leave');
      await pressControl(page, t('backup.leave.cancel'));
      const download = page.waitForEvent('download');
      await pressControl(page, t('backup.ready.share'));
      const backupBytes = readFileSync(await (await download).path());
      await captureState('shared');
      await pressControl(page, t('backup.shared.confirm'));
      await captureState('stored');

      await pressControl(page, t('common.back'));
      await pressControl(page, new RegExp(`^${t('recovery.restore')}`));
      await captureState('restore-pick');
      await pickFile(page, t('backup.restore.pick.submit'), Buffer.from('%PDF-1.7'));
      await captureState('restore-damaged');
      await pickFile(page, t('backup.restore.pick.another'), Buffer.from(NEWER_HEADER));
      await captureState('restore-newer');
      await pickFile(page, t('backup.restore.pick.another'), backupBytes);
      await submitPassphrase(page, t, 'pao de queijo');
      await page.getByText(t('backup.passphrase.wrong')).waitFor();
      await captureState('restore-wrong-passphrase');
      const settleVerification = await blockCipherCall(page, 'decrypt', 25);
      await submitPassphrase(page, t);
      await captureState('restore-verifying');
      await settleVerification('resolve');
      await page.getByText(t('backup.restore.submit')).waitFor();
      await captureState('restore-review');
      await pressControl(page, t('backup.restore.submit'));
      await captureState('restore-confirmation');
      await pressControl(page, t('backup.restore.confirm.submit'));
      await page.getByText(t('backup.restore.done.title')).waitFor();
      await captureState('restore-done');
      await pressControl(page, t('common.continue'));
      await page.getByRole('tablist').waitFor();
    },
  },
  {
    name: 'backup-reminder',
    options: { scenario: 'cpf' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('common.tabs.Expenses'), 'tab');
      await pressControl(page, t('common.add'));
      await fillField(page, t('expenses.form.amount'), '45,90');
      await pressControl(page, t('records.expenses.save'));
      await page.getByText(t('records.expenses.saved')).waitFor();

      const options = Object.fromEntries(new URL(page.url()).searchParams);
      await openUnlocked(page, { ...options, today: '2026-11-13' });
      await page
        .getByText(t('backup.reminder.title'))
        .evaluate(title => title.scrollIntoView({ block: 'center' }));
      await captureState('dashboard');
    },
  },
  {
    name: 'restore-lock',
    options: { scenario: 'cpf' },
    skipsUnlock: true,
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('lock.forgot.title'));
      await pressControl(page, new RegExp(`^${t('recovery.restore')}`));
      await openFrozenBackup(page, t);
      await captureState('review');
      await fillField(page, t('erase.typeWord', { word: t('erase.word') }), t('erase.word'));
      await captureState('confirmed');
      const settleRestore = await blockCipherCall(page, 'encrypt', 0);
      await pressControl(page, t('backup.restore.submit'));
      await captureState('working');
      await settleRestore('reject');
      await captureState('failed');
    },
  },
  {
    name: 'restore-welcome',
    options: { scenario: 'fresh' },
    skipsUnlock: true,
    async visitStates({ page, t, captureState }) {
      await pressControl(page, /backup/i);
      await failNextFileRead(page);
      await pickFile(page, t('backup.restore.pick.submit'), FROZEN_BACKUP);
      await captureState('unreadable');
      await pressControl(page, t('common.back'));
      await pressControl(page, /backup/i);
      await openFrozenBackup(page, t);
      await captureState('review');
      await pressControl(page, t('backup.restore.submit'));
      await pressControl(page, t('common.continue'));
      await captureState('new-pin');
    },
  },
];
