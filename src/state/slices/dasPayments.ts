import { createSlice } from '@reduxjs/toolkit';
import type { StoredData } from '../../domain/storedData';

const initialState: StoredData['dasPayments'] = {};

export const dasPaymentsSlice = createSlice({ name: 'dasPayments', initialState, reducers: {} });
