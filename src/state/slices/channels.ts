import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_CHANNELS } from '../../domain/channel';
import type { Channel } from '../../domain/records';

export const channelsSlice = createSlice({
  name: 'channels',
  initialState: DEFAULT_CHANNELS,
  reducers: {
    channelSaved(channels, { payload: channel }: PayloadAction<Channel>) {
      const index = channels.findIndex(({ id }) => id === channel.id);
      if (index === -1) {
        channels.push(channel);
      } else {
        channels[index] = channel;
      }
    },
  },
});

export const { channelSaved } = channelsSlice.actions;
