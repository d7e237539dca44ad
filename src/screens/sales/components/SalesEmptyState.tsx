import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { Month } from '../../../domain/dates';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectHasSales } from '../../../state/selectors/sales';
import { useStackNavigation } from '../../routes';
import { FirstSalePrompt } from './FirstSalePrompt';

interface SalesEmptyStateProps {
  month: Month;
  isFiltered: boolean;
  onClearFilters(): void;
}

export function SalesEmptyState({
  month,
  isFiltered,
  onClearFilters,
}: SalesEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const navigation = useStackNavigation();
  const hasSales = useAppSelector(selectHasSales);

  if (!hasSales) {
    return <FirstSalePrompt />;
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon="magnify"
        title={t('sales.noMatches.title')}
        message={t('sales.noMatches.message')}
        action={{ label: t('sales.noMatches.action'), onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="plus"
      title={t('sales.emptyMonth.title', { month: formatDate(month, 'month') })}
      message={t('sales.emptyMonth.message')}
      action={{
        label: t('sales.add'),
        onPress: () => navigation.navigate('RecordForm', { kind: 'sales' }),
      }}
    />
  );
}
