import type { Translations } from '../pt-BR';

export const insights: Translations['insights'] = {
  title: 'Insights',
  empty: {
    title: 'No sales in {{period}}',
    message: 'Once there are sales, this shows which products and channels earn the most.',
  },
  profit: 'Profit in {{period}}',
  provisionalProfit: 'Provisional profit in {{period}}',
  comparison: {
    complete: 'vs. {{period}}',
    sameDays: 'vs. the same days of {{period}}',
    provisional: 'Enter the missing costs to compare with {{period}}',
    unrecorded: 'Not enough history to compare',
  },
  trend: {
    label: 'Cumulative profit',
    through: 'Through {{date}}',
  },
  revenue: 'Revenue',
  averageSale: 'Average sale',
  perSale: 'per sale',
  byMonth: 'Month by month',
  yearEarlier: { complete: 'In {{month}}', sameDays: 'In the same days of {{month}}' },
  margin: {
    title: 'Where the money went',
    label: 'margin',
    profit: 'Of every R$\u00A0100 sold, **R$\u00A0{{reais, integer}}** is profit.',
    loss: 'For every R$\u00A0100 sold, you **lose R$\u00A0{{reais, integer}}**.',
    beforeExpenses: 'That is before {{amount}} of other expenses.',
    excluded_one: 'The sale without a cost is left out.',
    excluded_other: 'The {{count, integer}} sales without a cost are left out.',
  },
  figures: {
    cost: 'Cost of what you sold',
    sellingExpenses: 'Fees, shipping, packaging',
    recoveredCost: 'Back in stock',
    recoveredFees: 'Fees and shipping recovered',
  },
  rankings: {
    channels: 'Profit by channel',
    bestProducts: 'What earns the most',
    losingProducts: 'What loses money',
  },
  groups: {
    noChannel: 'No channel',
    noDescription: 'No description',
    unlinkedRefunds: 'Refunds without a sale',
    missingCost: 'Cost missing',
    otherProducts_one: '{{count}} more item',
    otherProducts_other: '{{count, integer}} more items',
  },
  marginOf: '{{percent, integer}}%\u00A0margin',
  beforeCost: 'not yet profit',
  onlyRefunds: 'Refunds only',
  noLosingProduct: 'No product or service lost money in {{period}}.',
};
