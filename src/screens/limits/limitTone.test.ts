import { computeIncomeStatus } from '../../domain/tax/incomeStatus';
import { getIncomeTone } from './limitTone';

test.each([
  [1_000_00, 'green'],
  [5_000_00, 'amber'],
  [5_001_00, 'red'],
])('an income of %i cents against the default limit is %s', (total, expected) => {
  const status = computeIncomeStatus({ total, fromCompanies: 0 }, '2026-10', 2_824_00);

  expect(getIncomeTone(status)).toBe(expected);
});
