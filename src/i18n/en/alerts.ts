import type { Translations } from '../pt-BR';

export const alerts: Translations['alerts'] = {
  channelName: 'Alerts and reminders',
  dismiss: 'Dismiss alert',
  titles: {
    ceiling80: 'You have used 80% of the MEI ceiling',
    ceiling100: 'You have reached the MEI ceiling for {{period}}',
    exempt80: 'You have used 80% of your limit for {{period}}',
    exempt100: 'You have reached your limit for {{period}}',
    taxDue: 'Carnê-Leão may be due for {{period}}',
    dasDue: 'The DAS for {{period}} is due on {{date}}',
    dasOverdue: 'The DAS for {{period}} was due on {{date}}',
  },
  bodies: {
    ceiling80: 'See how much you can still sell this year.',
    ceiling100: 'See what happens now.',
    exempt80: 'See what is left and the month’s exemption.',
    exempt100: 'See whether any tax is due.',
    taxDue: 'See the tax estimate and its due date.',
    dasDue: 'Already paid? Mark it in the DAS guide.',
  },
  reminders: {
    dasSoon: {
      title: 'The DAS for {{period}} is due on {{date}}',
      body: 'Get the slip in PGMEI or the MEI app. Once it is paid, mark it in Sobra.',
    },
    dasToday: {
      title: 'The DAS for {{period}} is due today',
      body: 'Pay today to avoid a fine and interest.',
    },
    declarationOpen: {
      title: 'Have you filed the annual MEI declaration?',
      body: 'The DASN-SIMEI for {{period}} is due by {{date}}. Its summary is in Reports.',
    },
    declarationSoon: {
      title: 'Last days for the MEI declaration',
      body: 'If you have not filed the DASN-SIMEI for {{period}}, the deadline is {{date}}.',
    },
  },
  invite: {
    das: {
      title: 'Turn on DAS reminders',
      message: 'We notify you 3 days before and on the day.',
    },
    limit: {
      title: 'Turn on limit alerts',
      message: 'Get a notification at 80% and at 100%.',
    },
  },
  enabled: 'Notifications are on',
  bannersOnly: 'Alerts still appear inside the app.',
  setting: {
    title: 'Notifications',
    detail: 'Limit and deadline alerts',
  },
  denied: {
    title: 'Notifications are blocked',
    detail: 'Alerts appear only inside the app. Tap to allow them in the phone’s settings.',
  },
};
