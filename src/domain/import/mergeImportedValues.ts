import { sumAmounts } from '../money';
import type { ImportedValues, Refund, Sale } from '../records';

const MERGED_FIELDS = [
  'grossValue',
  'feeValue',
  'shipping',
  'quantity',
  'unitCost',
  'date',
  'hasInvoice',
] as const;

export type MergedField = (typeof MERGED_FIELDS)[number];
export type FieldUpdates = Partial<Pick<ImportedValues, MergedField>>;

/** A three-way merge: returns the fields that changed between `sale.imported` and `values`, unless the owner edited them. */
export function findFieldUpdates(
  sale: Sale,
  refunds: readonly Refund[],
  values: ImportedValues,
): FieldUpdates {
  const { imported } = sale;
  const conflictsWithRefunds =
    values.grossValue < sumAmounts(refunds) || refunds.some(refund => refund.date < values.date);
  if (!imported || conflictsWithRefunds) {
    return {};
  }
  const isEdited = (field: MergedField): boolean =>
    sale[field] !== imported[field] || (field === 'feeValue' && sale.feeType !== 'amount');
  const fields = MERGED_FIELDS.filter(
    field => values[field] !== imported[field] && !isEdited(field),
  );
  return Object.fromEntries(fields.map(field => [field, values[field]]));
}
