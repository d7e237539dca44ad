import { useTranslation } from 'react-i18next';
import { useSaveFeedback } from '../../../components/hooks/useSaveFeedback';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import { presentToast } from '../../../components/overlays/toast';
import { listYearMonths } from '../../../domain/dates';
import { sumAmounts } from '../../../domain/money';
import { formatMoney } from '../../../i18n/formatters';
import { useAppStore } from '../../../state/hooks';
import { listDasExpenses } from '../../../state/selectors/das';
import { clearDasPayments } from '../../../state/thunks/das';

/** Returns a function that asks for confirmation, then clears the `paidCount` payments of `year`. */
export function useResetYear(year: number, paidCount: number): () => void {
  const { t } = useTranslation();
  const { confirmAction } = useConfirmation();
  const store = useAppStore();
  const reportSave = useSaveFeedback();

  async function resetYear(): Promise<void> {
    if (paidCount === 0) {
      presentToast('success', { title: t('das.reset.nothingPaid', { year }) });
      return;
    }
    const months = listYearMonths(year);
    const expenses = listDasExpenses(store.getState(), months);
    const sentences = [
      t('das.reset.payments', { count: paidCount }),
      expenses.length > 0 &&
        t('das.expenseRemoval', {
          count: expenses.length,
          amount: formatMoney(sumAmounts(expenses)),
        }),
    ];
    const isConfirmed = await confirmAction({
      icon: 'restart',
      isDestructive: true,
      title: t('das.reset.title', { year }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('das.reset.action'),
      cancelLabel: t('common.keep'),
    });
    if (isConfirmed) {
      reportSave(await store.dispatch(clearDasPayments(months)), t('das.reset.done', { year }));
    }
  }

  return () => void resetYear();
}
