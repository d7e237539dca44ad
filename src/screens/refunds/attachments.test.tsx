import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl, pressInSheet, submitForm } from '../../../test/actions';
import { addRefundWithPdf, attachPdf } from '../../../test/refundActions';
import { listFilePaths } from '../../../test/refundFixtures';
import { renderApp } from '../../../test/renderApp';
import { encodeUtf8 } from '../../services/utf8';

async function renderFormWithPdf() {
  const services = await renderApp();
  await pressControl('Add');
  await pressControl('Refund', 'radio');
  await attachPdf(services, 'receipt.pdf');
  return services;
}

function expectFormUnchanged() {
  expect(screen.getByLabelText('Refund amount')).toHaveDisplayValue('R$ 50,00');
  expect(screen.getByRole('button', { name: /^Open receipt\.pdf/ })).toBeOnTheScreen();
}

test('explains a refused file and keeps the form', async () => {
  const services = await renderFormWithPdf();
  await fillField('Refund amount', '50,00');

  services.documents.enqueuePick('photo.jpg', encodeUtf8('\x00\x00\x00\x18ftypheic'));
  await pressControl('Replace the file');

  expect(await screen.findByRole('alert')).toHaveTextContent(/HEIC.*save it as JPEG/);
  expectFormUnchanged();
});

test('keeps the form without a message after a cancelled pick', async () => {
  await renderFormWithPdf();
  await fillField('Refund amount', '50,00');

  await pressControl('Replace the file');
  await screen.findByRole('button', { name: 'Replace the file', busy: false });

  expect(screen.queryByRole('alert')).toBeNull();
  expectFormUnchanged();
});

test('keeps the form when the file cannot be stored', async () => {
  const services = await renderFormWithPdf();
  await fillField('Refund amount', '50,00');
  jest.spyOn(services.fileSystem, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Save refund');

  expect(await screen.findByText('The receipt could not be stored')).toBeOnTheScreen();
  expectFormUnchanged();
});

test('disables saving while a file is being picked', async () => {
  const services = await renderFormWithPdf();
  jest.spyOn(services.documents, 'pickFile').mockReturnValue(new Promise(() => {}));

  await pressControl('Replace the file');

  expect(screen.getByRole('button', { name: 'Save refund' })).toBeDisabled();
});

test('leaves no file when a form with a viewed attachment is discarded', async () => {
  const services = await renderFormWithPdf();
  await pressControl(/^Open receipt\.pdf/);
  await waitFor(() => expect(services.documents.viewedFiles).toHaveLength(1));

  await pressControl('Back');
  await pressInSheet('Discard your changes?', 'Discard');

  await waitFor(() => expect(listFilePaths(services)).toEqual([]));
});

test('offers sharing when no app can view the file', async () => {
  const services = await renderFormWithPdf();
  services.documents.hasViewer = false;

  await pressControl(/^Open receipt\.pdf/);
  await pressInSheet('No app opens this file', 'Share the file');

  expect(services.documents.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
});

test('reports a stored file that is missing', async () => {
  const services = await renderApp();
  await addRefundWithPdf(services);
  services.fileSystem.files.clear();

  await pressControl(/^Open receipt\.pdf/);

  expect(await screen.findByText('The file is missing')).toBeOnTheScreen();
});

test('reports a stored file that is damaged', async () => {
  const services = await renderApp();
  await addRefundWithPdf(services);
  services.fileSystem.files.forEach(content => content.fill(0));

  await pressControl(/^Open receipt\.pdf/);

  expect(await screen.findByText('The file could not be opened')).toBeOnTheScreen();
});

test('deletes the file of a receipt removed in the edit form', async () => {
  const services = await renderApp();
  await addRefundWithPdf(services);

  await pressControl(/^Return,/);
  await pressControl('Remove the file');
  await submitForm('Save refund');

  expect(listFilePaths(services)).toEqual([]);
});
