import type { TFunction } from 'i18next';
import type { MergedField } from '../../domain/import/mergeImportedValues';
import type { RowProblem } from '../../domain/import/order';
import type { PlannedOrder } from '../../domain/import/planImport';
import { formatMoney } from '../../i18n/formatters';

export function describeProblem({ cause, cellText }: RowProblem, t: TFunction): string {
  return t(`salesImport.problems.${cause}`, { cellText });
}

function describeChanges({ order, changes, addedLines }: PlannedOrder, t: TFunction): string {
  if (addedLines.length > 0) {
    return t('salesImport.notes.addsItems');
  }
  if (changes.some(change => change.addsRefund)) {
    return t(
      order.outcome === 'cancelled'
        ? 'salesImport.notes.addsCancellation'
        : 'salesImport.notes.addsReturn',
    );
  }
  const fields = new Set(changes.flatMap(change => Object.keys(change.updates) as MergedField[]));
  return t('salesImport.notes.updates', {
    fields: [...fields].map(field => t(`salesImport.updatedFields.${field}`)).join(', '),
  });
}

/** Says why an order is in its category. Undefined for a plain sale. */
export function describeOrder(plannedOrder: PlannedOrder, t: TFunction): string | undefined {
  const { outcome, reason, status, payoutCents } = plannedOrder.order;
  if (plannedOrder.category === 'changed') {
    return describeChanges(plannedOrder, t);
  }
  if (outcome === 'cancelled' || outcome === 'returned') {
    const label = t(`salesImport.notes.${outcome}`);
    const key = payoutCents < 0 ? 'salesImport.notes.withLoss' : 'salesImport.notes.withPayout';
    const amount = formatMoney(Math.abs(payoutCents));
    return payoutCents === 0 ? label : t(key, { label, amount });
  }
  return reason && plannedOrder.category !== 'present'
    ? t(`salesImport.reasons.${reason}`, { status })
    : undefined;
}
