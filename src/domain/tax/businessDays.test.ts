import { isBankingDay } from './businessDays';

test.each([
  ['a Saturday', '2026-06-20'],
  ['a Sunday', '2026-09-20'],
  ['Carnival Monday', '2023-02-20'],
  ['Carnival Tuesday', '2023-02-21'],
  ['Good Friday', '2024-03-29'],
  ['Good Friday of the latest Easter', '2038-04-23'],
  ['Good Friday of a year with a corrected full moon', '2049-04-16'],
  ['21 April', '2025-04-21'],
  ['Corpus Christi', '2019-06-20'],
  ['20 November from 2024', '2024-11-20'],
  ['31 December', '2026-12-31'],
  ['the last weekday of a year that ends on a Sunday', '2023-12-29'],
])('%s is not a banking day', (_name, date) => {
  expect(isBankingDay(date)).toBe(false);
});

test.each([
  ['an ordinary weekday', '2026-10-20'],
  ['Ash Wednesday', '2023-02-22'],
  ['20 November before 2024', '2023-11-20'],
])('%s is a banking day', (_name, date) => {
  expect(isBankingDay(date)).toBe(true);
});
