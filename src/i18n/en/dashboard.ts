import type { Translations } from '../pt-BR';

export const dashboard: Translations['dashboard'] = {
  monthProfit: 'Profit in {{month}}',
  provisionalMonthProfit: 'Provisional profit in {{month}}',
  monthExpenses: 'Other expenses this month: {{amount}}',
  dayProfit: 'Profit today',
  yearProfit: 'Profit this year',
  expenses: 'Expenses: {{amount}}',
  hideAmounts: 'Hide amounts',
  showAmounts: 'Show amounts',
  remainingDays_zero: 'Today',
  remainingDays_one: 'Tomorrow',
  remainingDays_other: 'In {{count}} days',
  shortcuts: {
    Import: 'Import',
    PriceCalculator: 'Set a price',
    Refunds: 'Refunds',
    Reports: 'Reports',
  },
  chartTitle: 'Profit by month',
  chartUnit: 'in R$',
  openInsights: 'See insights',
  recentSales: 'Recent sales',
  seeAll: 'See all',
};
