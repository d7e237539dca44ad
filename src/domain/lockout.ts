import type { Security } from './records';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

const MAX_FAILED_ATTEMPTS = 5;
const FIRST_LOCKOUT_MS = 30_000;
const BACKGROUND_TIMEOUT_MS = 60_000;

export type Lockout = Pick<Security, 'failedAttempts' | 'lockedUntil'>;

/** Returns 30 s at the fifth failure, doubled for each further one, and 0 before it. */
export function getLockoutDurationMs(failedAttempts: number): number {
  return failedAttempts < MAX_FAILED_ATTEMPTS
    ? 0
    : FIRST_LOCKOUT_MS * 2 ** (failedAttempts - MAX_FAILED_ATTEMPTS);
}

/** Returns the lockout state for `failedAttempts`, with any blocked period starting at `now`. */
export function createLockout(failedAttempts: number, now: Date): Lockout {
  const durationMs = getLockoutDurationMs(failedAttempts);
  return {
    failedAttempts,
    lockedUntil: durationMs > 0 ? new Date(now.getTime() + durationMs).toISOString() : undefined,
  };
}

export function getRemainingLockoutMs({ lockedUntil }: Lockout, now: Date): number {
  return lockedUntil ? Math.max(Date.parse(lockedUntil) - now.getTime(), 0) : 0;
}

export function countRemainingAttempts({ failedAttempts }: Lockout): number {
  return Math.max(MAX_FAILED_ATTEMPTS - failedAttempts, 0);
}

/** A `now` earlier than `backgroundedAt` means that the clock was set back, and counts as expired. */
export function hasBackgroundTimeoutExpired(backgroundedAt: Date, now: Date): boolean {
  const elapsedMs = now.getTime() - backgroundedAt.getTime();
  return elapsedMs < 0 || elapsedMs >= BACKGROUND_TIMEOUT_MS;
}
