import { screen } from '@testing-library/react-native';
import {
  fillField,
  findSheet,
  pressControl,
  pressInSheet,
  requestRowDeletion,
  submitForm,
} from '../../../test/actions';
import { buildSale } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

async function openChannels() {
  await renderApp();
  await pressControl('Settings');
  await pressControl(/^Channels and fees/);
}

test('lists a new channel with its fee', async () => {
  await openChannels();

  await pressControl('Add a channel');
  await fillField('Channel name', 'Instagram');
  await fillField('Percentage (%)', '4,99');
  await fillField('Fixed amount', '0,40');
  await submitForm('Save channel');

  expect(
    screen.getByRole('button', { name: 'Instagram, Fee of 4,99% + R$ 0,40' }),
  ).toBeOnTheScreen();
});

test('explains a duplicate name and a fee above 100%', async () => {
  await openChannels();

  await pressControl('Add a channel');
  await fillField('Channel name', ' shopee ');
  await fillField('Percentage (%)', '101');
  await pressControl('Save channel');

  expect(await screen.findByText('You already have a channel with this name.')).toBeOnTheScreen();
  expect(screen.getByText(/between 0 and 100/)).toBeOnTheScreen();
});

test('clears a typed fee when the channel is marked as charging none', async () => {
  await openChannels();

  await pressControl('Maquininha, Fee not entered');
  await fillField('Percentage (%)', '3');
  await pressControl('Charges no fee', 'checkbox');
  await submitForm('Save channel');

  expect(screen.getByRole('button', { name: 'Maquininha, No fee' })).toBeOnTheScreen();
});

test('asks before discarding an edit', async () => {
  await openChannels();

  await pressControl(/^Shopee/);
  await fillField('Percentage (%)', '20');
  await pressControl('Back');

  expect((await findSheet(/^Discard/)).getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('deletes a channel after confirmation', async () => {
  await openChannels();

  await requestRowDeletion(/^Shopee/);
  await pressInSheet('Delete this channel?', 'Delete channel');
  await screen.findByText('Channel deleted');

  expect(screen.queryByRole('button', { name: /^Shopee/ })).toBeNull();
});

test('neither offers a deleted channel nor applies its fee on a new sale', async () => {
  await renderApp({
    channels: [{ id: 'feira', name: 'Feira', feeBasisPoints: 500, fixedFee: 0, isDeleted: true }],
    sales: [buildSale({ channelId: 'feira' })],
  });

  await pressControl('Add');

  expect(await screen.findByLabelText('Platform or card terminal fee')).toHaveDisplayValue('');
  expect(screen.queryByText('Feira')).toBeNull();
});
