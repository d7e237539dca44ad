import { enterPin, pressControl } from '../support/actions';
import { scrollScreen, type Tour } from '../support/tour';

export const tours: Tour[] = [
  {
    name: 'settings',
    options: { scenario: 'mei', biometrics: 'on' },
    async visitStates({ page, t, captureState }) {
      page.on('dialog', dialog => dialog.accept());
      await pressControl(page, t('settings.title'));
      await pressControl(page, t('lock.useBiometrics'), 'switch');
      await captureState('top');
      await scrollScreen(page);
      await captureState('end');

      await pressControl(page, new RegExp(t('settings.guide')));
      await captureState('guide-importing');
      await pressControl(page, t('guide.formalizing.tab'), 'radio');
      await captureState('guide-formalizing');
      await pressControl(page, t('common.back'));
      await pressControl(page, t('settings.about.title'));
      await captureState('about');
      await pressControl(page, t('common.back'));
      await pressControl(page, /^Loja Exemplo/);
      await captureState('profile');
      await pressControl(page, t('common.back'));
      await pressControl(page, t('settings.changePin'));
      await captureState('current-pin');
      await enterPin(page);
      await captureState('new-pin');
    },
  },
];
