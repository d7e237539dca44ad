import { act, screen, waitFor } from '@testing-library/react-native';
import { changeAppState, findSheet, pressControl, pressInSheet } from '../../../test/actions';
import { buildSale, type DataOverrides } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { extractReportText } from '../../../test/reports';

async function openReports(data: DataOverrides = {}) {
  const services = await renderApp(data);
  await pressControl('Reports');
  return services;
}

test('previews the cash book of the chosen month in CPF mode', async () => {
  await openReports({ profile: { mode: 'CPF' }, sales: [buildSale({ date: '2026-09-30' })] });

  await pressControl('Previous month');

  expect(extractReportText(screen.getByLabelText('Report preview').props.children)).toMatch(
    /Livro-Caixa .* Setembro de 2026 .* Saldo final R\$ 100,00/,
  );
});

test('saves the PDF and says so', async () => {
  const { documents } = await openReports();

  await pressControl('Save');

  expect(await screen.findByText('PDF saved')).toBeOnTheScreen();
  expect(documents.savedFiles[0].path).toMatch(/\/Receitas-brutas-2026-10-Loja-Exemplo\.pdf$/);
});

test('opens the PDF in the system viewer to print it', async () => {
  const { documents } = await openReports();

  await pressControl('Open PDF to print');

  await waitFor(() => expect(documents.viewedFiles).toHaveLength(1));
});

test('says how to print when no app opens PDFs', async () => {
  const { documents } = await openReports();
  documents.hasViewer = false;

  await pressControl('Open PDF to print');

  expect(await screen.findByText('No app on this phone opens PDFs')).toBeOnTheScreen();
});

test('shares the PDF on a retry after a failure to generate it', async () => {
  const { documents, pdfRenderer } = await openReports();
  jest.spyOn(pdfRenderer, 'renderPdf').mockRejectedValueOnce(new Error('timeout'));

  await pressControl('Share PDF');
  await pressInSheet('Could not create the PDF', 'Try again');

  await waitFor(() => expect(documents.sharedFiles).toHaveLength(1));
});

test('names a failure to save', async () => {
  const { documents } = await openReports();
  jest.spyOn(documents, 'saveFile').mockRejectedValueOnce(new Error('disk full'));

  await pressControl('Save');

  const sheet = await findSheet('Could not save the PDF');
  expect(sheet.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('opens no share sheet when the app locks before the PDF is ready', async () => {
  const { clock, documents, pdfRenderer } = await openReports();
  const shareFile = jest.spyOn(documents, 'shareFile');
  let finishRendering;
  pdfRenderer.renderPdf = () => new Promise(resolve => (finishRendering = resolve));
  await pressControl('Share PDF');
  await screen.findByText('Creating the PDF…');

  await changeAppState('background');
  clock.advanceTime(60_000);
  await changeAppState('active');
  await act(async () => finishRendering());

  expect(shareFile).not.toHaveBeenCalled();
});

test('asks for a missing taxpayer number', async () => {
  await openReports({ profile: { mode: 'CPF', cpf: undefined } });

  expect(screen.getByRole('button', { name: /Add your CPF/ })).toBeOnTheScreen();
});

test('leads from an annual summary with blank months to their totals', async () => {
  await openReports({ profile: { openingDate: '2026-08-03' } });

  await pressControl('Annual', 'radio');
  await pressControl(/Fill in 2 blank months/);

  expect(await screen.findByLabelText('September')).toBeOnTheScreen();
});
