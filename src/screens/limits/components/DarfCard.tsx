import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useMoneyFormat } from '../../../components/hooks/useMoneyFormat';
import { getMonth, shiftMonth } from '../../../domain/dates';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectDarf } from '../../../state/selectors/limits';
import { selectToday } from '../../../state/selectors/session';
import { DeadlineCard } from '../../dashboard/components/DeadlineCard';
import { useStackNavigation } from '../../routes';

/** Shows the previous month's Carnê-Leão until it falls due. */
export function DarfCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const formatMoney = useMoneyFormat();
  const navigation = useStackNavigation();
  const today = useAppSelector(selectToday);
  const month = shiftMonth(getMonth(today), -1);
  const { amount, dueDate } = useAppSelector(state => selectDarf(state, month), shallowEqual);
  if (!dueDate || dueDate < today) {
    return null;
  }

  return (
    <DeadlineCard
      icon="receipt-text-outline"
      title={t('limits.darf.title', { month: formatDate(month, 'month') })}
      details={[
        t('limits.darf.amount', { amount: formatMoney(amount) }),
        t('limits.darf.deadline', { date: formatDate(dueDate, 'numericDayMonth') }),
      ]}
      dueDate={dueDate}
      onPress={() => navigation.navigate('IncomeLimit', { month })}
    />
  );
}
