import type { Sale } from '../src/domain/records';
import { encodeUtf8 } from '../src/services/utf8';
import { buildSale } from './builders';
import type { FakeServices } from './fakes/services';

export const PDF_CONTENT = encodeUtf8('%PDF-1.7\nComprovante de devolução\n%%EOF');

/** A sale of 200,00 with a cost of 100,00, selling expenses of 40,00 and a profit of 60,00. */
export function buildSaleWithCosts(overrides: Partial<Sale> = {}) {
  return buildSale({
    date: '2026-09-28',
    grossValue: 200_00,
    quantity: 2,
    unitCost: 50_00,
    feeType: 'percent',
    feeValue: 10_00,
    shipping: 15_00,
    packaging: 5_00,
    ...overrides,
  });
}

/** Lists every file, stored or cached. */
export function listFilePaths({ fileSystem }: FakeServices) {
  return [...fileSystem.files.keys()];
}
