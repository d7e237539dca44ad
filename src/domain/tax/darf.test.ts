import { computeDarf } from './darf';

test.each([
  ['2026-10', '2026-11-30', 'a weekday'],
  ['2026-09', '2026-10-30', 'a Saturday'],
  ['2024-02', '2024-03-28', 'the weekend after Good Friday'],
  ['2026-11', '2026-12-30', 'the bank holiday of 31 December'],
  ['2026-12', '2027-01-29', 'a Sunday'],
])('the DARF of %s is due on %s when the next month ends on %s', (month, expected) => {
  expect(computeDarf(month, 100_00, []).dueDate).toBe(expected);
});

test('an amount under 10,00 has no due date', () => {
  expect(computeDarf('2026-10', 9_99, []).dueDate).toBeNull();
});

test('small amounts add up across exempt months until they reach 10,00', () => {
  expect(computeDarf('2026-10', 3_00, [4_00, 0, 3_00])).toEqual({
    carriedAmount: 7_00,
    amount: 10_00,
    dueDate: '2026-11-30',
  });
});

test('an amount that fell due does not carry forward', () => {
  expect(computeDarf('2026-10', 0, [6_00, 6_00]).amount).toBe(0);
});
