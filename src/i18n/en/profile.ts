import type { Translations } from '../pt-BR';

export const profile: Translations['profile'] = {
  title: 'Profile',
  saved: 'Profile saved',
  name: {
    MEI: 'Business name',
    CPF: 'Your name',
  },
  openingDate: 'Opening date',
  openingDateHint: 'It is on your MEI certificate (CCMEI).',
  das: {
    question: 'Is your DAS up to date?',
    answers: { upToDate: 'Yes, up to date', overdue: 'Some are late' },
    upToDateHint: 'We will mark the months through {{month}} as paid.',
    firstUnpaidMonth: 'Which is the oldest unpaid month?',
    overdueHint: 'Earlier months are marked as paid. You can adjust them in the DAS guide.',
  },
  limit: {
    MEI: 'Annual ceiling in {{year}}',
    CPF: 'Your monthly limit',
  },
  limitHint: {
    MEI: 'The figure for a whole year. In the opening year we prorate it.',
    CPF: 'We tell you when the month’s income gets close to it.',
  },
  activities: 'What do you do?',
  activitiesHint: 'Choose one or more',
  activityDescriptions: {
    resale: 'I buy goods to sell',
    manufacturing: 'I make what I sell: food, crafts, clothes',
    service: 'Beauty, repairs, lessons, deliveries',
  },
  errors: {
    nameRequired: 'Enter the name.',
    taxIdRequired: 'Enter the {{document}}.',
    taxIdInvalid: 'This {{document}} is not valid. Check each digit.',
    openingDateRequired: 'Choose the opening date.',
    openingDateTooLate: 'The opening cannot be after this year.',
    activityRequired: 'Choose at least one activity.',
  },
};
