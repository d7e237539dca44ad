import { createSelector } from '@reduxjs/toolkit';
import type { Channel } from '../../domain/records';
import type { RootState } from '../rootReducer';

function selectChannels(state: RootState): Channel[] {
  return state.channels;
}

/** Returns the channels that a new sale can use. */
export const selectActiveChannels = createSelector([selectChannels], channels =>
  channels.filter(channel => !channel.isDeleted),
);

/** Maps ids to names, deleted channels included, for past sales. */
export const selectChannelNames = createSelector(
  [selectChannels],
  channels => new Map(channels.map(({ id, name }) => [id, name])),
);
