import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { fillField, pickDate, pressControl } from './actions';

const MAX_AMOUNT = '9.999.999,99';
const LONG_DESCRIPTION = 'Conjunto de panelas antiaderentes com tampa de vidro, 12 peças';

export async function pickRecordDate(page: Page, t: TFunction, date: string) {
  await pickDate(page, new RegExp(`^${t('common.date')}:`), date);
}

/** Fills the open sale form with the largest amounts and a long description. */
export async function fillExtremeSale(page: Page, t: TFunction) {
  await fillField(page, t('sales.form.grossValue'), MAX_AMOUNT);
  await pressControl(page, t('common.activities.resale'), 'radio');
  await fillField(page, t('sales.form.description.goods'), LONG_DESCRIPTION);
  await fillField(page, t('common.unitCost'), MAX_AMOUNT);
}
