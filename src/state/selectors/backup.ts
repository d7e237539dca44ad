import { isBackupDue } from '../../domain/backupStatus';
import type { RootState } from '../rootReducer';
import { selectToday } from './session';

export function selectIsBackupDue(state: RootState): boolean {
  return isBackupDue(state.backupStatus, selectToday(state));
}
