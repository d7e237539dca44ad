import type { Translations } from '../pt-BR';

export const settings: Translations['settings'] = {
  title: 'Settings',
  completeProfile: 'Complete your profile',
  sections: {
    business: 'My business',
    preferences: 'Preferences',
    security: 'Security',
    data: 'My data',
    help: 'Help',
  },
  limits: 'Limits',
  limitsDetail: {
    MEI: 'Your annual revenue ceiling',
    CPF: 'Your monthly income limit',
  },
  channels: 'Channels and fees',
  channelsDetail: 'Where you sell and what each one charges',
  theme: 'Theme',
  themes: {
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  language: 'Language',
  languages: {
    system: 'Automatic',
    'pt-BR': 'Português',
    en: 'English',
  },
  changePin: 'Change PIN',
  changePinReason: 'Then you choose the new one.',
  pinChanged: 'PIN changed',
  export: 'Export spreadsheets',
  exportDetail: 'Your records as files for Excel',
  guide: 'Import & formalization guide',
  guideDetail: 'For beginners',
  about: {
    title: 'About Sobra',
    version: 'Version {{version}}',
    offline: {
      title: 'Works without internet',
      detail:
        'There is no account, server, advertising or tracking. Only a file that you choose to send leaves the phone.',
    },
    encrypted: {
      title: 'Encrypted data',
      detail:
        'Records and receipts are protected on this phone. If you lose it, only a backup brings them back.',
    },
    unofficial: {
      title: 'Not a government app',
      detail:
        'Sobra issues no slips, takes no payments and files no returns. Its figures come from what you record and do not replace an accountant.',
    },
    credits: 'Inter typeface (SIL Open Font License) and Material Design Icons (Apache 2.0).',
  },
};
