import type { Translations } from '../pt-BR';

export const erase: Translations['erase'] = {
  title: 'Erase all data',
  pinReason: 'This confirms that it is you before erasing.',
  heading: 'This cannot be undone',
  message:
    'Sales, expenses, refunds, receipts, withdrawals, your profile and the PIN will be erased from this phone.',
  backupNote: 'Backups that you saved outside the app stay valid and can be restored later.',
  word: 'ERASE',
  typeWord: 'Type {{word}} to confirm',
  confirm: 'Erase everything',
  failed: {
    title: 'Could not erase',
    message: 'Your data is unchanged. Try again.',
  },
};
