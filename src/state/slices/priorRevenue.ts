import { createSlice } from '@reduxjs/toolkit';
import type { StoredData } from '../../domain/storedData';

const initialState: StoredData['priorRevenue'] = {};

export const priorRevenueSlice = createSlice({ name: 'priorRevenue', initialState, reducers: {} });
