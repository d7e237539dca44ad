import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormat } from '../../../components/hooks/useMoneyFormat';
import { ACTIVITY_ICONS } from '../../../components/icons';
import { DeletableRow } from '../../../components/lists/DeletableRow';
import type { IconName } from '../../../components/ui/Icon';
import type { Cents } from '../../../domain/money';
import type { Sale } from '../../../domain/records';
import { computeProfit } from '../../../domain/totals';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectChannelName } from '../../../state/selectors/channels';
import { selectMode } from '../../../state/selectors/profile';
import { selectSaleRefunds } from '../../../state/selectors/records';
import { selectToday } from '../../../state/selectors/session';
import { computeSalesTotals } from '../../../state/selectors/totals';
import type { Tone } from '../../../theme/colors';
import { useStackNavigation } from '../../routes';
import { describeQuantity, describeRefundStatus } from '../describeSale';
import { useDeleteSale } from '../hooks/useDeleteSale';

interface SaleRowProps {
  sale: Sale;
  /** What the subtitle starts with. */
  detail: 'date' | 'quantity';
}

function classifySale(
  sale: Sale,
  profit: Cents,
): {
  result: 'missingCost' | 'loss' | 'profit';
  icon: IconName;
  tone: Tone;
} {
  if (sale.unitCost === null) {
    return { result: 'missingCost', icon: 'help', tone: 'amber' };
  }
  return profit < 0
    ? { result: 'loss', icon: 'trending-down', tone: 'red' }
    : { result: 'profit', icon: ACTIVITY_ICONS[sale.activity], tone: 'green' };
}

export const SaleRow = memo(function SaleRow({ sale, detail }: SaleRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDay } = useDateFormat();
  const formatMoney = useMoneyFormat();
  const navigation = useStackNavigation();
  const confirmDeletion = useDeleteSale();
  const today = useAppSelector(selectToday);
  const channelName = useAppSelector(state => selectChannelName(state, sale.channelId));
  const refundStatus = useAppSelector(state =>
    describeRefundStatus(sale, selectSaleRefunds(state, sale.id), t),
  );
  const mode = useAppSelector(selectMode);
  const profit = useAppSelector(state => computeProfit(computeSalesTotals(state, [sale])));

  const { result, icon, tone } = classifySale(sale, profit);
  const details = [
    detail === 'date' ? formatShortDay(sale.date, today) : describeQuantity(sale, t),
    refundStatus ?? channelName,
    mode === 'CPF' && sale.payerType === 'company' && t('sales.company'),
  ];

  return (
    <DeletableRow
      recordId={sale.id}
      icon={icon}
      tone={tone}
      title={sale.description || t('sales.untitled')}
      subtitle={details.filter(Boolean).join(' · ')}
      value={formatMoney(sale.grossValue)}
      valueCaption={t(`sales.result.${result}`, { amount: formatMoney(Math.abs(profit)) })}
      valueCaptionColor={tone}
      onPress={() => navigation.navigate('RecordForm', { kind: 'sales', recordId: sale.id })}
      onDelete={() => confirmDeletion(sale)}
    />
  );
});
