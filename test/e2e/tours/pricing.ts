import { fillField, pressControl } from '../support/actions';
import { scrollScreen, type Tour } from '../support/tour';

const LONG_NAME = 'Feira de artesanato da praça central, barraca dos domingos';

export const tours: Tour[] = [
  {
    name: 'pricing',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('dashboard.shortcuts.PriceCalculator'));
      await captureState('empty');
      await fillField(page, t('pricing.unitCost'), '50,00');
      await fillField(page, t('expenses.categories.packaging'), '2,50');
      await fillField(page, t('expenses.categories.shipping'), '7,50');
      await captureState('prices');
      await pressControl(page, /^Shopee/);
      await captureState('quote');
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('common.close') })
        .click();
      await fillField(page, t('pricing.margin'), '120');
      await captureState('error');
      await fillField(page, t('pricing.margin'), '85');
      await fillField(page, t('pricing.unitCost'), '999.999,99');
      await pressControl(page, t('pricing.editFees'));
      await pressControl(page, t('channels.add'));
      await fillField(page, t('channels.form.name'), LONG_NAME);
      await pressControl(page, t('channels.save'));
      await page.getByText(t('channels.saved')).click();
      await captureState('channels');
      await pressControl(page, t('common.back'));
      await scrollScreen(page, 600);
      await captureState('extremes');
    },
  },
  {
    name: 'channels',
    options: { scenario: 'cpf' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('settings.title'));
      await pressControl(page, new RegExp(`^${t('channels.title')}`));
      await pressControl(page, /^Maquininha/);
      await captureState('edit');
      await fillField(page, t('channels.form.name'), 'pix');
      await fillField(page, t('channels.form.feePercent'), '120');
      await pressControl(page, t('channels.save'));
      await captureState('errors');
      const confirmButton = page
        .getByRole('dialog')
        .getByRole('button', { name: t('records.channels.delete') });
      await pressControl(page, t('records.channels.delete'));
      await captureState('delete');
      await confirmButton.click();
      await pressControl(page, /^Pix/);
      await pressControl(page, t('records.channels.delete'));
      await confirmButton.click();
      await captureState('empty');
    },
  },
];
