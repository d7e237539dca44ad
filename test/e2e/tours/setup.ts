import { enterPin, fillField, pickDate, pressControl } from '../support/actions';
import { scrollScreen, type Tour } from '../support/tour';

export const tours: Tour[] = [
  {
    name: 'setup',
    options: { scenario: 'fresh' },
    skipsUnlock: true,
    async visitStates({ page, t, captureState }) {
      await page.getByText(t('common.tagline')).waitFor();
      await captureState('1-welcome');
      await pressControl(page, t('setup.welcome.start'));
      await captureState('2-mode');
      await pressControl(page, t('common.continue'));
      await pressControl(page, t('common.continue'));
      await captureState('3-profile-errors');
      await fillField(page, t('profile.name.MEI'), 'Loja Exemplo');
      await fillField(page, 'CNPJ', '12abc34501de35');
      await pickDate(page, new RegExp(t('profile.openingDate')), '2026-07-06');
      await captureState('4-profile');
      await pressControl(page, t('profile.das.answers.overdue'), 'radio');
      await page.getByText(t('profile.das.overdueHint')).scrollIntoViewIfNeeded();
      await captureState('4-profile-overdue');
      await pressControl(page, t('profile.das.answers.upToDate'), 'radio');
      await pressControl(page, t('common.continue'));
      await enterPin(page);
      await captureState('5-pin');
      await pressControl(page, t('common.continue'));
      await enterPin(page, '9999');
      await captureState('6-pin-mismatch');
      await enterPin(page);
      await captureState('7-permissions');
      await pressControl(page, t('setup.finish'));
      await captureState('empty-dashboard');
      await scrollScreen(page);
      await captureState('empty-dashboard-end');
      for (const tab of ['Sales', 'Expenses', 'Treasury'] as const) {
        await pressControl(page, t(`common.tabs.${tab}`), 'tab');
        await captureState(`empty-${tab.toLowerCase()}`);
      }
    },
  },
];
