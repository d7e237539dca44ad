import { buildSale } from '../../../test/builders';
import { createTestStore, openStore } from '../../../test/store';
import { listRecords } from '../../domain/collection';
import { selectActiveChannels, selectChannelNames } from '../selectors/channels';
import { addChannel, deleteChannel, editChannel } from './channels';

const CHANNEL = { id: 'feira', name: 'Feira', feeBasisPoints: 500, fixedFee: 0 };
const INPUT = { name: 'FEIRA', feeBasisPoints: 1200, fixedFee: 2_00 };
const SALE = buildSale({ channelId: CHANNEL.id, feeType: 'percent', feeValue: 500 });

async function dispatchAndRestart(...thunks) {
  const { store, services } = await createTestStore({ channels: [CHANNEL], sales: [SALE] });
  for (const thunk of thunks) {
    await store.dispatch(thunk);
  }
  return (await openStore(services)).store.getState();
}

test('stores a new channel after the existing ones', async () => {
  const state = await dispatchAndRestart(addChannel({ ...INPUT, name: 'Instagram' }));

  expect(state.channels).toMatchObject([CHANNEL, { ...INPUT, name: 'Instagram' }]);
});

test.each([
  ['editing', editChannel(CHANNEL, INPUT)],
  ['deleting', deleteChannel(CHANNEL)],
])('changes no sale when %s its channel', async (_, thunk) => {
  const state = await dispatchAndRestart(thunk);

  expect(listRecords(state.sales)).toEqual([SALE]);
});

test('keeps only the name of a deleted channel in use', async () => {
  const state = await dispatchAndRestart(deleteChannel(CHANNEL));

  expect(selectActiveChannels(state)).toEqual([]);
  expect(selectChannelNames(state).get(CHANNEL.id)).toBe('Feira');
});

test('reuses the id of a deleted channel with the same name', async () => {
  const state = await dispatchAndRestart(deleteChannel(CHANNEL), addChannel(INPUT));

  expect(state.channels).toEqual([{ ...INPUT, id: CHANNEL.id }]);
});
