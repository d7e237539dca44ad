import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../actions';
import { buildSale } from '../builders';
import { renderApp } from '../renderApp';
import { extractReportText } from '../reports';

test('check 12: the annual report previews gross revenue by activity and invoice, ready to share', async () => {
  const { documents, pdfRenderer } = await renderApp({
    sales: [
      buildSale({ date: '2026-01-15', grossValue: 4_000_00, hasInvoice: true }),
      buildSale({ date: '2026-04-02', grossValue: 1_500_00, activity: 'manufacturing' }),
      buildSale({ date: '2026-07-20', grossValue: 800_00, activity: 'service', hasInvoice: true }),
      buildSale({ date: '2026-10-01', grossValue: 250_00, activity: 'service' }),
    ],
  });

  await pressControl('Reports');
  await pressControl('Annual', 'radio');
  const previewHtml = screen.getByLabelText('Report preview').props.children;
  await pressControl('Share PDF');

  expect(extractReportText(previewHtml)).toContain(
    [
      'Receita de comércio e indústria R$ 5.500,00',
      'Com nota fiscal R$ 4.000,00',
      'Sem nota fiscal R$ 1.500,00',
      'Receita de prestação de serviços R$ 1.050,00',
      'Com nota fiscal R$ 800,00',
      'Sem nota fiscal R$ 250,00',
      'Receita bruta total R$ 6.550,00',
    ].join(' '),
  );
  await waitFor(() =>
    expect(documents.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
  );
  expect(pdfRenderer.renderedHtml).toEqual([previewHtml]);
});
