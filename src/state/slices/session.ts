import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { IsoDate } from '../../domain/dates';

/** State that lasts for one run of the app and is never stored. */
interface SessionState {
  today: IsoDate;
  isLocked: boolean;
  /** True from a failed write until a retry succeeds. */
  hasWriteError: boolean;
}

/** `createAppStore` sets `today` from the clock before it returns the store. */
const initialState: SessionState = { today: '', isLocked: true, hasWriteError: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    todayChanged(session, action: PayloadAction<IsoDate>) {
      session.today = action.payload;
    },
    appLocked(session) {
      session.isLocked = true;
    },
    appUnlocked(session) {
      session.isLocked = false;
    },
    writeSettled(session, action: PayloadAction<{ isStored: boolean }>) {
      session.hasWriteError = !action.payload.isStored;
    },
  },
});

export const { todayChanged, appLocked, appUnlocked, writeSettled } = sessionSlice.actions;
