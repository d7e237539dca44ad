import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_CHANNELS } from '../../domain/channel';

export const channelsSlice = createSlice({
  name: 'channels',
  initialState: DEFAULT_CHANNELS,
  reducers: {},
});
