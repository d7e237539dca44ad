import { formatInteger } from '../../domain/money';
import type { ExpenseCategory } from '../../domain/records';
import type { EntrySource } from '../../domain/reports/cashBook';

const EXPENSE_LABELS: Record<ExpenseCategory, string> = {
  shipping: 'Frete',
  packaging: 'Embalagem',
  fees: 'Taxas',
  refunds: 'Devolução',
  logistics: 'Logística',
  other: 'Despesa',
};

function appendDetail(label: string, detail = ''): string {
  const text = detail.replace(/\s+/g, ' ').trim();
  return text ? `${label}: ${text}` : label;
}

/** Returns the kind of a cash book entry, followed by the owner's own text. */
export function describeEntry(source: EntrySource): string {
  switch (source.kind) {
    case 'sale': {
      const { activity, quantity, description } = source.sale;
      const text = appendDetail(activity === 'service' ? 'Serviço' : 'Venda', description);
      return quantity > 1 ? `${text} (${formatInteger(quantity)} un.)` : text;
    }
    case 'refund': {
      const { type, reason } = source.refund;
      return appendDetail(type === 'return' ? 'Devolução' : 'Cancelamento', reason);
    }
    case 'expense':
      return appendDetail(EXPENSE_LABELS[source.expense.category], source.expense.note);
  }
}
