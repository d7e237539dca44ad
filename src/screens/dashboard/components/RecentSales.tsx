import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/lists/ListCard';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { getMonth } from '../../../domain/dates';
import { useAppSelector } from '../../../state/hooks';
import { selectRecentSales } from '../../../state/selectors/sales';
import { useStackNavigation } from '../../routes';
import { SaleRow } from '../../sales/components/SaleRow';

export function RecentSales(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const sales = useAppSelector(selectRecentSales);
  const [newestSale] = sales;

  function openSales(): void {
    navigation.navigate('Tabs', {
      screen: 'Sales',
      params: newestSale && { month: getMonth(newestSale.date) },
    });
  }

  return (
    <>
      <SectionTitle
        title={t('dashboard.recentSales')}
        action={{ label: t('dashboard.seeAll'), onPress: openSales }}
      />
      <ListCard>
        {sales.map(sale => (
          <SaleRow key={sale.id} sale={sale} detail="date" />
        ))}
      </ListCard>
    </>
  );
}
