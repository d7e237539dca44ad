import type { Translations } from '../pt-BR';

export const errors: Translations['errors'] = {
  amountRequired: 'Enter an amount above zero.',
  amountInvalid: 'The pasted text is not an amount of up to {{maximum}}.',
  amountTooLarge: 'The largest amount is {{maximum}}.',
  percentInvalid: 'Use a number with up to two decimals, such as 4,99.',
  percentRange: 'The percentage must be between 0 and 100.',
  futureDate: 'The date cannot be in the future.',
  dateTooOld: 'Check the year: the date is too far back.',
  writeFailed: {
    title: 'Could not save to this phone',
    message: 'We will keep trying. Keep the app open and check your free space.',
  },
};
