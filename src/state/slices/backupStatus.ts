import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { IsoDate } from '../../domain/dates';
import type { BackupStatus } from '../../domain/records';

const initialState: BackupStatus = {};

export const backupStatusSlice = createSlice({
  name: 'backupStatus',
  initialState,
  reducers: {
    backupSaved: (_, action: PayloadAction<IsoDate>) => ({ lastBackupDate: action.payload }),
    firstChangeDetected: (status, action: PayloadAction<IsoDate>) => ({
      ...status,
      firstChangeDate: action.payload,
    }),
  },
});

export const { backupSaved, firstChangeDetected } = backupStatusSlice.actions;
