import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { useAppSelector } from '../../../state/hooks';
import { selectPriorRevenueMonths } from '../../../state/selectors/priorRevenue';
import { useStackNavigation } from '../../routes';

interface PriorRevenueLinkProps {
  year: number;
  emptyMonthCount: number;
}

export function PriorRevenueLink({ year, emptyMonthCount }: PriorRevenueLinkProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const hasMonths = useAppSelector(state => selectPriorRevenueMonths(state, year).length > 0);
  const openScreen = (): void => navigation.navigate('PriorRevenue', { year });

  if (emptyMonthCount > 0) {
    return (
      <Notice
        tone="amber"
        icon="history"
        title={t('limits.prior.emptyMonths', { count: emptyMonthCount, year })}
        message={t('limits.prior.invitation')}
        onPress={openScreen}
      />
    );
  }
  return (
    hasMonths && (
      <ListCard>
        <ListRow
          icon="history"
          tone="indigo"
          title={t('limits.prior.title')}
          subtitle={t('limits.prior.subtitle')}
          hasChevron
          onPress={openScreen}
        />
      </ListCard>
    )
  );
}
