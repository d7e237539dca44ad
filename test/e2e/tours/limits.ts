import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { enterPin, fillField, getControl, pickDate, pressControl } from '../support/actions';
import { pickRecordDate } from '../support/recordForm';
import { scrollScreen, type Tour } from '../support/tour';

const CEILING_CARD = /^(Limite do MEI em|MEI ceiling in)/;
const INCOME_CARD = /^(Seu limite em|Your limit in)/;

async function completeMeiSetup(page: Page, t: TFunction) {
  await pressControl(page, t('setup.welcome.start'));
  await pressControl(page, t('common.continue'));
  await fillField(page, t('profile.name.MEI'), 'Loja Exemplo');
  await fillField(page, 'CNPJ', '12abc34501de35');
  await pickDate(page, new RegExp(t('profile.openingDate')), '2026-01-12');
  await pressControl(page, t('common.continue'));
  await enterPin(page);
  await pressControl(page, t('common.continue'));
  await enterPin(page);
  await pressControl(page, t('setup.finish'));
}

async function submitSale(page: Page, t: TFunction, amount: string, date: string) {
  await pressControl(page, t('common.add'));
  await fillField(page, t('sales.form.grossValue'), amount);
  await pickRecordDate(page, t, date);
  await pressControl(page, t('records.sales.save'));
}

async function dismissAlerts(page: Page, t: TFunction) {
  do {
    await pressControl(page, t('alerts.dismiss'));
  } while (await getControl(page, t('alerts.dismiss')).isVisible());
}

async function editCeiling(page: Page, t: TFunction, amount: string) {
  await pressControl(page, t('limits.edit'));
  await fillField(page, t('profile.limit.MEI', { year: 2026 }), amount);
  await pressControl(page, t('common.save'));
}

export const tours: Tour[] = [
  {
    name: 'ceiling',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, CEILING_CARD);
      await captureState('year');
      await pressControl(page, /(dezembro|December): R\$/);
      await captureState('projection');
      await scrollScreen(page);
      await captureState('rules');
      await scrollScreen(page, -2_000);
      await pressControl(page, t('common.previous.year'));
      await captureState('opening-year');
      await pressControl(page, t('common.next.year'));
      await editCeiling(page, t, '64.000,00');
      await captureState('edited');
      await editCeiling(page, t, '0');
      await captureState('edit-error');
    },
  },
  {
    name: 'ceiling-january',
    options: { scenario: 'mei', today: '2027-01-08' },
    async visitStates({ page, t, captureState }) {
      await page.getByText(t('reports.declaration.title', { year: 2026 })).hover();
      await captureState('declaration');
      await submitSale(page, t, '21.000,00', '2026-12-18');
      await pressControl(page, CEILING_CARD);
      await captureState('year');
      await pressControl(page, t('common.previous.year'));
      await captureState('excess');
      await pressControl(page, t('common.back'));
      await pressControl(page, t('settings.title'));
      await pressControl(page, new RegExp(`^${t('settings.limits')},`));
      await captureState('settings');
    },
  },
  {
    name: 'prior-revenue',
    options: { scenario: 'fresh', today: '2026-08-03' },
    skipsUnlock: true,
    async visitStates({ page, t, captureState }) {
      await completeMeiSetup(page, t);
      await scrollScreen(page, 400);
      await captureState('invitation');
      await pressControl(page, new RegExp(`${t('limits.prior.fillIn')}$`));
      await captureState('blank');
      await fillField(page, /^Jan/, '5.200,00');
      await fillField(page, /^Mar/, '6.480,50');
      await pressControl(page, /^(Dividir março|Split March)/);
      await captureState('split');
      await pressControl(page, t('limits.prior.save'));
      await submitSale(page, t, '9.999.999,99', '2026-01-05');
      await captureState('question');
      await pressControl(page, t('limits.question.no.increase'));
      await dismissAlerts(page, t);
      await captureState('exceeded-card');
      await pressControl(page, CEILING_CARD);
      await captureState('exceeded');
      await pressControl(page, t('common.back'));
      await pressControl(page, t('dashboard.shortcuts.Reports'));
      await pressControl(page, t('reports.units.year'), 'radio');
      await captureState('report');
      await pressControl(page, t('common.back'));
      await pressControl(page, 'CPF', 'radio');
      await submitSale(page, t, '5.020,00', '2026-08-02');
      await dismissAlerts(page, t);
      await captureState('missing-cpf');
      await pressControl(page, INCOME_CARD);
      await scrollScreen(page, 300);
      await captureState('carried-tax');
    },
  },
  {
    name: 'income-limit',
    options: { scenario: 'cpf' },
    async visitStates({ page, t, captureState }) {
      await captureState('card');
      await pressControl(page, 'MEI', 'radio');
      await captureState('missing-profile');
      await pressControl(page, 'CPF', 'radio');
      await pressControl(page, INCOME_CARD);
      await captureState('exempt');
      await pressControl(page, t('limits.edit'));
      await captureState('edit');
      await pressControl(page, /^(Usar o valor da lei|Use the legal figure)/);
      await pressControl(page, t('common.back'));
      await submitSale(page, t, '3.000,00', '2026-09-28');
      await submitSale(page, t, '4.800,00', '2026-10-13');
      await dismissAlerts(page, t);
      await captureState('card-taxed');
      await pressControl(page, INCOME_CARD);
      await page.getByText(t('limits.tax.steps.tax')).scrollIntoViewIfNeeded();
      await captureState('taxed');
      await scrollScreen(page, 4_000);
      await captureState('months');
    },
  },
];
