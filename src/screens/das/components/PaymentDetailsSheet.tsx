import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../components/lists/Divider';
import { FigureRow } from '../../../components/lists/FigureRow';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectDasExpense } from '../../../state/selectors/das';
import { clearDasPayments } from '../../../state/thunks/das';
import { useSheetSave } from '../hooks/useSheetSave';
import { DasMonthSheet, type DasMonthSheetProps } from './DasMonthSheet';

export function PaymentDetailsSheet({ row, onClose }: DasMonthSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const expense = useAppSelector(state => selectDasExpense(state, row.month));
  const [saveAndClose, isSaving] = useSheetSave(t('das.payment.unmarked'), onClose);

  return (
    <DasMonthSheet row={row} onClose={onClose}>
      <Divider />
      <FigureRow
        label={t(row.isEstimate ? 'das.amount.estimatedLabel' : 'das.payment.amount')}
        value={row.amount === null ? t('das.payment.notRecorded') : formatMoney(row.amount)}
      />
      <FigureRow
        label={t('das.payment.date')}
        value={row.paidOn ? formatDate(row.paidOn, 'numeric') : t('das.payment.notRecorded')}
      />
      <FigureRow
        label={t('das.payment.expense')}
        value={expense ? formatMoney(expense.amount) : t('das.payment.notRecorded')}
      />
      <Divider />
      <Button variant="neutral" label={t('common.close')} onPress={onClose} />
      <Button
        variant="dangerText"
        size="small"
        label={t('das.payment.unmark')}
        isLoading={isSaving}
        onPress={() => saveAndClose(clearDasPayments([row.month]))}
      />
      {expense && (
        <Text variant="caption" color="tertiary" align="center">
          {t('das.expenseRemoval', { count: 1, amount: formatMoney(expense.amount) })}
        </Text>
      )}
    </DasMonthSheet>
  );
}
