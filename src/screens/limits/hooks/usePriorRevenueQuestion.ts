import type { UnknownAction } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import type { Sale } from '../../../domain/records';
import type { SaleInput } from '../../../domain/sale';
import { subtractFromPriorRevenue, listRevenueChanges } from '../../../domain/tax/priorRevenue';
import { sumBreakdown } from '../../../domain/tax/revenue';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppStore } from '../../../state/hooks';
import { priorRevenueSaved } from '../../../state/slices/priorRevenue';

/**
 * Returns a function that asks, for each month with a prior total whose revenue the sale changes, whether that
 * total covers the sale. It resolves the actions to commit with the sale, or null when a question is dismissed.
 * `input` is undefined for a deletion.
 */
export function usePriorRevenueQuestion(): (
  input: SaleInput | undefined,
  previousSale: Sale | undefined,
) => Promise<UnknownAction[] | null> {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { requestAnswer } = useConfirmation();
  const store = useAppStore();

  return async (input, previousSale) => {
    const actions: UnknownAction[] = [];
    for (const { month, amount, sale } of listRevenueChanges(input, previousSale)) {
      const entry = store.getState().priorRevenue[month];
      const total = entry ? sumBreakdown(entry.revenue) : 0;
      // A total of zero includes no sale, but it can be what subtracting this sale left.
      if (!entry || (total === 0 && amount > 0)) {
        continue;
      }
      const direction = amount > 0 ? 'increase' : 'decrease';
      const answer = await requestAnswer({
        icon: 'calendar-question-outline',
        title: t(`limits.question.title.${direction}`, { month: formatDate(month, 'monthYear') }),
        message: t(`limits.question.message.${direction}`, {
          total: formatMoney(total),
          amount: formatMoney(Math.abs(Math.min(amount, total))),
        }),
        confirmLabel: t(`limits.question.yes.${direction}`),
        cancelLabel: t(`limits.question.no.${direction}`),
      });
      if (answer === 'dismissed') {
        return null;
      }
      if (answer === 'confirmed') {
        actions.push(priorRevenueSaved([subtractFromPriorRevenue(entry, amount, sale)]));
      }
    }
    return actions;
  };
}
