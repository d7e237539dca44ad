import { createSlice } from '@reduxjs/toolkit';
import type { AlertLogEntry } from '../../domain/records';

const initialState: AlertLogEntry[] = [];

export const alertLogSlice = createSlice({ name: 'alertLog', initialState, reducers: {} });
