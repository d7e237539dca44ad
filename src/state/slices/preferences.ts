import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences } from '../../domain/records';

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  language: 'system',
  amountsHidden: false,
  notificationsEnabled: true,
  notificationPermissionAsked: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesUpdated: (preferences, action: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...action.payload,
    }),
  },
});

export const { preferencesUpdated } = preferencesSlice.actions;
