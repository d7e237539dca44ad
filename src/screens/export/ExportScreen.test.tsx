import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../../test/actions';
import { buildSale } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { decodeUtf8 } from '../../services/utf8';

async function openSeptemberExport() {
  const services = await renderApp({ sales: [buildSale({ date: '2026-09-10' }), buildSale()] });
  await pressControl(/^September 2026:/);
  await pressControl('Export a spreadsheet');
  return services;
}

test('shares the sales of the period chosen in Insights', async () => {
  const { documents } = await openSeptemberExport();

  await pressControl('Share CSV');

  await waitFor(() => expect(documents.sharedFiles).toHaveLength(1));
  expect(decodeUtf8(documents.sharedFiles[0].bytes).match(/^[\d/]+/gm)).toEqual(['10/09/2026']);
});

test('offers no file for a kind without records', async () => {
  await openSeptemberExport();

  await pressControl('Withdrawals', 'radio');

  expect(screen.getByRole('button', { name: 'Share CSV' })).toBeDisabled();
});

test('reports a failed write and saves on the next attempt', async () => {
  const { documents, fileSystem } = await openSeptemberExport();
  jest.spyOn(fileSystem, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressControl('Save');
  await screen.findByText('Could not export');
  await pressControl('Save');
  await screen.findByText('Spreadsheet saved');

  expect(documents.savedFiles).toHaveLength(1);
});
