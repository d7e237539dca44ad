import { fillField, getControl, pressControl, swipeLeft } from '../support/actions';
import { fillExtremeSale, pickRecordDate } from '../support/recordForm';
import { scrollScreen, type Tour } from '../support/tour';

export const tours: Tour[] = [
  {
    name: 'dashboard',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await captureState('mei');
      await scrollScreen(page);
      await captureState('mei-end');
      await pressControl(page, t('dashboard.hideAmounts'));
      await pressControl(page, 'CPF', 'radio');
      await captureState('cpf-hidden');
    },
  },
  {
    name: 'sales',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('common.tabs.Sales'), 'tab');
      await swipeLeft(page, /, \d un/);
      await captureState('list');
      await pressControl(page, /2026$/);
      await captureState('month-sheet');
      await pressControl(page, /^(março|March)/, 'radio');
      await pressControl(page, t('sales.search'));
      await getControl(page, t('sales.searchAllMonths'), 'searchbox').fill('xyz');
      await captureState('no-matches');
      await getControl(page, t('sales.searchAllMonths'), 'searchbox').fill('luminaria');
      await captureState('search');
      await pressControl(page, /^Luminária/);
      await captureState('edit');
      await pressControl(page, t('records.sales.delete'));
      await captureState('delete');
    },
  },
  {
    name: 'sale-form',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('common.add'));
      await captureState('new');
      await pickRecordDate(page, t, '2026-10-15');
      await pressControl(page, t('sales.form.feeAsPercent'), 'radio');
      await fillField(page, t('sales.form.fee'), '120');
      await pressControl(page, t('records.sales.save'));
      await captureState('errors');
      await pickRecordDate(page, t, '2026-10-14');
      await fillExtremeSale(page, t);
      await fillField(page, t('sales.form.fee'), '19,9');
      await captureState('extremes');
      await pressControl(page, t('records.sales.save'));
      await page.getByText(t('records.sales.saved')).click();
      await pressControl(page, t('alerts.dismiss'));
      await captureState('extremes-dashboard');
      for (const tab of ['Sales', 'Expenses', 'Treasury'] as const) {
        await pressControl(page, t(`common.tabs.${tab}`), 'tab');
        await scrollScreen(page, tab === 'Expenses' ? 2_000 : 0);
        await captureState(`extremes-${tab.toLowerCase()}`);
      }
    },
  },
  {
    name: 'expenses',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('common.tabs.Expenses'), 'tab');
      await captureState('table');
      await pressControl(page, new RegExp(`^${t('common.total')} `));
      await pressControl(page, t('common.periods.year'), 'radio');
      await captureState('entries');
      await pressControl(page, t('common.add'));
      await fillField(page, t('expenses.form.amount'), '45,90');
      await captureState('form');
      await pressControl(page, t('common.back'));
      await captureState('discard');
    },
  },
  {
    name: 'treasury',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('common.tabs.Treasury'), 'tab');
      await captureState('month');
      await pressControl(page, t('treasury.calculation.title'));
      await captureState('calculation');
      await pressControl(page, t('common.understood'));
      await pressControl(page, t('treasury.registerWithdrawal'));
      await fillField(page, t('treasury.form.amount'), '5.000,00');
      await captureState('withdrawal');
      await pressControl(page, t('records.withdrawals.save'));
      await captureState('over-limit');
    },
  },
];
