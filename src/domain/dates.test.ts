import { countDays, getLastDate, listMonths, shiftDate, shiftMonth, toIsoDate } from './dates';

test('keeps 22:30 on 31 December in São Paulo in that year', () => {
  expect(toIsoDate(new Date('2027-01-01T01:30:00Z'))).toBe('2026-12-31');
});

test('shifts a date across a day on which daylight saving skipped midnight', () => {
  expect(shiftDate('2018-11-03', 1)).toBe('2018-11-04');
});

test.each([
  ['2026-12', 1, '2027-01'],
  ['2026-01', -1, '2025-12'],
  ['2026-10', -24, '2024-10'],
])('shifts %s by %i months to %s', (month, monthCount, expected) => {
  expect(shiftMonth(month, monthCount)).toBe(expected);
});

test('ends February on the 29th in a leap year', () => {
  expect(getLastDate('2028-02')).toBe('2028-02-29');
});

test('counts days to an earlier date as negative', () => {
  expect(countDays('2026-10-14', '2026-09-21')).toBe(-23);
});

test('lists months inclusively across a year boundary', () => {
  expect(listMonths('2026-11', '2027-01')).toEqual(['2026-11', '2026-12', '2027-01']);
});
