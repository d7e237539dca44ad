import { createSelector } from '@reduxjs/toolkit';
import type { Channel } from '../../domain/records';
import type { Fee } from '../../domain/sale';
import type { RootState } from '../rootReducer';
import { listNewestRecords } from './records';
import { selectSales } from './sales';

/** The number of newest sales in which a channel's last fee is looked up. */
const FEE_HISTORY_COUNT = 1_000;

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

export function selectChannelName(
  state: RootState,
  channelId: string | undefined,
): string | undefined {
  return channelId && selectChannelNames(state).get(channelId);
}

/** Maps each recently used channel's id to the fee of its newest sale. */
export const selectLastFees = createSelector([selectSales], sales => {
  const fees = new Map<string, Fee>();
  for (const { channelId, feeType, feeValue } of listNewestRecords(sales, FEE_HISTORY_COUNT)) {
    if (channelId && !fees.has(channelId)) {
      fees.set(channelId, { feeType, feeValue });
    }
  }
  return fees;
});
