import type { Page } from '@playwright/test';
import { readImportFixture } from '../../importFiles';
import { enterPin, fillField, getControl, pressControl, swipeLeft } from '../support/actions';
import { pickRecordDate } from '../support/recordForm';
import { scrollScreen, type Tour } from '../support/tour';

const LONG_FILE_NAME = '35261012345678000195550010000012341000012345-procNFe-devolucao.xml';

async function attachFile(page: Page, buttonName: string, name: string, content: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(page, buttonName);
  const buffer = Buffer.from(content, 'latin1');
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function removeStoredFiles(page: Page) {
  await page.evaluate(
    () =>
      new Promise(resolve => {
        const request = indexedDB.open('sobra-files');
        request.onsuccess = () => {
          const transaction = request.result.transaction('files', 'readwrite');
          transaction.objectStore('files').clear();
          transaction.oncomplete = resolve;
        };
      }),
  );
}

async function pressText(page: Page, text: string) {
  await page.getByRole('button').filter({ hasText: text }).first().click();
}

export const tours: Tour[] = [
  {
    name: 'refunds',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      const searchBox = getControl(page, t('sales.search'), 'searchbox');
      await pressControl(page, t('common.tabs.Sales'), 'tab');
      await pressControl(page, t('expenses.categories.refunds'));
      await pressControl(page, t('common.add'));
      await captureState('new');
      await pressText(page, t('refunds.form.linkSale'));
      await captureState('picker');
      await searchBox.fill('xyz');
      await captureState('picker-no-matches');
      await searchBox.fill('luminaria');
      await pressControl(page, /^Luminária/);
      await pressControl(page, t('refunds.form.reasons.defective'));
      await captureState('linked');
      await pressControl(page, new RegExp(`^${t('refunds.form.recoverAll')}:`), 'checkbox');
      await attachFile(page, t('refunds.attachment.add'), 'IMG_0042.jpg', '\0\0\0\x18ftypheic');
      await captureState('refused-file');
      await attachFile(page, t('refunds.attachment.add'), 'comprovante.pdf', '%PDF-1.7');
      await getControl(page, t('refunds.attachment.replace')).waitFor();
      await scrollScreen(page);
      await captureState('attached');
      await pressControl(page, t('records.refunds.save'));
      await captureState('saved');
      await pressControl(page, /^Luminária/);
      await scrollScreen(page, 4_000);
      await captureState('edit');
      await pressControl(page, t('records.refunds.delete'));
      await captureState('delete');
      await pressControl(page, t('common.keep'));
      await pressControl(page, t('common.back'));
      const attachmentLink = getControl(
        page,
        t('refunds.attachment.open', { name: 'comprovante.pdf' }),
      );
      await page.evaluate(() => {
        Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false });
      });
      await attachmentLink.click();
      await captureState('no-viewer');
      await pressControl(page, t('common.cancel'));
      await removeStoredFiles(page);
      await attachmentLink.click();
      await swipeLeft(page, /^Luminária/);
      await captureState('missing-file');
    },
  },
  {
    name: 'sale-refunds',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('common.tabs.Sales'), 'tab');
      await pressControl(page, /Shopee.*R\$/);
      await pressControl(page, t('refunds.add'));
      await pressControl(page, t('refunds.types.cancellation'), 'radio');
      await scrollScreen(page, 240);
      await captureState('cancellation');
      await fillField(page, t('refunds.form.recoveredFees'), '9.999.999,99');
      await fillField(page, t('refunds.form.amount'), '9.999.999,99');
      await pickRecordDate(page, t, '2026-01-05');
      await pressControl(page, t('records.refunds.save'));
      await captureState('errors');
      await fillField(page, t('refunds.form.amount'), '10,00');
      await fillField(page, t('refunds.form.recoveredFees'), '');
      await fillField(page, t('refunds.form.recoveredCost'), '');
      await pickRecordDate(page, t, '2026-10-14');
      await attachFile(page, t('refunds.attachment.add'), LONG_FILE_NAME, '<NFe></NFe>');
      await getControl(page, t('refunds.attachment.replace')).waitFor();
      await scrollScreen(page);
      await captureState('long-file-name');
      await pressControl(page, t('records.refunds.save'));
      await getControl(page, t('records.sales.save')).waitFor();
      await scrollScreen(page, 4_000);
      await captureState('in-sale');
    },
  },
  {
    name: 'unlinked-refund',
    options: { scenario: 'cpf' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('common.tabs.Expenses'), 'tab');
      await pressControl(page, t('expenses.categories.refunds'));
      await pressControl(page, t('common.add'));
      await fillField(page, t('refunds.form.amount'), '9.999.999,99');
      await fillField(
        page,
        t('refunds.form.reason'),
        'O evento foi adiado e a empresa pediu o valor inteiro de volta',
      );
      await pressControl(page, t('common.fromCompany'), 'checkbox');
      await captureState('form');
      await pressControl(page, t('records.refunds.save'));
      await captureState('extremes');
    },
  },
  {
    name: 'no-refunds',
    options: { scenario: 'fresh' },
    skipsUnlock: true,
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('setup.welcome.start'));
      await pressControl(page, t('setup.mode.CPF.title'), 'radio');
      await pressControl(page, t('common.continue'));
      await fillField(page, t('profile.name.CPF'), 'Loja Exemplo');
      await fillField(page, 'CPF', '12345678909');
      await pressControl(page, t('common.continue'));
      await enterPin(page);
      await pressControl(page, t('common.continue'));
      await enterPin(page);
      await pressControl(page, t('setup.finish'));
      await pressControl(page, t('common.tabs.Sales'), 'tab');
      await pressControl(page, t('expenses.categories.refunds'));
      await captureState('list');
      await pressControl(page, t('refunds.add'));
      await pressText(page, t('refunds.form.linkSale'));
      await captureState('picker');
    },
  },
  {
    name: 'imported-refund',
    options: { scenario: 'cpf', today: '2026-03-31' },
    async visitStates({ page, t, captureState }) {
      const buffer = Buffer.from(readImportFixture('mercado-livre-sales.xlsx'));
      await pressControl(page, t('dashboard.shortcuts.Import'));
      page.once('filechooser', chooser =>
        chooser.setFiles({ name: 'vendas.xlsx', mimeType: 'application/octet-stream', buffer }),
      );
      await pressControl(page, /^(Escolher|Choose) .*(arquivo|file)$/);
      await pressControl(page, t('salesImport.review.import', { count: 10 }));
      await pressControl(page, t('salesImport.done.viewSales'));
      await pressControl(page, t('expenses.categories.refunds'));
      await pressControl(page, new RegExp(`, ${t('refunds.types.return')}$`));
      await scrollScreen(page, 280);
      await captureState('form');
    },
  },
];
