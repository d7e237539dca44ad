import type { Translations } from '../pt-BR';

export const channels: Translations['channels'] = {
  title: 'Channels and fees',
  subtitle: 'Where you sell and what each one charges',
  add: 'Add a channel',
  save: 'Save channel',
  saved: 'Channel saved',
  deleteMessage: '“{{name}}” is no longer offered for new sales. Past sales do not change.',
  note: 'Choose a channel on a sale and its fee is filled in. **Changing a fee does not change past sales.**',
  fee: {
    value: 'Fee of {{fee}}',
    none: 'No fee',
    missing: 'Fee not entered',
  },
  empty: {
    title: 'Where do you sell?',
    message: 'Add each marketplace or card terminal with its fee, and Sobra does the math for you.',
  },
  form: {
    addTitle: 'New channel',
    editTitle: 'Edit channel',
    name: 'Channel name',
    nameExample: 'E.g. Instagram',
    feeTitle: 'Fee per sale',
    feePercent: 'Percentage (%)',
    fixedFee: 'Fixed amount',
    isFeeFree: 'Charges no fee',
    feeHint:
      'Fees vary by plan and product. Find yours in the platform’s seller panel or the card terminal’s app.',
    example: 'On a sale of {{grossValue}}, the fee is **{{fee}}**.',
    errors: {
      nameRequired: 'Give the channel a name.',
      duplicateName: 'You already have a channel with this name.',
    },
  },
};
