import { getPeriod, getPreviousPeriod, listChartMonths, listStepDates } from './periods';

const TODAY = '2026-10-14';

test.each([
  ['month', '2026-10', TODAY],
  ['month', '2026-09', '2026-09-30'],
  ['year', '2026-03', TODAY],
  ['year', '2025-03', '2025-12-31'],
])('ends the %s of %s on %s', (unit, month, expectedDate) => {
  expect(getPeriod(unit, month, TODAY).endDate).toBe(expectedDate);
});

test.each([
  ['month', '2026-10-14', '2026-09-14'],
  ['month', '2026-09-30', '2026-08-31'],
  ['month', '2026-03-30', '2026-02-28'],
  ['month', '2027-01-08', '2026-12-08'],
  ['year', '2026-10-14', '2025-10-14'],
  ['year', '2028-02-29', '2027-02-28'],
  ['year', '2025-12-31', '2024-12-31'],
])('compares a %s through %s with the previous one through %s', (unit, endDate, expectedDate) => {
  expect(getPreviousPeriod({ unit, endDate })).toEqual({ unit, endDate: expectedDate });
});

test('steps through every day of an incomplete month', () => {
  const dates = listStepDates({ unit: 'month', endDate: TODAY });

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([31, '2026-10-01', '2026-10-31']);
});

test('ends the current month of an incomplete year today', () => {
  expect(listStepDates({ unit: 'year', endDate: TODAY }).slice(8, 11)).toEqual([
    '2026-09-30',
    TODAY,
    '2026-11-30',
  ]);
});

test.each([
  ['2026-10', '2026-05', '2026-10'],
  ['2026-05', '2026-05', '2026-10'],
  ['2026-04', '2025-11', '2026-04'],
])('charts %s within %s to %s', (month, expectedFirst, expectedLast) => {
  const months = listChartMonths('month', month, '2026-10');

  expect([months[0], months.at(-1)]).toEqual([expectedFirst, expectedLast]);
});
