import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../../components/icons';
import { ListCard } from '../../../components/lists/ListCard';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { Button } from '../../../components/ui/Button';
import { sortNewestFirst } from '../../../domain/collection';
import { sumAmounts } from '../../../domain/money';
import type { Sale } from '../../../domain/records';
import { formatMoney } from '../../../i18n/formatters';
import { useAppSelector } from '../../../state/hooks';
import { selectSaleRefunds } from '../../../state/selectors/records';
import { useOpenRefundForm } from '../hooks/useOpenRefundForm';
import { RefundRow } from './RefundRow';

/** Lists the refunds of a saved `sale`, and offers another until its whole value is refunded. */
export function SaleRefunds({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const openForm = useOpenRefundForm();
  const refunds = useAppSelector(state => selectSaleRefunds(state, sale.id));
  const refundedAmount = sumAmounts(refunds);

  return (
    <>
      {refunds.length > 0 && (
        <>
          <SectionTitle title={t('refunds.ofSale')} detail={formatMoney(refundedAmount)} />
          <ListCard>
            {sortNewestFirst(refunds).map(refund => (
              <RefundRow key={refund.id} refund={refund} titleSource="type" />
            ))}
          </ListCard>
        </>
      )}
      {refundedAmount < sale.grossValue && (
        <Button
          variant="tonal"
          icon={CATEGORY_ICONS.refunds}
          label={t('refunds.add')}
          onPress={() => openForm({ saleId: sale.id })}
        />
      )}
    </>
  );
}
