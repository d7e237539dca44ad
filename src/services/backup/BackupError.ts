type BackupErrorReason = 'damaged' | 'newerVersion' | 'wrongPassphrase' | 'tooLarge';

/** A problem with a backup's content. Any other rejection from this directory is a device failure. */
export class BackupError extends Error {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, message: string) {
    super(message);
    this.name = 'BackupError';
    this.reason = reason;
  }
}

export function isBackupError(error: unknown, reason: BackupErrorReason): boolean {
  return error instanceof BackupError && error.reason === reason;
}

/** Throws a `damaged` error with `message` unless `condition` holds. */
export function assertIntact(condition: unknown, message: string): asserts condition {
  if (!condition) {
    throw new BackupError('damaged', message);
  }
}
