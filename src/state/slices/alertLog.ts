import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlertLogEntry } from '../../domain/records';
import { hasAlert } from '../../domain/tax/alerts';

const initialState: AlertLogEntry[] = [];

export const alertLogSlice = createSlice({
  name: 'alertLog',
  initialState,
  reducers: {
    alertsLogged(log, action: PayloadAction<AlertLogEntry[]>) {
      log.push(...action.payload.filter(entry => !hasAlert(log, entry)));
    },
  },
});

export const { alertsLogged } = alertLogSlice.actions;
