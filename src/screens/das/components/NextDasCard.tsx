import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormat } from '../../../components/hooks/useMoneyFormat';
import { getYear } from '../../../domain/dates';
import { useAppSelector } from '../../../state/hooks';
import { selectNextDas, selectOverdueDasCount } from '../../../state/selectors/das';
import { selectCurrentYear } from '../../../state/selectors/session';
import { DeadlineCard } from '../../dashboard/components/DeadlineCard';
import { useStackNavigation } from '../../routes';
import { useDasText } from '../hooks/useDasText';

export function NextDasCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatMoney = useMoneyFormat();
  const row = useAppSelector(selectNextDas);
  const overdueCount = useAppSelector(selectOverdueDasCount);
  const { formatMonth, describeDueDate } = useDasText(useAppSelector(selectCurrentYear));
  if (!row) {
    return null;
  }

  const details = [
    row.amount !== null && formatMoney(row.amount),
    row.isEstimate && t('das.estimated'),
    describeDueDate(row),
  ];

  return (
    <DeadlineCard
      icon="calendar-clock-outline"
      title={t('das.name', { month: formatMonth(row) })}
      details={details.filter(detail => detail !== false)}
      dueDate={row.dueDate}
      warning={overdueCount > 0 ? t('das.overdueCount', { count: overdueCount }) : undefined}
      onPress={() => navigation.navigate('DasGuide', { year: getYear(row.month) })}
    />
  );
}
