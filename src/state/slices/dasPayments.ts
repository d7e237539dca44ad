import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Month } from '../../domain/dates';
import type { DasPayment } from '../../domain/records';
import type { StoredData } from '../../domain/storedData';

const initialState: StoredData['dasPayments'] = {};

export const dasPaymentsSlice = createSlice({
  name: 'dasPayments',
  initialState,
  reducers: {
    /** A month that is already paid keeps its payment. */
    dasPaymentsAdded(payments, action: PayloadAction<DasPayment[]>) {
      for (const payment of action.payload) {
        payments[payment.id] ??= payment;
      }
    },
    dasPaymentsRemoved(payments, action: PayloadAction<readonly Month[]>) {
      for (const month of action.payload) {
        delete payments[month];
      }
    },
  },
});

export const { dasPaymentsAdded, dasPaymentsRemoved } = dasPaymentsSlice.actions;
