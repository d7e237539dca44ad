import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Month } from '../../domain/dates';
import type { PriorRevenue } from '../../domain/records';
import type { StoredData } from '../../domain/storedData';

const initialState: StoredData['priorRevenue'] = {};

export const priorRevenueSlice = createSlice({
  name: 'priorRevenue',
  initialState,
  reducers: {
    priorRevenueSaved: (state, action: PayloadAction<readonly PriorRevenue[]>) => {
      for (const entry of action.payload) {
        state[entry.id] = entry;
      }
    },
    priorRevenueRemoved: (state, action: PayloadAction<readonly Month[]>) => {
      for (const month of action.payload) {
        delete state[month];
      }
    },
  },
});

export const { priorRevenueSaved, priorRevenueRemoved } = priorRevenueSlice.actions;
