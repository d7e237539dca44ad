import type { Translations } from '../pt-BR';

export const salesImport: Translations['salesImport'] = {
  title: 'Import sales',
  chooseFile: 'Choose a file',
  chooseOtherFile: 'Choose another file',
  nothingSaved: 'Nothing is saved yet',
  nothingChanged: 'Your data has not changed',
  reading: 'Reading the file',
  saving: 'Saving the sales',
  row: 'Row {{rowNumber}}',
  order: 'Order {{id}}',
  unnamedSale: 'Sale',
  start: {
    title: 'Bring in a month at once',
    message: 'You check everything before saving, and no sale is added twice.',
    sources: 'Where to get the file',
    lastImport: 'Last import',
    privacy:
      "The file never leaves this phone. Buyers' names, documents and addresses are not kept.",
  },
  guides: {
    mercadoLivre: {
      title: 'Mercado Livre',
      subtitle: 'Sales report in Excel',
      steps: {
        '1': 'Sign in to Mercado Livre in a browser and open **Vendas**.',
        '2': 'Choose the period and **download the sales Excel file**. Include the previous month to bring in its returns.',
        '3': 'Come back and choose the file just as it came.',
      },
    },
    shopee: {
      title: 'Shopee',
      subtitle: 'Order export',
      steps: {
        '1': 'Sign in to **Central do Vendedor** in a browser and open **Meus Pedidos**.',
        '2': 'On the **Todos** tab, tap **Exportar**, choose the period and download the file.',
        '3': 'Come back and choose the file just as it came.',
      },
    },
    cardTerminal: {
      title: 'Card terminal',
      subtitle: 'Stone, PagBank, InfinitePay and others',
      steps: {
        '1': "On the terminal's site or app, open the **sales report**. The account statement will not do.",
        '2': 'Choose the period and export it as **CSV** or **Excel**.',
        '3': 'Come back and choose the file. Declined and cancelled sales are left out.',
      },
    },
    spreadsheet: {
      title: 'Your spreadsheet',
      subtitle: 'Excel or CSV with a date and an amount',
      steps: {
        '1': 'Use one row per sale, with **Date** and **Amount** columns.',
        '2': 'If you like, add **Description**, **Quantity**, **Cost**, **Fee** and **Shipping**.',
        '3': 'Save as **.xlsx** or **.csv**. If the columns have other names, you say which is which.',
      },
    },
  },
  sources: {
    mercadoLivre: 'Mercado Livre sales',
    shopee: 'Shopee orders',
    cardTerminal: 'Card terminal sales',
    sobra: 'Sales exported from Sobra',
    spreadsheet: 'Your sales spreadsheet',
  },
  errors: {
    empty: {
      title: 'The file is empty',
      message: 'It holds no sales. Check the period and download it again.',
    },
    fileTooLarge: {
      title: 'The file is over 20 MB',
      message: 'Download a shorter period and import it in parts.',
    },
    contentTooLarge: {
      title: 'The workbook is too large',
      message: 'Once opened, it is over 100 MB. Download a shorter period and import it in parts.',
    },
    tooManyRows: {
      title: 'The file has over 50,000 rows',
      message: 'Download a shorter period and import it in parts.',
    },
    pdf: {
      title: 'This file is a PDF',
      message: 'Sobra reads only spreadsheets. Download the same report as Excel (.xlsx) or CSV.',
    },
    legacyExcel: {
      title: 'This is an old Excel file (.xls)',
      message: 'Open it in Excel or Google Sheets and save it as .xlsx or .csv.',
    },
    passwordProtected: {
      title: 'The workbook has a password',
      message: 'Open it in Excel, save a copy without a password and choose that copy.',
    },
    unsupported: {
      title: 'This kind of file cannot be read',
      message: 'Choose an .xlsx or .csv spreadsheet. If it came inside a .zip, extract it first.',
    },
    damaged: {
      title: 'The file is damaged',
      message: 'The download may have stopped halfway. Download it again and retry.',
    },
    unreadable: {
      title: 'The file could not be opened',
      message: 'If it is in the cloud, save it to the phone and try again.',
    },
    unbalancedQuotes: {
      title: 'A quotation mark is out of place',
      message: 'Fix the quotation marks in row {{rowNumber}}, or save the spreadsheet as .xlsx.',
    },
    incompleteExport: {
      title: 'The report is missing columns',
      message:
        "Without each order's status, fees and total, the figures would be wrong. Download it again and import it unedited.",
    },
    missingDateColumn: {
      title: 'No date column was found',
      message: 'Every sale needs a date, and no column has a name such as “Date”.',
    },
    missingAmountColumn: {
      title: 'No amount column was found',
      message: 'Every sale needs an amount, and no column has a name such as “Amount”.',
    },
  },
  questions: {
    sheet: {
      title: 'Which sheet holds the sales?',
      message: 'One sheet is imported at a time. For another, choose the same file afterwards.',
      option: 'Import this sheet',
    },
    grossColumn: {
      title: 'Which column holds the sale amount?',
      message: 'It is the total that the customer paid, before fees and costs.',
      option: 'Use this column',
    },
    dateOrder: {
      title: 'Which day is {{cellText}}?',
      message:
        'That is how row {{rowNumber}} has it. Your answer applies to the whole “{{columnName}}” column.',
      dayFirst: 'Day first, as in Brazil',
      monthFirst: 'Month first, as in the US',
    },
    separator: {
      title: 'How much is {{cellText}}?',
      message:
        'That is how row {{rowNumber}} has it. Your answer applies to the whole “{{columnName}}” column.',
      thousands: 'The mark separates thousands',
      decimal: 'The mark separates cents',
    },
    amountBasis: {
      title: 'Is “{{columnName}}” a total or per unit?',
      message: 'Row {{rowNumber}} has more than one unit and shows {{cellText}}.',
    },
    extraCharge: {
      title: 'Is “{{columnName}}” still to be deducted from the sale?',
      message: 'Row {{rowNumber}} shows {{cellText}} in that column.',
    },
    netAmount: {
      title: 'What is “{{columnName}}” in your spreadsheet?',
      message: 'Row {{rowNumber}} shows {{cellText}}, which the other columns do not explain.',
    },
  },
  choices: {
    total: {
      title: 'Total of the row',
      description: 'It already covers every unit',
    },
    unit: {
      title: 'Per unit',
      description: 'Sobra multiplies it by the quantity',
    },
    deduct: {
      title: 'Yes, deduct it',
      description: 'It is added to the fees',
    },
    ignore: {
      title: 'Do not deduct it',
      description: 'It is already deducted, or I do not pay it',
    },
    payout: {
      title: 'What I received',
      description: 'The sale less fees and shipping',
    },
    profit: {
      title: 'My profit',
      description: 'The product’s cost is deducted too',
    },
  },
  mapping: {
    title: 'File columns',
    subtitle: 'Say where each detail is',
    open: 'Choose the columns',
    adjust: 'Adjust columns',
    adjustDetail: 'See where each figure comes from',
    unused: {
      title: 'Not counted: {{names}}',
      message: 'If that is a quantity, a cost or the sale value, tap to choose it.',
    },
    required: 'Required',
    optional: 'Optional',
    column: 'Column “{{name}}”',
    noColumn: 'No column',
    apply: 'Use these columns',
  },
  fields: {
    date: 'Sale date',
    gross: 'Sale amount',
    description: 'Description',
    quantity: 'Quantity',
    cost: 'Cost',
    fee: 'Fee',
    shipping: 'Shipping',
    packaging: 'Packaging',
    net: 'Net amount received',
    status: 'Status',
    orderId: 'Order number',
    channel: 'Channel',
    activity: 'Activity',
    invoice: 'Invoice',
    payer: 'Payer type',
  },
  review: {
    title: 'Review import',
    period: '{{first}} to {{last}}',
    newRevenue: 'New sales',
    newCharges: 'Fees, shipping',
    nothingNew: 'This file has nothing new to import.',
    defaults: 'What kind of sales are these?',
    import_one: 'Import {{count}} sale',
    import_other: 'Import {{count, integer}} sales',
    saveChanges: 'Save the changes',
  },
  categories: {
    new: {
      title: 'New sales',
      count_one: '{{count}} new sale',
      count_other: '{{count, integer}} new sales',
      effect: 'Ready to import',
    },
    changed: {
      title: 'Changed sales',
      count_one: '{{count}} sale changed',
      count_other: '{{count, integer}} sales changed',
      effect: 'Your own edits are kept',
    },
    present: {
      title: 'Already in the app',
      count_one: '{{count}} already in the app',
      count_other: '{{count, integer}} already in the app',
      effect: 'Not added again',
    },
    refunded: {
      title: 'Cancelled and returned',
      count_one: '{{count}} cancelled or returned',
      count_other: '{{count, integer}} cancelled or returned',
      effect: 'Not counted as revenue',
    },
    skipped: {
      title: 'Skipped',
      count_one: '{{count}} skipped',
      count_other: '{{count, integer}} skipped',
      effect: 'Nothing to record',
    },
    needsReview: {
      title: 'For you to check',
      count_one: '{{count}} for you to check',
      count_other: '{{count, integer}} for you to check',
      effect: 'Added only when you open and save',
    },
    problems: {
      title: 'Problem rows',
      count_one: '{{count}} problem row',
      count_other: '{{count, integer}} problem rows',
      effect: 'Fix the file and import it again',
    },
  },
  allChecked: {
    title: 'All checked',
    message: 'No sale is left in this list.',
  },
  notes: {
    cancelled: 'Cancelled',
    returned: 'Returned',
    withLoss: '{{label}}, at a loss of {{amount}}',
    withPayout: '{{label}}, and you kept {{amount}}',
    addsCancellation: 'Adds the cancellation',
    addsReturn: 'Adds the return',
    addsItems: 'Adds the missing items',
    updates: 'Changed: {{fields}}',
  },
  updatedFields: {
    grossValue: 'amount',
    feeValue: 'fee',
    shipping: 'shipping',
    quantity: 'quantity',
    unitCost: 'cost',
    date: 'date',
    hasInvoice: 'invoice',
  },
  reasons: {
    unpaid: 'Not paid',
    expense: 'It is an expense, not a sale',
    summaryRow: 'It looks like a total or a balance, not a sale',
    cancelledWithoutAmounts: 'Cancelled or returned, without amounts',
    mercadoLivreOrder: 'Comes in with the Mercado Livre file',
    missingAmounts: 'The file has no amounts for it',
    missingItems: 'Some of its items are not in the file',
    noPayout: 'You received nothing for it',
    partialRefund: 'Partly refunded: record the refund on the sale',
    unknownStatus: 'The file says “{{status}}”',
  },
  problems: {
    missingDate: 'The sale date is missing',
    invalidDate: '“{{cellText}}” is not a valid day, month and year',
    futureDate: 'The date is in the future',
    missingAmount: 'The sale amount is missing',
    invalidAmount: '“{{cellText}}” is not an amount',
    amountOutOfRange: 'The amount is zero, negative or too large',
    invalidQuantity: '“{{cellText}}” is not a whole quantity from 1 to 99,999',
    invalidOrderId: 'The order number is missing',
    extraCells: 'It has more columns than the header',
  },
  priorRevenue: {
    months: '{{monthCount}} months',
    total: {
      title: 'Replace the total of {{period}}?',
      message:
        'That period has an entered total of {{priorTotal}}, and the file has {{importedTotal}}. If that total already includes these sales, replace it so that they are not counted twice.',
      yes: 'Replace with the sales',
      no: 'Count both',
    },
    remainder: {
      title: 'Keep the difference of {{remainder}}?',
      message:
        'The file covers only part of what you entered. If the rest came from other sales, it must still count toward your ceiling.',
      yes: 'Keep the difference',
      no: 'Use only the file',
    },
  },
  costs: {
    title: 'Product costs',
    question: 'What did you pay for these products?',
    reviewNote:
      "Sobra remembers it next time. If you leave it for later, the sale's money stays set aside.",
    note: 'It applies to the sales that have no cost and to later imports.',
    enter: 'Enter',
    saleCount_one: '{{count}} sale',
    saleCount_other: '{{count, integer}} sales',
    lastCost: 'last cost',
    unnamed_one: '{{count}} sale with no product',
    unnamed_other: '{{count, integer}} sales with no product',
    unnamedHint: 'How much of the price is usually cost? If none, use 0.',
    percent: 'Cost in %',
    search: 'Search products',
    noMatches: 'No product has that name',
    showMore_one: 'Show more ({{count}} left)',
    showMore_other: 'Show more ({{count, integer}} left)',
    save: 'Save costs',
    saved_one: 'Cost saved on {{count}} sale',
    saved_other: 'Cost saved on {{count, integer}} sales',
    complete: {
      title: 'Every sale has its cost',
      message: 'Your profit and what is free to withdraw are no longer provisional.',
    },
  },
  done: {
    imported_one: '{{count}} sale imported',
    imported_other: '{{count, integer}} sales imported',
    updated: 'Sales updated',
    message: 'Your profit, treasury and limit are up to date.',
    refunds_one: '{{count}} more sale was recorded as cancelled or returned.',
    refunds_other: '{{count, integer}} more sales were recorded as cancelled or returned.',
    pending_one: '**{{count}} row was left out.** Tap to check it.',
    pending_other: '**{{count, integer}} rows were left out.** Tap to check them.',
    viewSales: 'View sales',
    importAnother: 'Import another file',
  },
  undo: {
    action: 'Undo import',
    title: 'Undo the last import?',
    message:
      'The sales that it added will be deleted with their refunds, even those that you edited. What it changed or replaced goes back to how it was.',
    confirm: 'Undo',
    done: 'Import undone',
  },
};
