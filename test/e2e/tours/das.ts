import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { enterPin, fillField, pickDate, pressControl } from '../support/actions';
import { scrollScreen, type Tour } from '../support/tour';

const NEXT_DAS_CARD = /^DAS (de|for) /;
const JULY_ROW = /^(Julho|July), /;
const AUGUST_ROW = /^(Agosto|August), /;

async function dismissToast(page: Page) {
  await page.getByRole('alert').click();
  await page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
}

async function unmarkPayment(page: Page, t: TFunction, rowName: RegExp) {
  await pressControl(page, rowName);
  await pressControl(page, t('das.payment.unmark'));
  await dismissToast(page);
  await scrollScreen(page, -5_000);
}

export const tours: Tour[] = [
  {
    name: 'das',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await page.getByRole('button', { name: NEXT_DAS_CARD }).hover();
      await captureState('1-card');
      await pressControl(page, NEXT_DAS_CARD);
      await captureState('2-guide');
      await scrollScreen(page, 5_000);
      await captureState('3-guide-end');
      await pressControl(page, AUGUST_ROW);
      await captureState('4-payment-details');
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('common.close') })
        .click();
      await unmarkPayment(page, t, AUGUST_ROW);
      await pressControl(page, new RegExp(t('alerts.invite.das.title')));
      await dismissToast(page);
      await captureState('5-overdue');
      await pressControl(page, AUGUST_ROW);
      await captureState('6-mark-paid');
      await pressControl(page, t('das.payment.markPaid'));
      await captureState('7-paid');
    },
  },
  {
    name: 'das-year',
    options: { scenario: 'mei', today: '2027-01-08' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, NEXT_DAS_CARD);
      await unmarkPayment(page, t, JULY_ROW);
      await pressControl(page, t('das.reset.action'));
      await captureState('1-reset');
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('das.reset.action') })
        .click();
      await dismissToast(page);
      await pressControl(page, t('common.next.year'));
      await captureState('2-estimated');
      await pressControl(page, new RegExp(`^${t('das.amount.estimatedLabel')}:`));
      await fillField(page, t('das.amount.label'), '');
      await pressControl(page, t('das.amount.confirm'));
      await captureState('3-amount-error');
      await fillField(page, t('das.amount.label'), '9.999.999,99');
      await pressControl(page, t('das.amount.confirm'));
      await dismissToast(page);
      await captureState('4-largest-amount');
      await pressControl(page, t('common.back'));
      await page.getByRole('button', { name: NEXT_DAS_CARD }).hover();
      await captureState('5-overdue-card');
    },
  },
  {
    name: 'das-old-opening',
    options: { scenario: 'fresh' },
    skipsUnlock: true,
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('setup.welcome.start'));
      await pressControl(page, t('common.continue'));
      await fillField(page, t('profile.name.MEI'), 'Loja Exemplo');
      await fillField(page, 'CNPJ', '12abc34501de35');
      await pickDate(page, new RegExp(t('profile.openingDate')), '2021-04-06');
      await pressControl(page, t('common.continue'));
      await enterPin(page);
      await pressControl(page, t('common.continue'));
      await enterPin(page);
      await pressControl(page, t('setup.finish'));
      await pressControl(page, NEXT_DAS_CARD);
      await pressControl(page, new RegExp(t('alerts.invite.das.title')));
      await dismissToast(page);
      for (let year = 2026; year > 2021; year -= 1) {
        await pressControl(page, t('common.previous.year'));
      }
      await captureState('1-unknown-amount');

      // Revokes the stand-in's permission, as the system's settings would.
      await page.evaluate(() => localStorage.removeItem('notificationPermission'));
      await pressControl(page, t('common.back'));
      await pressControl(page, NEXT_DAS_CARD);
      await page.getByText(t('alerts.denied.detail')).scrollIntoViewIfNeeded();
      await captureState('2-notifications-denied');
    },
  },
  {
    name: 'alerts',
    options: { scenario: 'cpf' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('common.add'));
      await fillField(page, t('sales.form.grossValue'), '6.000,00');
      await fillField(page, t('sales.form.description.service'), 'Dia da noiva');
      await pressControl(page, t('records.sales.save'));
      await captureState('1-limit');
      await pressControl(page, t('alerts.dismiss'));
      await captureState('2-tax');
    },
  },
];
