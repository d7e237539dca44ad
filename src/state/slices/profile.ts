import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '../../domain/records';

export const profileSlice = createSlice({
  name: 'profile',
  initialState: null as Profile | null,
  reducers: {
    profileCreated: (_, action: PayloadAction<Profile>) => action.payload,
    profileUpdated: (profile, action: PayloadAction<Partial<Profile>>) =>
      profile && { ...profile, ...action.payload },
  },
});

export const { profileCreated, profileUpdated } = profileSlice.actions;
