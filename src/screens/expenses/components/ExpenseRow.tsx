import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../../components/icons';
import { DeletableRow } from '../../../components/lists/DeletableRow';
import { ListRow } from '../../../components/lists/ListRow';
import type { Expense } from '../../../domain/records';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { findRecord } from '../../../state/selectors/records';
import { useStackNavigation } from '../../routes';
import { useDeleteExpense } from '../hooks/useDeleteExpense';

export function ExpenseRow({ expense }: { expense: Expense }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const navigation = useStackNavigation();
  const confirmDeletion = useDeleteExpense();
  const refund = useAppSelector(state => findRecord(state.refunds, expense.refundId));

  const rowProps = {
    icon: CATEGORY_ICONS[expense.category],
    tone: 'red',
    title: expense.note || refund?.reason || t(`expenses.categories.${expense.category}`),
    subtitle: formatDate(expense.date, 'dayMonth'),
    value: formatMoney(expense.amount),
  } as const;

  if (refund) {
    return (
      <ListRow
        {...rowProps}
        onPress={() => navigation.navigate('RecordForm', { kind: 'refunds', recordId: refund.id })}
      />
    );
  }
  return (
    <DeletableRow
      {...rowProps}
      recordId={expense.id}
      onPress={() => navigation.navigate('RecordForm', { kind: 'expenses', recordId: expense.id })}
      onDelete={() => confirmDeletion(expense)}
    />
  );
}
