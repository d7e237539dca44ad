import { useTranslation } from 'react-i18next';
import type { Withdrawal } from '../../../domain/records';
import { formatMoney } from '../../../i18n/formatters';
import { deleteWithdrawal } from '../../../state/thunks/withdrawals';
import { useConfirmedDeletion } from '../../records/hooks/useConfirmedDeletion';

export function useDeleteWithdrawal(): (withdrawal: Withdrawal) => Promise<boolean> {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion('withdrawals');
  return withdrawal =>
    confirmDeletion(t('treasury.deleteMessage', { amount: formatMoney(withdrawal.amount) }), () =>
      deleteWithdrawal(withdrawal),
    );
}
