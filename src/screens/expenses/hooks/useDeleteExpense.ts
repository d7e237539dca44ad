import { useTranslation } from 'react-i18next';
import type { Expense } from '../../../domain/records';
import { formatMoney } from '../../../i18n/formatters';
import { deleteExpense } from '../../../state/thunks/expenses';
import { useConfirmedDeletion } from '../../records/hooks/useConfirmedDeletion';

export function useDeleteExpense(): (expense: Expense) => Promise<boolean> {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion('expenses');
  return expense => {
    const description = expense.note ?? t(`expenses.categories.${expense.category}`);
    return confirmDeletion(
      t('expenses.deleteMessage', { description, amount: formatMoney(expense.amount) }),
      () => deleteExpense(expense),
    );
  };
}
