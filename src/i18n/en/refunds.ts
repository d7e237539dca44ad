import type { Translations } from '../pt-BR';

export const refunds: Translations['refunds'] = {
  title: 'Refunds',
  subtitle: 'Returns and cancellations',
  add: 'Record a refund',
  types: {
    return: 'Return',
    cancellation: 'Cancellation',
  },
  summary: {
    refunded: 'Refunded',
    count_one: '{{count}} refund in {{year}}',
    count_other: '{{count, integer}} refunds in {{year}}',
    recovered: 'Recovered',
    recoveredCaption: 'Stock and fees',
  },
  empty: {
    title: 'No refunds',
    message:
      'Gave a customer their money back? Record it here with the receipt, and Sobra corrects your profit and revenue.',
  },
  deleteMessage: 'Its expense of {{amount}} is deleted too.',
  deleteMessageWithFile: 'Its expense of {{amount}} and the file {{name}} are deleted too.',
  ofSale: 'Refunds of this sale',
  picker: {
    title: 'Choose a sale',
    remaining: '{{amount}} left',
    fullyRefunded: 'Fully refunded',
    selected: 'Selected sale',
    noSales: {
      title: 'No sales recorded',
      message: 'You can save the refund without choosing a sale.',
      action: 'Back to the refund',
    },
    noMatches: 'Try another word or the order number.',
  },
  form: {
    linkSale: 'Link a sale (optional)',
    linkHint: 'Fills the amount and corrects its profit',
    changeSale: 'Change the sale: {{description}}',
    unlinkSale: 'Unlink the sale',
    type: 'Refund type',
    typeHint: {
      goods: {
        return: 'The customer received it and asked for the money back.',
        cancellation: 'The sale was called off before delivery.',
      },
      service: {
        return: 'You did the work and gave the money back.',
        cancellation: 'The service was called off before it was done.',
      },
    },
    amount: 'Refund amount',
    reason: 'Reason (optional)',
    reasonPlaceholder: 'What happened?',
    reasons: {
      defective: 'Arrived faulty',
      changedMind: 'Changed their mind',
      wrongItem: 'Wrong item',
      notDelivered: 'Not delivered',
      notPerformed: 'I could not do it',
      dissatisfied: 'Unhappy customer',
      overcharged: 'Overcharged',
    },
    classification: 'What kind of sale was it?',
    classificationHint: 'This puts the refund on the right line of your reports.',
    recoveries: 'What did you recover?',
    recoveriesHint: 'These amounts go back into your profit.',
    recoveredCost: 'Cost back in stock',
    recoveredFees: 'Fee, shipping and packaging',
    recoverAll: 'All',
    recoveryLimit: 'Up to {{amount}}',
    negativeRecovery: 'A negative amount is an extra cost of this refund.',
    unknownCost:
      'This sale has no cost yet. Once you enter it, a refund of the whole amount counts the goods as back in stock.',
    effect: 'Effect on profit',
    saleProfit: 'Profit left on the sale',
    provisionalSaleProfit: 'Provisional profit left',
    errors: {
      aboveSale: 'Up to {{amount}} of this sale can be refunded.',
      beforeSale: 'The refund cannot be dated before its sale, on {{date}}.',
      aboveRecoverable: 'Up to {{amount}} of this sale can be recovered.',
    },
  },
  attachment: {
    title: 'Receipt',
    hint: 'PDF, XML, JPEG or PNG up to 10 MB. It stays encrypted on this phone.',
    add: 'Attach a file',
    replace: 'Replace the file',
    remove: 'Remove the file',
    open: 'Open {{name}}',
    openHint: '{{type}} · Tap to open',
    share: 'Share the file',
  },
  problems: {
    tooLarge: {
      title: 'The file is too large',
      message: 'The limit is 10 MB. Choose a smaller one, such as a screenshot of the receipt.',
    },
    empty: {
      title: 'The file is empty',
      message: 'Download the receipt again, then attach it.',
    },
    unsupportedType: {
      title: 'This file type is not accepted',
      message: 'Its content is not PDF, XML, JPEG or PNG. Save it as a PDF or take a screenshot.',
    },
    heic: {
      title: 'The photo is in HEIC format',
      message:
        'Not every device opens that format. Take a screenshot of the photo or save it as JPEG.',
    },
    unreadable: {
      title: 'The file could not be read',
      message: 'Try again or choose another.',
    },
    pickerFailed: {
      title: 'The file could not be picked',
      message: 'If it is in the cloud, download it to the phone and try again.',
    },
    writeFailed: {
      title: 'The receipt could not be stored',
      message: 'The refund was not saved. Free some space or remove the file, then save again.',
    },
    missing: {
      title: 'The file is missing',
      message: 'It is no longer in Sobra. Attach the receipt again.',
    },
    openFailed: {
      title: 'The file could not be opened',
      message: 'Try again. If it keeps failing, attach the receipt again.',
    },
    noViewer: {
      title: 'No app opens this file',
      message: 'You can share {{name}} to open it in another app or on another device.',
    },
  },
};
