import type { Translations } from '../pt-BR';

export const csvExport: Translations['csvExport'] = {
  title: 'Export a spreadsheet',
  kinds: {
    sales: 'Sales',
    expenses: 'Expenses',
    refunds: 'Refunds',
    withdrawals: 'Withdrawals',
  },
  rows_one: '{{count}} row · {{total}}',
  rows_other: '{{count, integer}} rows · {{total}}',
  noRows: 'None in this period',
  emptyNote: 'There is nothing to export. Choose another period or spreadsheet.',
  note: 'The file opens in Excel, **with no password**. Refunds are not repeated under expenses.',
  share: 'Share CSV',
  saved: 'Spreadsheet saved',
  failure: {
    title: 'Could not export',
    message: 'Check that the phone has free space, then try again.',
  },
};
