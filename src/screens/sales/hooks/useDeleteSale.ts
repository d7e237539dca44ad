import { useTranslation } from 'react-i18next';
import type { Sale } from '../../../domain/records';
import { formatMoney } from '../../../i18n/formatters';
import { useAppStore } from '../../../state/hooks';
import { selectSaleRefunds } from '../../../state/selectors/records';
import { deleteSale } from '../../../state/thunks/sales';
import { usePriorRevenueQuestion } from '../../limits/hooks/usePriorRevenueQuestion';
import { useConfirmedDeletion } from '../../records/hooks/useConfirmedDeletion';

export function useDeleteSale(): (sale: Sale) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirmDeletion = useConfirmedDeletion('sales');
  const resolvePriorRevenue = usePriorRevenueQuestion();

  return sale => {
    const refundCount = selectSaleRefunds(store.getState(), sale.id).length;
    const sentences = [
      t('sales.deleteMessage', {
        description: sale.description || t('sales.untitled'),
        amount: formatMoney(sale.grossValue),
      }),
    ];
    if (refundCount > 0) {
      sentences.push(t('sales.deleteRefunds', { count: refundCount }));
    }
    return confirmDeletion(sentences.join(' '), async () => {
      const actions = await resolvePriorRevenue(undefined, sale);
      return actions && deleteSale(sale, ...actions);
    });
  };
}
