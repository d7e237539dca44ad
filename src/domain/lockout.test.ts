import { getLockoutDurationMs, hasBackgroundTimeoutExpired } from './lockout';

test.each([
  [4, 0],
  [5, 30_000],
  [6, 60_000],
  [8, 240_000],
])('after %i failures blocks entry for %i ms', (failedAttempts, expected) => {
  expect(getLockoutDurationMs(failedAttempts)).toBe(expected);
});

test.each([
  [59_999, false],
  [60_000, true],
  [-1, true],
])('after %i ms in the background, the timeout has expired: %s', (elapsedMs, expected) => {
  expect(hasBackgroundTimeoutExpired(new Date(1_000_000), new Date(1_000_000 + elapsedMs))).toBe(
    expected,
  );
});
