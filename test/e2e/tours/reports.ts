import type { Page } from '@playwright/test';
import { pressControl } from '../support/actions';
import type { Tour } from '../support/tour';

async function scrollPreviewTo(page: Page, selector: string) {
  await page
    .frameLocator('iframe[title]')
    .locator(selector)
    .first()
    .evaluate(element => element.scrollIntoView());
}

export const tours: Tour[] = [
  {
    name: 'reports-mei',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('dashboard.shortcuts.Reports'));
      await captureState('monthly');
      await scrollPreviewTo(page, '.highlight');
      await captureState('monthly-end');
      await pressControl(page, t('reports.units.year'), 'radio');
      await captureState('annual');
      await scrollPreviewTo(page, 'h2:has-text("mês a mês")');
      await captureState('annual-months');
      await scrollPreviewTo(page, 'h2:has-text("DAS")');
      await captureState('annual-das');

      await page.evaluate(() => {
        IDBObjectStore.prototype.put = () => {
          throw new DOMException('The disk is full', 'QuotaExceededError');
        };
      });
      await pressControl(page, t('reports.share'));
      await captureState('failure');

      // The write of the retry never completes.
      await page.evaluate(() => {
        Object.defineProperty(IDBObjectStore.prototype, 'put', { value() {} });
        Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { set() {} });
      });
      await pressControl(page, t('common.tryAgain'));
      await captureState('generating');
    },
  },
  {
    name: 'reports-cpf',
    options: { scenario: 'cpf' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('dashboard.shortcuts.Reports'));
      await captureState('monthly');
      await scrollPreviewTo(page, '.entries');
      await captureState('entries');
      await pressControl(page, t('reports.units.year'), 'radio');
      await pressControl(page, t('common.save'));
      await captureState('annual-saved');
      await pressControl(page, t('common.back'));
      await pressControl(page, 'MEI', 'radio');
      await pressControl(page, t('dashboard.shortcuts.Reports'));
      await captureState('missing-cnpj');
    },
  },
];
