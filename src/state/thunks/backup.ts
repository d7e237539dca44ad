import {
  writeBackup,
  type BackupOptions,
  type CreatedBackup,
} from '../../services/backup/writeBackup';
import { selectProfile } from '../selectors/profile';
import { selectToday } from '../selectors/session';
import type { AppThunk } from '../store';

/** Writes a backup of the state in memory, which includes any change that failed to be stored. */
export function exportBackup(options: BackupOptions): AppThunk<Promise<CreatedBackup>> {
  return (_dispatch, getState, { services, database }) => {
    const state = getState();
    const data = { ...state, profile: selectProfile(state) };
    return writeBackup(
      services,
      { data, cipher: database.cipher, today: selectToday(state) },
      options,
    );
  };
}
