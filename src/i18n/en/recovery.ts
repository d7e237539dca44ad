import type { Translations } from '../pt-BR';

export const recovery: Translations['recovery'] = {
  title: 'We could not open your data',
  message: 'Nothing was erased. Trying again or restarting the phone often solves it.',
  newerVersion:
    'It was saved by a newer version of Sobra. Update the app to open it. Nothing was erased.',
  otherOptions: 'If that does not help',
  restore: 'Restore a backup',
  restoreDetail: 'Replaces your current records',
  eraseDetail: 'To start from scratch',
};
