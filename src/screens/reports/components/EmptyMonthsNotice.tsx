import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { useAppSelector } from '../../../state/hooks';
import { selectEmptyMonthCount } from '../../../state/selectors/priorRevenue';
import { useStackNavigation } from '../../routes';

/** Opens the monthly totals while the annual MEI summary counts months of unknown revenue as zero. */
export function EmptyMonthsNotice({ year }: { year: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useAppSelector(state => selectEmptyMonthCount(state, year));
  if (count === 0) {
    return null;
  }
  return (
    <Notice
      tone="indigo"
      icon="history"
      message={t('reports.fillEmptyMonths', { count })}
      onPress={() => navigation.navigate('PriorRevenue', { year })}
    />
  );
}
