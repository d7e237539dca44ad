import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LastImport } from '../../domain/records';

export const lastImportSlice = createSlice({
  name: 'lastImport',
  initialState: null as LastImport | null,
  reducers: {
    importCommitted: (_lastImport, action: PayloadAction<LastImport>) => action.payload,
    importUndone: () => null,
  },
});

export const { importCommitted, importUndone } = lastImportSlice.actions;
