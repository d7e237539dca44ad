import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import type { SaleDefaults } from '../../../domain/import/importRecords';
import type { ImportPlan } from '../../../domain/import/planImport';
import { listPriorRevenueOverlaps } from '../../../domain/import/planSummary';
import { sumBy } from '../../../domain/money';
import { sumBreakdown } from '../../../domain/tax/revenue';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import type { ImportRequest } from '../../../state/thunks/salesImport';

type Replacement = Pick<ImportRequest, 'replacedMonths' | 'priorRevenueRemainders'>;

/**
 * Returns a function that offers to replace all overlapping prior totals and, when the file covers only part
 * of them, to keep the difference. It resolves null when a question is dismissed.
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
    values: Record<'period' | 'priorTotal' | 'importedTotal' | 'remainder', string>,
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
    const overlaps = listPriorRevenueOverlaps(plan, priorRevenue, defaults);
    const months = overlaps.map(overlap => overlap.month);
    const [firstMonth] = months;
    if (firstMonth === undefined) {
      return { replacedMonths: [] };
    }
    const remainders = overlaps
      .map(overlap => overlap.remainder)
      .filter(({ revenue }) => sumBreakdown(revenue) > 0);
    const values = {
      period:
        months.length === 1
          ? formatDate(firstMonth, 'monthYear')
          : t('salesImport.priorRevenue.months', { monthCount: months.length }),
      priorTotal: formatMoney(sumBy(overlaps, overlap => overlap.priorTotal)),
      importedTotal: formatMoney(sumBy(overlaps, overlap => overlap.importedTotal)),
      remainder: formatMoney(sumBy(remainders, ({ revenue }) => sumBreakdown(revenue))),
    };

    const totalAnswer = await requestChoice('total', values);
    const isReplaced = totalAnswer === 'confirmed';
    const remainderAnswer =
      isReplaced && remainders.length > 0 ? await requestChoice('remainder', values) : undefined;
    if (totalAnswer === 'dismissed' || remainderAnswer === 'dismissed') {
      return null;
    }
    return {
      replacedMonths: isReplaced ? months : [],
      priorRevenueRemainders: remainderAnswer === 'confirmed' ? remainders : [],
    };
  };
}
