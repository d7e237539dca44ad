import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressControl, pressInSheet, requestRowDeletion } from '../actions';
import { addRefundWithPdf, openRefunds } from '../refundActions';
import { listFilePaths, PDF_CONTENT } from '../refundFixtures';
import { renderApp } from '../renderApp';

async function expectRefundsExpense(amount: string) {
  await pressControl('Back');
  await openTab('Expenses');
  expect(
    await screen.findByRole('button', {
      name: new RegExp(`Refunds Day R\\$ ${amount} Month R\\$ ${amount} Year R\\$ ${amount}`),
    }),
  ).toBeOnTheScreen();
}

test('check 7: the paperclip opens the PDF, and deleting the refund removes its file and expense', async () => {
  const services = await renderApp();

  await addRefundWithPdf(services);
  await expectRefundsExpense('50,00');

  await openRefunds();
  await pressControl('Open receipt.pdf');
  await waitFor(() =>
    expect(services.documents.viewedFiles).toMatchObject([
      { mimeType: 'application/pdf', bytes: new Uint8Array(PDF_CONTENT) },
    ]),
  );

  await requestRowDeletion(/^Return,/);
  await pressInSheet('Delete this refund?', 'Delete refund');
  await screen.findByText('Refund deleted');
  expect(listFilePaths(services)).toEqual([]);
  await expectRefundsExpense('0,00');
});
