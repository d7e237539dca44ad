import { findChannelByName, type ChannelInput } from '../../domain/channel';
import type { Channel } from '../../domain/records';
import { generateId } from '../../services/ids';
import { channelSaved } from '../slices/channels';
import type { AppThunk } from '../store';
import { commitActions } from './commit';

/** A channel with the name of a deleted one takes its id, so that their sales stay together. */
export function addChannel(input: ChannelInput): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const id = findChannelByName(getState().channels, input.name)?.id ?? generateId();
    return dispatch(commitActions(channelSaved({ ...input, id })));
  };
}

export function editChannel({ id }: Channel, input: ChannelInput): AppThunk<Promise<boolean>> {
  return commitActions(channelSaved({ ...input, id }));
}

export function deleteChannel(channel: Channel): AppThunk<Promise<boolean>> {
  return commitActions(channelSaved({ ...channel, isDeleted: true }));
}
