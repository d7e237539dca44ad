import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressControl, submitForm } from './actions';
import type { FakeServices } from './fakes/services';
import { PDF_CONTENT } from './refundFixtures';

export async function openRefunds() {
  await openTab('Sales');
  await pressControl('Refunds');
}

export async function openNewRefund() {
  await openRefunds();
  await pressControl('Add');
}

export async function attachPdf(services: FakeServices, name: string) {
  services.documents.enqueuePick(name, PDF_CONTENT);
  await pressControl(/^(Attach a|Replace the) file$/);
  await screen.findByRole('button', { name: new RegExp(`^Open ${name}`) });
}

/** Saves a return of 50,00 with `receipt.pdf`, and ends on the list of refunds. */
export async function addRefundWithPdf(services: FakeServices) {
  await openNewRefund();
  await fillField('Refund amount', '50,00');
  await attachPdf(services, 'receipt.pdf');
  await submitForm('Save refund');
}
