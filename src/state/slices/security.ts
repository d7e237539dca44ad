import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Security } from '../../domain/records';

export const securitySlice = createSlice({
  name: 'security',
  initialState: null as Security | null,
  reducers: {
    pinCreated: (_, action: PayloadAction<Security>) => action.payload,
    securityUpdated: (security, action: PayloadAction<Partial<Security>>) =>
      security && { ...security, ...action.payload },
  },
});

export const { pinCreated, securityUpdated } = securitySlice.actions;
