import type { Translations } from '../pt-BR';

export const limits: Translations['limits'] = {
  percentUsed: '{{percent, integer}}% used',
  ofLimit: 'of {{amount}}',
  edit: 'Edit limit',
  saved: 'Limit saved',
  useLegalLimit: 'Use the legal figure: {{amount}}',
  setByLaw: 'Set by law',
  setByOwner: 'Set by you',
  missingProfile: {
    title: {
      MEI: 'Complete your MEI profile',
      CPF: 'Enter your CPF',
    },
    message: {
      MEI: 'Enter the CNPJ and the opening date to track the annual ceiling and the DAS.',
      CPF: 'It appears on your cash book and stays on this phone.',
    },
  },
  ceiling: {
    title: 'MEI ceiling',
    cardTitle: 'MEI ceiling in {{year}}',
    revenue: 'Revenue for the year',
    remainingAmount: '**{{amount}}** left.',
    exceeded: 'You are **{{amount}}** over the limit.',
    endedWithin:
      'On what is recorded, the year ended within the limit, with **{{amount}}** to spare.',
    beforeOpening: 'Includes {{amount}} from before the MEI opened.',
    edited: 'You edited this limit. The legal one is {{amount}}.',
    prorated_one: 'Limit prorated to 1 month, for an opening in {{month}}.',
    prorated_other: 'Limit prorated to {{count}} months, for an opening in {{month}}.',
    remaining: 'Remaining',
    remainingCaption: 'until 31 December',
    allowance: 'Per month',
    allowanceCaption: 'is what you can sell',
  },
  projection: {
    within: 'At this pace the year ends near {{amount}}, within the limit.',
    above: 'At this pace the year ends near {{amount}}, **above the limit**.',
    pending: 'The year’s projection appears after 60 days of sales, with no blank months.',
  },
  outcomes: {
    exitNextYear: 'You pay tax on the excess and leave the MEI in January {{nextYear}}.',
    taxOnly:
      'You pay tax on the excess and, under the rule for {{year}}, stay an MEI in {{nextYear}}.',
    retroactiveExit:
      'You leave the MEI retroactively: all revenue of {{year}} is taxed as a small company’s. See an accountant.',
    withinLaw: 'You set that limit yourself: the legal one has not been passed.',
    uncertain:
      'The outcome depends on how sales from before the opening count. Check with an accountant.',
  },
  excess: {
    title: 'What if you go over?',
    range: {
      upTo20: 'Up to 20% over',
      over20: 'More than 20%',
    },
    amount: {
      upTo20: 'up to {{amount}}',
      over20: 'above {{amount}}',
    },
  },
  chart: {
    title: 'Cumulative revenue',
    limit: 'Limit {{amount}}',
    total: 'Total through {{month}}',
    projectedTotal: 'Projected by {{month}}',
    monthRevenue: '{{month}} alone',
  },
  prior: {
    title: 'Earlier months',
    subtitle: 'What you sold before using Sobra',
    emptyMonths_one: '1 month of {{year}} is blank',
    emptyMonths_other: '{{count}} months of {{year}} are blank',
    fillIn: 'Fill in',
    invitation: 'Enter each month’s total to complete the ceiling and the declaration.',
    explanation:
      'Enter the **total sold** in each month, before fees. It counts in the ceiling and the declaration, not in profit or treasury.',
    category: 'What kind of sales were they?',
    categoryHint: 'If a month was different, tap Split.',
    invoice: 'Invoice',
    invoiceStatuses: {
      withoutInvoice: 'No invoice',
      withInvoice: 'Invoiced',
    },
    parts: {
      withoutInvoice: '{{activity}}, no invoice',
      withInvoice: '{{activity}}, invoiced',
    },
    split: 'Split',
    splitMonth: 'Split {{month}}',
    hasSales: 'Only what is missing beyond the {{amount}} recorded.',
    noSales: 'I sold nothing in the blank months',
    currentMonth:
      '{{month}} appears here once it ends. If any of its sales are missing, record them now or come back later to enter their total.',
    total: 'Total entered',
    save: 'Save totals',
    saved: 'Totals saved',
  },
  question: {
    title: {
      increase: 'Does the total for {{month}} already include this sale?',
      decrease: 'Was this sale taken out of the total for {{month}}?',
    },
    message: {
      increase:
        'That month has an entered total of {{total}}. If the sale is in it, we take {{amount}} off the total so that it is not counted twice.',
      decrease:
        'That month has an entered total of {{total}}. If the sale was taken out of it, we put {{amount}} back and the month’s revenue stays the same.',
    },
    yes: {
      increase: 'Yes, it is included',
      decrease: 'Yes, put it back',
    },
    no: {
      increase: 'No, add it to the month',
      decrease: 'No, keep the total',
    },
  },
  income: {
    title: 'Limit and tax',
    cardTitle: 'Your limit in {{month}}',
    monthIncome: 'Income for the month',
    remainingAmount: '**{{amount}}** left of your limit.',
    exceeded: 'You are **{{amount}}** over your limit.',
    taxEstimate: 'Estimated Carnê-Leão: **{{amount}}**.',
    noTax: 'The estimate shows no Carnê-Leão to pay.',
    legalExemption: 'The law exempts {{amount}}.',
    useAmount: 'Use this figure',
    exemption: 'Legal exemption',
    useAsLimit: 'Use as my limit',
    limitHint: 'It only sets the alerts. The tax follows the legal table.',
  },
  tax: {
    title: 'Carnê-Leão',
    estimate: 'Estimate',
    due: 'DARF of **{{amount}}**, code 0190, due on **{{date}}**.',
    carriesForward:
      'There is no DARF under {{minimum}}: **{{amount}}** carries forward to the next month.',
    includesCarried: 'It includes {{carriedAmount}} from earlier months.',
    steps: {
      income: 'Sales less refunds',
      companyIncome: 'Paid by companies',
      discount: 'Simplified discount',
      base: 'Tax base',
      rate: '{{rate}}% of the base',
      deduction: 'Bracket deduction',
      reduction: 'Legal reduction',
      tax: 'Tax for the month',
    },
    disclaimer:
      'It covers only what individuals pay you. It is an estimate: cash-book deductions may lower it and other income may raise it. Issue the DARF in Receita Federal’s Carnê-Leão.',
    unavailable: 'Sobra has no tax table for this month, so it gives no estimate.',
  },
  darf: {
    title: 'Carnê-Leão for {{month}}',
    amount: 'About {{amount}}',
    deadline: 'by {{date}}',
  },
  months: {
    title: 'Months of {{year}}',
    tax: 'Tax {{amount}}',
    noTax: 'No Carnê-Leão',
  },
  settings: {
    title: 'Limits',
    ceilingSection: 'Annual MEI ceiling',
    incomeSection: 'Self-employed work (CPF)',
    explanation:
      'We alert you at 80% and at 100%. Editing a limit here does not change what the law charges.',
  },
};
