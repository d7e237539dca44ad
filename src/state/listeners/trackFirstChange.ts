import type { Store } from '@reduxjs/toolkit';
import { RECORD_KINDS } from '../../domain/storedData';
import type { RootState } from '../rootReducer';
import { firstChangeDetected } from '../slices/backupStatus';

const TRACKED_FIELDS = [...RECORD_KINDS, 'dasPayments', 'priorRevenue'] as const;

/** Sets `backupStatus.firstChangeDate` on the first record change after a backup, in time for that change's commit. */
export function trackFirstChange(
  store: Pick<Store<RootState>, 'getState' | 'subscribe' | 'dispatch'>,
): void {
  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const hasChanged = TRACKED_FIELDS.some(field => state[field] !== previousState[field]);
    previousState = state;
    if (hasChanged && state.backupStatus.firstChangeDate === undefined) {
      store.dispatch(firstChangeDetected(state.session.today));
    }
  });
}
