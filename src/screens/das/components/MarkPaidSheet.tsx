import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { CheckboxField } from '../../../components/forms/CheckboxField';
import { DateField } from '../../../components/forms/DateField';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { positiveMoneySchema } from '../../../components/forms/fieldSchemas';
import { MoneyField } from '../../../components/forms/MoneyField';
import { Button } from '../../../components/ui/Button';
import { shiftDate } from '../../../domain/dates';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/session';
import { markDasPaid } from '../../../state/thunks/das';
import { useSheetSave } from '../hooks/useSheetSave';
import { DasMonthSheet, type DasMonthSheetProps } from './DasMonthSheet';

/** A payment scheduled at the bank has a future date. */
const MAX_SCHEDULED_DAYS = 366;

const paymentSchema = z.object({
  amount: positiveMoneySchema,
  paidOn: z.string(),
  hasExpense: z.boolean(),
});

export function MarkPaidSheet({ row, onClose }: DasMonthSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useAppSelector(selectToday);
  const [saveAndClose, isSaving] = useSheetSave(t('das.payment.saved'), onClose);
  const form = useForm({
    defaultValues: { amount: row.amount, paidOn: today, hasExpense: true },
    resolver: zodResolver(paymentSchema),
  });
  const paidOn = form.watch('paidOn');
  const isScheduled = paidOn > today;
  const estimateHint = row.isEstimate ? t('das.payment.estimateHint') : undefined;

  const handleSave = form.handleSubmit(({ hasExpense, ...payment }) => {
    const note = t('das.name', { month: formatDate(row.month, 'monthYear') });
    return saveAndClose(
      markDasPaid({ ...payment, month: row.month, expenseNote: hasExpense ? note : undefined }),
    );
  });

  return (
    <DasMonthSheet row={row} onClose={onClose}>
      <MoneyField
        control={form.control}
        name="amount"
        label={t('das.payment.amount')}
        hint={paidOn > row.dueDate ? t('das.payment.overdueHint') : estimateHint}
        isLast
      />
      <DateField
        control={form.control}
        name="paidOn"
        label={t('das.payment.date')}
        today={today}
        maximumDate={shiftDate(today, MAX_SCHEDULED_DAYS)}
      />
      <View style={styles.expense}>
        <CheckboxField
          control={form.control}
          name="hasExpense"
          label={t('das.payment.recordExpense')}
        />
        <FieldMessage
          hint={t(isScheduled ? 'das.payment.scheduledHint' : 'das.payment.expenseHint')}
        />
      </View>
      <Button
        icon="check"
        label={t('das.payment.markPaid')}
        isLoading={isSaving}
        onPress={handleSave}
      />
    </DasMonthSheet>
  );
}

const styles = StyleSheet.create({
  expense: { alignItems: 'flex-start' },
});
