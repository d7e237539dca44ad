import type { Translations } from '../pt-BR';

export const das: Translations['das'] = {
  title: 'DAS guide',
  name: 'DAS for {{month}}',
  dueOn: 'due {{date}}',
  wasDueOn: 'was due {{date}}',
  deadline: 'due date {{date}}',
  paidOn: 'paid {{date}}',
  estimated: 'estimated',
  status: {
    paid: 'Paid',
    outstanding: 'Outstanding',
    overdue: 'Overdue',
    beforeOpening: 'Before opening',
  },
  summary_zero: '0 paid · {{outstandingCount}} outstanding',
  summary_one: '1 paid · {{outstandingCount}} outstanding',
  summary_other: '{{count}} paid · {{outstandingCount}} outstanding',
  totals: {
    paid: 'Paid for {{year}}',
    outstanding: 'To pay, before late charges',
  },
  overdueCount_one: 'Overdue',
  overdueCount_other: '{{count}} overdue',
  notice: {
    due_zero: '{{month}} is due today',
    due_one: '{{month}} is due tomorrow',
    due_other: '{{month}} is due in {{count}} days',
    overdue_one: '{{month}} was due yesterday',
    overdue_other: '{{month}} was due {{count, integer}} days ago',
    severalOverdue: '{{overdueCount}} months overdue',
    mark: 'Already paid? Tap to mark it.',
    markOldest: 'The oldest is {{month}}. Already paid? Tap to mark it.',
  },
  amount: {
    label: 'Monthly amount',
    estimatedLabel: 'Estimated amount',
    title: 'DAS amount in {{year}}',
    explanation:
      'The DAS is 5% of the minimum wage plus the fixed taxes for your activity. If your slip shows another amount, use that one.',
    hint: 'Payments already recorded with an amount keep it.',
    confirm: 'Confirm amount',
    useSuggested: 'Use the suggested {{amount}}',
    saved: 'DAS amount saved',
  },
  amountNotice: {
    estimated: {
      title: 'The amount for {{year}} is an estimate',
      message: 'It depends on the new minimum wage. Check your slip and tap to confirm.',
    },
    unknown: {
      title: 'We have no amount for {{year}}',
      message: 'Look it up on a slip from that year and tap to enter it.',
    },
  },
  payment: {
    amount: 'Amount paid',
    date: 'Payment date',
    expense: 'Expense in Fees',
    notRecorded: 'Not recorded',
    overdueHint: 'A late slip adds a fine and interest. Enter its total.',
    estimateHint: 'This is an estimate. Check your slip.',
    recordExpense: 'Record as an expense',
    expenseHint: 'The expense goes under Fees, on the payment date.',
    scheduledHint: 'Scheduled payment: the expense takes today’s date.',
    markPaid: 'Mark paid',
    saved: 'DAS marked as paid',
    unmark: 'Unmark payment',
    unmarked: 'Payment unmarked',
  },
  expenseRemoval_one: 'The expense of {{amount}} will be deleted too.',
  expenseRemoval_other: 'The {{count}} recorded expenses, {{amount}} in all, will be deleted too.',
  reset: {
    action: 'Reset year',
    title: 'Reset {{year}}?',
    payments_one:
      'The marked payment will be cleared. Months past their due date will read overdue.',
    payments_other:
      'The {{count}} marked payments will be cleared. Months past their due date will read overdue.',
    done: 'Payments for {{year}} cleared',
    nothingPaid: 'No payment is marked in {{year}}',
  },
  help: {
    whereToPay: 'Where to pay',
    official: {
      title: 'In PGMEI or the MEI app',
      detail:
        'Get the slip for free in PGMEI, on the Simples Nacional site, or in Receita Federal’s MEI app.',
    },
    unofficial: {
      title: 'Sobra is not an official app',
      detail: 'It issues no slip, takes no payment and computes no fine or interest.',
    },
    remindersAndBackup: 'Reminders and backup',
  },
};
