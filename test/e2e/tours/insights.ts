import type { Page } from '@playwright/test';
import { fillField, getControl, pressControl } from '../support/actions';
import { fillExtremeSale, pickRecordDate } from '../support/recordForm';
import { scrollScreen, type Tour } from '../support/tour';

const FILE_WITHOUT_COSTS = {
  name: 'vendas.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('Data;Produto;Valor\n13/10/2026;Mini ventilador;240,00'),
};

async function scrollToCard(page: Page, title: string) {
  await getControl(page, title, 'heading').evaluate(heading => {
    heading.style.scrollMarginTop = '28px';
    heading.scrollIntoView();
  });
}

export const tours: Tour[] = [
  {
    name: 'insights',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('dashboard.openInsights'));
      await captureState('month');
      await scrollToCard(page, t('insights.byMonth'));
      await captureState('margin');
      await scrollToCard(page, t('insights.rankings.channels'));
      await captureState('rankings');
      await pressControl(page, /^Mercado Livre/);
      await captureState('calculation');
    },
  },
  {
    name: 'insights-year',
    options: { scenario: 'large' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('dashboard.openInsights'));
      await pressControl(page, t('common.periods.year'), 'radio');
      await pressControl(page, t('insights.trend.label'), 'slider');
      await captureState('touched');
      await scrollToCard(page, t('insights.byMonth'));
      await captureState('months');
    },
  },
  {
    name: 'insights-missing-cost',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('dashboard.shortcuts.Import'));
      page.once('filechooser', chooser => chooser.setFiles(FILE_WITHOUT_COSTS));
      await pressControl(page, /^(Escolher|Choose) .*(arquivo|file)$/);
      await pressControl(page, t('salesImport.review.import', { count: 1 }));
      await pressControl(page, t('salesImport.done.viewSales'));
      await pressControl(page, t('common.tabs.Dashboard'), 'tab');
      await pressControl(page, t('dashboard.openInsights'));
      await captureState('overview');
      await scrollToCard(page, t('insights.margin.title'));
      await captureState('channels');
    },
  },
  {
    name: 'export',
    options: { scenario: 'cpf' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('dashboard.openInsights'));
      await pressControl(page, t('csvExport.title'));
      await captureState('month');
      await pressControl(page, t('common.periods.all'), 'radio');
      await pressControl(page, t('common.save'));
      await captureState('saved');
    },
  },
  {
    name: 'insights-extremes',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('common.add'));
      await fillExtremeSale(page, t);
      await fillField(page, t('expenses.categories.shipping'), '2.500.000,00');
      await pickRecordDate(page, t, '2025-01-20');
      await pressControl(page, t('records.sales.save'));
      await pressControl(page, t('dashboard.openInsights'));
      await pressControl(page, /2026$/);
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('common.previous.year') })
        .click();
      await pressControl(page, /^(janeiro|January)/, 'radio');
      await captureState('loss');
      await scrollToCard(page, t('insights.byMonth'));
      await captureState('margin');
      await scrollScreen(page, 5_000);
      await captureState('products');
      await pressControl(page, t('common.next.month'));
      await scrollScreen(page, 5_000);
      await captureState('empty');
      await pressControl(page, t('csvExport.title'));
      await captureState('empty-export');
    },
  },
];
