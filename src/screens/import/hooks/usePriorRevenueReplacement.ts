import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import type { Month } from '../../../domain/dates';
import type { SaleDefaults } from '../../../domain/import/importRecords';
import type { ImportPlan } from '../../../domain/import/planImport';
import { listPriorRevenueOverlaps } from '../../../domain/import/planSummary';
import type { PriorRevenue } from '../../../domain/records';
import { sumBreakdown } from '../../../domain/tax/revenue';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import type { ImportRequest } from '../../../state/thunks/salesImport';

type Replacement = Pick<ImportRequest, 'replacedMonths' | 'priorRevenueRemainders'>;

/**
 * Returns a function that offers to replace each overlapping prior total and, when the file covers only part
 * of it, to keep the difference. It resolves null when a question is dismissed.
 */
export function usePriorRevenueReplacement(): (
  plan: ImportPlan,
  defaults: SaleDefaults,
) => Promise<Replacement | null> {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { requestAnswer } = useConfirmation();
  const priorRevenue = useAppSelector(state => state.priorRevenue);

  function requestChoice(
    topic: 'total' | 'remainder',
    values: Record<'month' | 'priorTotal' | 'importedTotal' | 'remainder', string>,
  ): ReturnType<typeof requestAnswer> {
    return requestAnswer({
      icon: topic === 'total' ? 'swap-horizontal' : 'scale-unbalanced',
      title: t(`salesImport.priorRevenue.${topic}.title`, values),
      message: t(`salesImport.priorRevenue.${topic}.message`, values),
      confirmLabel: t(`salesImport.priorRevenue.${topic}.yes`),
      cancelLabel: t(`salesImport.priorRevenue.${topic}.no`),
    });
  }

  return async (plan, defaults) => {
    const replacedMonths: Month[] = [];
    const priorRevenueRemainders: PriorRevenue[] = [];
    for (const overlap of listPriorRevenueOverlaps(plan, priorRevenue, defaults)) {
      const { month, priorTotal, importedTotal, remainder } = overlap;
      const values = {
        month: formatDate(month, 'monthYear'),
        priorTotal: formatMoney(priorTotal),
        importedTotal: formatMoney(importedTotal),
        remainder: formatMoney(sumBreakdown(remainder.revenue)),
      };
      const totalAnswer = await requestChoice('total', values);
      const hasRemainder = totalAnswer === 'confirmed' && importedTotal < priorTotal;
      const remainderAnswer = hasRemainder ? await requestChoice('remainder', values) : undefined;
      if (totalAnswer === 'dismissed' || remainderAnswer === 'dismissed') {
        return null;
      }
      if (totalAnswer === 'confirmed') {
        replacedMonths.push(month);
      }
      if (remainderAnswer === 'confirmed') {
        priorRevenueRemainders.push(remainder);
      }
    }
    return { replacedMonths, priorRevenueRemainders };
  };
}
