import type { Translations } from '../pt-BR';

export const backup: Translations['backup'] = {
  title: 'Back up',
  pinReason: 'This confirms that it is you before your data is copied.',
  last: {
    never: 'No backup yet',
    today: 'Last one today',
    daysAgo_one: 'Last one yesterday',
    daysAgo_other: 'Last one {{count}} days ago',
    onDate: 'Last one on {{date}}',
  },
  reminder: {
    title: 'Time for a backup',
    message: 'For 30 days or more, some of your records have been on this phone only.',
  },
  keepOpen: 'Keep Sobra open until it finishes.',
  passphrase: {
    label: 'Backup passphrase',
    repeat: 'Repeat the passphrase',
    hint: 'At least {{minimum}} characters. A sentence works well.',
    show: 'Show passphrase',
    hide: 'Hide passphrase',
    tooShort: 'Use at least {{minimum}} characters.',
    mismatch: 'The two passphrases do not match.',
    wrong: 'Wrong passphrase. Check capitals and accents.',
    required: 'Enter the passphrase.',
  },
  create: {
    title: 'Choose a backup passphrase',
    message: 'Your records and receipts go into one file that only this passphrase opens.',
    warningTitle: 'This passphrase cannot be recovered',
    warning:
      'Without it nobody can open the backup, not even you. Write it down somewhere safe, away from the phone.',
    submit: 'Create backup',
    working: 'Creating the backup',
    failed: 'Could not create the backup',
    failedDetail: 'Check that the phone has free space and try again.',
    tooLarge: 'The file would exceed 2 GB. Remove old receipts from refunds and try again.',
  },
  ready: {
    title: 'Now store the file',
    message:
      'Save it to the cloud or send it to your email. If it stays on this phone only, it is lost with the phone.',
    share: 'Share',
    failed: 'Could not store the file',
    failedDetail: 'Try again or choose another destination.',
  },
  stored: {
    title: 'Backup stored',
    message: 'To get your data on another phone, you only need the file and the passphrase.',
    finish: 'Done',
  },
  shared: {
    title: 'Was the file sent?',
    message: 'Sobra cannot see whether sending finished. Check in the app that you chose.',
    confirm: 'Yes, it was sent',
    cancel: 'Not yet',
  },
  leave: {
    title: 'Leave without storing the backup?',
    message: 'The file has not been saved or sent yet and will be discarded.',
    confirm: 'Leave anyway',
    cancel: 'Stay',
  },
  contents: {
    date: 'Backup of {{date}}',
    sales: 'Sales',
    expenses: 'Expenses',
    refunds: 'Refunds',
    withdrawals: 'Withdrawals',
    dasPayments: 'DAS payments',
    attachments: 'Receipts',
  },
  missing: {
    title_one: '1 receipt was left out',
    title_other: '{{count}} receipts were left out',
    message_one:
      'Its file was missing from the phone or did not open. The refund is in the backup.',
    message_other:
      'Their files were missing from the phone or did not open. The refunds are in the backup.',
  },
  restore: {
    title: 'Restore backup',
    pick: {
      title: 'Bring your data back',
      message: 'Nothing changes on this phone until you confirm.',
      submit: 'Choose file',
      another: 'Choose another file',
    },
    steps: {
      file: {
        title: 'Choose the file',
        detail: 'Its name usually starts with sobra-backup',
      },
      passphrase: {
        title: 'Enter the backup passphrase',
        detail: 'The one you chose for it, not the PIN',
      },
      review: {
        title: 'Check and confirm',
        detail: 'You see its date and contents first',
      },
    },
    passphraseMessage:
      "It is the passphrase you chose when you made this backup, not the app's PIN.",
    open: 'Open backup',
    verifying: 'Checking the backup',
    restoring: 'Restoring your data',
    submit: 'Restore this backup',
    warning: 'Your current records will be erased',
    keepsPin: 'Only what is in this backup remains. Your PIN stays the same.',
    resetsPin: 'Only what is in this backup remains. You then create a new PIN.',
    createsPin: 'After restoring, you create a PIN for this phone.',
    confirm: {
      title: 'Replace all data?',
      message:
        'Everything that is not in the backup of {{date}} will be erased. This cannot be undone.',
      submit: 'Replace data',
    },
    done: {
      title: 'Backup restored',
      message: 'Your data is back on this phone.',
    },
    errors: {
      damaged: {
        title: 'Backup file is damaged or from another app',
        message:
          'Nothing changed here. Download the file again or choose another Sobra backup, of up to 2 GB.',
      },
      newerVersion: {
        title: 'Update Sobra to open this backup',
        message: 'It was made by a newer version of the app. Nothing changed here.',
      },
      readFailed: {
        title: 'Could not read the file',
        message:
          'If it is in the cloud, download it first. Also check that the phone has free space.',
      },
      writeFailed: {
        title: 'Could not restore',
        message: 'Your records were not replaced. Check for free space and try again.',
      },
    },
    reviewMessage: 'See whether this is the right backup.',
  },
};
