import type { Translations } from '../pt-BR';

export const setup: Translations['setup'] = {
  welcome: {
    profit: {
      title: 'What each sale really earned',
      detail: 'After cost, fees, shipping and packaging',
    },
    treasury: {
      title: 'How much you can take home',
      detail: 'Without touching the restock money',
    },
    tax: {
      title: 'Right with the tax office',
      detail: 'MEI ceiling, DAS and ready reports',
    },
    privacy: {
      title: 'Only on your phone',
      detail: 'No account, no internet, encrypted',
    },
    start: 'Get started',
    restore: 'I have a backup',
  },
  step: '{{stepNumber}} of {{stepCount}}',
  privacyNote: 'Your data stays on this phone.',
  mode: {
    title: 'How do you work?',
    message: 'You can switch later in one tap, without losing anything.',
    MEI: {
      title: 'I am an MEI',
      description: 'I have a CNPJ and pay the DAS monthly.',
    },
    CPF: {
      title: 'I am self-employed',
      description: 'I use only my CPF.',
    },
  },
  profile: {
    title: {
      MEI: 'Tell us about your MEI',
      CPF: 'Tell us about your work',
    },
    message: 'These details go into your limit and your reports.',
  },
  permissions: {
    title: 'Almost done',
    message:
      'Get in faster with your fingerprint or face, and let Sobra notify you before a limit or a deadline.',
  },
  finish: 'Finish',
};
