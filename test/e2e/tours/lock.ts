import { enterPin, pressControl } from '../support/actions';
import type { Tour } from '../support/tour';

export const tours: Tour[] = [
  {
    name: 'lock',
    options: { scenario: 'cpf' },
    skipsUnlock: true,
    async visitStates({ page, t, captureState }) {
      await enterPin(page, '99');
      await captureState('entry');
      await enterPin(page, '99');
      for (const count of [4, 3, 2, 1]) {
        await page.getByText(t('pin.wrong', { count })).waitFor();
        await enterPin(page, '9999');
      }
      await captureState('blocked');
      await pressControl(page, t('lock.forgot.title'));
      await captureState('forgot');
      await pressControl(page, new RegExp(t('erase.title')));
      await captureState('erase');

      await page.evaluate(() => void indexedDB.deleteDatabase('sobra-keychain'));
      await page.reload();
      await page.getByText(t('recovery.title')).waitFor();
      await captureState('recovery');
    },
  },
];
