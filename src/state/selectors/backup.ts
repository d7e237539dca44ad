import { isBackupOutdated } from '../../domain/backupStatus';
import type { RootState } from '../rootReducer';
import { selectToday } from './session';

export function selectIsBackupOutdated(state: RootState): boolean {
  return isBackupOutdated(state.backupStatus, selectToday(state));
}
