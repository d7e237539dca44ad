import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletableRow } from '../../../components/lists/DeletableRow';
import type { Withdrawal } from '../../../domain/records';
import { formatMoney } from '../../../i18n/formatters';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/session';
import { useStackNavigation } from '../../routes';
import { useDeleteWithdrawal } from '../hooks/useDeleteWithdrawal';

export function WithdrawalRow({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  const { t } = useTranslation();
  const { formatLongDay } = useDateFormat();
  const navigation = useStackNavigation();
  const confirmDeletion = useDeleteWithdrawal();
  const today = useAppSelector(selectToday);
  return (
    <DeletableRow
      recordId={withdrawal.id}
      icon="arrow-top-right"
      title={withdrawal.note ?? t('records.withdrawals.name')}
      subtitle={formatLongDay(withdrawal.date, today)}
      value={formatMoney(withdrawal.amount)}
      onPress={() =>
        navigation.navigate('RecordForm', { kind: 'withdrawals', recordId: withdrawal.id })
      }
      onDelete={() => confirmDeletion(withdrawal)}
    />
  );
}
