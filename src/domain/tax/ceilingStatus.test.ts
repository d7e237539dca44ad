import { computeCeilingStatus } from './ceilingStatus';

function getOutcome(total: number, { year = 2027, beforeOpening = 0, limit = 100_000_00 } = {}) {
  const limits = { limit, statutoryLimit: 100_000_00 };
  return computeCeilingStatus(year, limits, [{ total, beforeOpening }]).excessOutcome;
}

test.each([
  [100_000_00, null],
  [100_000_01, 'exitNextYear'],
  [120_000_00, 'exitNextYear'],
  [120_000_01, 'retroactiveExit'],
])('%i cents against a limit of 100.000,00 has the outcome %s', (total, expected) => {
  expect(getOutcome(total)).toBe(expected);
});

test('an excess of up to 20% in 2026 does not end the MEI', () => {
  expect(getOutcome(120_000_00, { year: 2026 })).toBe('taxOnly');
});

test('an excess of more than 20% in 2026 is retroactive', () => {
  expect(getOutcome(120_000_01, { year: 2026 })).toBe('retroactiveExit');
});

test('an excess caused only by revenue before the opening is uncertain', () => {
  expect(getOutcome(105_000_00, { beforeOpening: 5_000_00 })).toBe('uncertain');
});

test('an excess that revenue before the opening takes past 20% is uncertain', () => {
  expect(getOutcome(121_000_00, { beforeOpening: 5_000_00 })).toBe('uncertain');
});

test('an excess that holds without the revenue before the opening keeps its outcome', () => {
  expect(getOutcome(110_000_00, { beforeOpening: 5_000_00 })).toBe('exitNextYear');
});

test('passing a limit that the owner lowered has no legal consequence', () => {
  expect(getOutcome(90_000_00, { limit: 40_000_00 })).toBe('withinLaw');
});

test('a limit that the owner raised moves the 20% threshold', () => {
  expect(getOutcome(160_000_00, { limit: 150_000_00 })).toBe('exitNextYear');
});
