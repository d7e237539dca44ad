import { countDays, type IsoDate } from './dates';
import type { BackupStatus } from './records';

const REMINDER_DAY_COUNT = 30;

/** Returns whether a change that no backup holds is at least `REMINDER_DAY_COUNT` days old. */
export function isBackupOutdated({ firstChangeDate }: BackupStatus, today: IsoDate): boolean {
  return firstChangeDate !== undefined && countDays(firstChangeDate, today) >= REMINDER_DAY_COUNT;
}
