import type { Translations } from '../pt-BR';

export const expenses: Translations['expenses'] = {
  add: 'Record an expense',
  all: 'All expenses',
  categories: {
    shipping: 'Shipping',
    packaging: 'Packaging',
    fees: 'Fees',
    refunds: 'Refunds',
    logistics: 'Logistics',
    other: 'Other',
  },
  tableUnit: 'Amounts in R$',
  emptyYear: 'None this year. Record what you spend outside sales, such as internet and fuel.',
  deductedInSales: 'Already deducted in each sale',
  deductedNote:
    'These amounts already came out of your sales’ profit. Do not enter them again as expenses.',
  periodTotal: 'Total for {{period}}',
  noEntries: {
    title: 'Nothing here',
    message: 'No entries for {{period}}.',
  },
  deleteMessage: '“{{description}}”, for {{amount}}, is removed from your expenses.',
  form: {
    amount: 'Expense amount',
    noteExample: 'E.g. Internet bill',
    category: 'Category',
    materialNote:
      '**Bought materials?** If they are in the unit cost of your services, do not enter them here again.',
    stockNote: '**Bought stock?** Do not enter it here: it belongs in each sale’s cost per unit.',
  },
};
