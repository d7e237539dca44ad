import { buildPriorEntry } from '../../../test/priorRevenue';
import {
  buildPriorRevenue,
  buildPriorRevenueValues,
  listFormActivities,
  splitMonth,
} from './priorRevenueForm';

const MONTHS = ['2026-01', '2026-02', '2026-03', '2026-04'];
const STORED_REVENUE = {
  '2026-01': buildPriorEntry('2026-01', { service: { withInvoice: 500_00, withoutInvoice: 0 } }),
  '2026-02': buildPriorEntry('2026-02', { resale: { withInvoice: 10_00, withoutInvoice: 20_00 } }),
  '2026-03': buildPriorEntry('2026-03', {}),
};
const ACTIVITIES = ['resale', 'service'] as const;
const VALUES = buildPriorRevenueValues(MONTHS, STORED_REVENUE, ACTIVITIES);

test('an unedited form gives back the stored entries', () => {
  expect(buildPriorRevenue(VALUES)).toEqual(Object.values(STORED_REVENUE));
});

test('only a month with revenue in another category starts split', () => {
  expect(VALUES.months.map(({ parts }) => parts.length > 0)).toEqual([false, true, false, false]);
});

test('splitting a month keeps its total in its category', () => {
  const months = [splitMonth(VALUES.months[0]!, VALUES.category, ACTIVITIES)];

  expect(buildPriorRevenue({ ...VALUES, months })).toEqual([STORED_REVENUE['2026-01']]);
});

test('an activity removed from the profile stays while a total uses it', () => {
  expect(listFormActivities(['resale'], STORED_REVENUE)).toEqual(['resale', 'service']);
});
