import { combineReducers, type ReducersMapObject } from '@reduxjs/toolkit';
import type { StoredData } from '../domain/storedData';
import { alertLogSlice } from './slices/alertLog';
import { backupStatusSlice } from './slices/backupStatus';
import { channelsSlice } from './slices/channels';
import { dasPaymentsSlice } from './slices/dasPayments';
import { lastImportSlice } from './slices/lastImport';
import { createCollectionReducer } from './slices/ledger';
import { preferencesSlice } from './slices/preferences';
import { priorRevenueSlice } from './slices/priorRevenue';
import { profileSlice } from './slices/profile';
import { securitySlice } from './slices/security';
import { sessionSlice } from './slices/session';

const storedReducers: ReducersMapObject<StoredData> = {
  profile: profileSlice.reducer,
  security: securitySlice.reducer,
  preferences: preferencesSlice.reducer,
  sales: createCollectionReducer('sales'),
  expenses: createCollectionReducer('expenses'),
  refunds: createCollectionReducer('refunds'),
  withdrawals: createCollectionReducer('withdrawals'),
  dasPayments: dasPaymentsSlice.reducer,
  priorRevenue: priorRevenueSlice.reducer,
  alertLog: alertLogSlice.reducer,
  channels: channelsSlice.reducer,
  backupStatus: backupStatusSlice.reducer,
  lastImport: lastImportSlice.reducer,
};

export const STORED_FIELDS = Object.keys(storedReducers) as (keyof StoredData)[];

export const rootReducer = combineReducers({ ...storedReducers, session: sessionSlice.reducer });

export type RootState = ReturnType<typeof rootReducer>;

/** Returns the data of an app that has not been set up. */
export function createInitialData(): StoredData {
  return combineReducers(storedReducers)(undefined, { type: 'initialize' });
}
