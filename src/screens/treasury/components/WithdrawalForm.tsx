import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import type { Withdrawal } from '../../../domain/records';
import { isCoveredByEarlierMonths } from '../../../domain/treasury';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector, useAppStore } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/session';
import { selectWithdrawalAllowance } from '../../../state/selectors/treasury';
import { saveWithdrawal } from '../../../state/thunks/withdrawals';
import { createAmountAndNoteSchema, toAmountAndNoteValues } from '../../records/amountAndNoteForm';
import { AmountAndNoteCard } from '../../records/components/AmountAndNoteCard';
import { DeleteRecordButton } from '../../records/components/DeleteRecordButton';
import { RepeatSaleShortcut } from '../../records/components/RepeatSaleShortcut';
import { useEditedRecord } from '../../records/hooks/useEditedRecord';
import { useRecordForm, type RecordFormProps } from '../../records/hooks/useRecordForm';
import { describeEarlierMonths } from '../describeEarlierMonths';
import { useDeleteWithdrawal } from '../hooks/useDeleteWithdrawal';

export function WithdrawalForm(props: RecordFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { confirmAction } = useConfirmation();
  const store = useAppStore();
  const today = useAppSelector(selectToday);
  const withdrawal = useEditedRecord('withdrawals', props.params.recordId);
  const confirmDeletion = useDeleteWithdrawal();

  async function confirmAmount({
    date,
    amount,
  }: Pick<Withdrawal, 'date' | 'amount'>): Promise<boolean> {
    const { month, earlier } = selectWithdrawalAllowance(store.getState(), date, withdrawal);
    const isWithinSavedAmount = date === withdrawal?.date && amount <= withdrawal.amount;
    if (isWithinSavedAmount || amount <= month.withdrawableAmount) {
      return true;
    }
    const sentences = [
      t('treasury.overLimit.message', {
        month: formatDate(date, 'month'),
        amount: formatMoney(month.withdrawableAmount),
      }),
      describeEarlierMonths(earlier, t),
      isCoveredByEarlierMonths(month, earlier, amount)
        ? t('treasury.overLimit.covered')
        : t('treasury.overLimit.warning'),
    ];
    return confirmAction({
      icon: 'alert-outline',
      title: t('treasury.overLimit.title'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('treasury.overLimit.confirm'),
      cancelLabel: t('treasury.overLimit.cancel'),
    });
  }

  const { form, saveButtonProps } = useRecordForm(props, {
    schema: createAmountAndNoteSchema(today),
    defaultValues: toAmountAndNoteValues(withdrawal, today),
    prepareSave: async input =>
      (await confirmAmount(input)) ? saveWithdrawal(input, withdrawal) : null,
  });
  const selectedDate = form.watch('date');
  const allowance = selectWithdrawalAllowance(store.getState(), selectedDate, withdrawal);

  return (
    <ScrollBody footer={<Button {...saveButtonProps} />}>
      <FormProvider {...form}>
        <AmountAndNoteCard
          amountLabel={t('treasury.form.amount')}
          notePlaceholder={t('treasury.form.noteExample')}
        />
      </FormProvider>
      <Notice
        tone="green"
        icon="hand-coin-outline"
        title={t('treasury.form.available', {
          month: formatDate(selectedDate, 'month'),
          amount: formatMoney(allowance.month.withdrawableAmount),
        })}
        message={describeEarlierMonths(allowance.earlier, t) ?? t('treasury.form.availableNote')}
      />
      {withdrawal ? (
        <DeleteRecordButton {...props} onDelete={() => confirmDeletion(withdrawal)} />
      ) : (
        <RepeatSaleShortcut onSwitch={props.onSwitch} />
      )}
    </ScrollBody>
  );
}
