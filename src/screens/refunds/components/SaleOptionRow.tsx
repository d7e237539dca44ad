import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_ICONS } from '../../../components/icons';
import { ListRow } from '../../../components/lists/ListRow';
import type { Sale } from '../../../domain/records';
import { formatMoney } from '../../../i18n/formatters';
import { useAppSelector } from '../../../state/hooks';
import { selectChannelName } from '../../../state/selectors/channels';
import { selectRefundableAmount } from '../../../state/selectors/refunds';
import { describeQuantity } from '../../sales/describeSale';

interface SaleOptionRowProps {
  sale: Sale;
  /** The refund being edited, which does not count against its own sale. */
  refundId: string | undefined;
  isSelected: boolean;
  onSelect(sale: Sale): void;
}

/** A sale in the picker. A fully refunded one is shown but cannot be chosen. */
export function SaleOptionRow({
  sale,
  refundId,
  isSelected,
  onSelect,
}: SaleOptionRowProps): ReactNode {
  const { t } = useTranslation();
  const refundableAmount = useAppSelector(state => selectRefundableAmount(state, sale, refundId));
  const channelName = useAppSelector(state => selectChannelName(state, sale.channelId));
  const details = [
    isSelected && t('refunds.picker.selected'),
    describeQuantity(sale, t),
    channelName,
  ];
  const rowProps = {
    title: sale.description || t('sales.untitled'),
    subtitle: details.filter(Boolean).join(' · '),
    value: formatMoney(sale.grossValue),
  };

  if (refundableAmount === 0) {
    return (
      <ListRow
        {...rowProps}
        icon={ACTIVITY_ICONS[sale.activity]}
        titleColor="tertiary"
        valueCaption={t('refunds.picker.fullyRefunded')}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      icon={isSelected ? 'check' : ACTIVITY_ICONS[sale.activity]}
      tone="green"
      valueCaption={
        refundableAmount < sale.grossValue
          ? t('refunds.picker.remaining', { amount: formatMoney(refundableAmount) })
          : undefined
      }
      valueCaptionColor="amber"
      onPress={() => onSelect(sale)}
    />
  );
}
