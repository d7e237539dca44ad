import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import type { Month } from '../../../domain/dates';
import type { ImportPlan } from '../../../domain/import/planImport';
import { listPriorRevenueOverlaps } from '../../../domain/import/planSummary';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';

/** Returns a function that asks about each month with prior revenue. It resolves the months to replace, or null on a dismissal. */
export function usePriorRevenueReplacement(): (plan: ImportPlan) => Promise<Month[] | null> {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { requestAnswer } = useConfirmation();
  const priorRevenue = useAppSelector(state => state.priorRevenue);

  return async plan => {
    const replacedMonths: Month[] = [];
    for (const { month, priorTotal, importedTotal } of listPriorRevenueOverlaps(
      plan,
      priorRevenue,
    )) {
      const answer = await requestAnswer({
        icon: 'swap-horizontal',
        title: t('salesImport.priorRevenue.title', { month: formatDate(month, 'monthYear') }),
        message: t('salesImport.priorRevenue.message', {
          priorTotal: formatMoney(priorTotal),
          importedTotal: formatMoney(importedTotal),
        }),
        confirmLabel: t('salesImport.priorRevenue.replace'),
        cancelLabel: t('salesImport.priorRevenue.keep'),
      });
      if (answer === 'dismissed') {
        return null;
      }
      if (answer === 'confirmed') {
        replacedMonths.push(month);
      }
    }
    return replacedMonths;
  };
}
