import type { Translations } from '../pt-BR';

export const pin: Translations['pin'] = {
  create: {
    title: 'Create your PIN',
    message: '4 to 6 digits. You will use it to open Sobra.',
  },
  repeat: {
    title: 'Repeat the PIN',
    message: 'Keep it safe: nobody can recover it for you.',
  },
  chooseAnother: 'Choose another PIN',
  mismatch: 'The PINs do not match. Try again.',
  enterCurrent: 'Enter your current PIN',
  wrong_one: 'Wrong PIN. {{count}} attempt left.',
  wrong_other: 'Wrong PIN. {{count}} attempts left.',
  blocked: 'Too many attempts. Try again in {{time}}.',
  progress: '{{filledCount}} of {{dotCount}} digits entered',
  deleteDigit: 'Delete digit',
};
