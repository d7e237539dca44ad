import { createSlice } from '@reduxjs/toolkit';
import type { BackupStatus } from '../../domain/records';

const initialState: BackupStatus = {};

export const backupStatusSlice = createSlice({ name: 'backupStatus', initialState, reducers: {} });
