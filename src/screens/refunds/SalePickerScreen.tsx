import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '../../components/forms/SearchBox';
import { StackScreen } from '../../components/layout/StackScreen';
import { GroupedList } from '../../components/lists/GroupedList';
import { SectionTitle } from '../../components/lists/SectionTitle';
import { EmptyState } from '../../components/ui/EmptyState';
import { groupBy } from '../../domain/collection';
import type { Sale } from '../../domain/records';
import { useDateFormat } from '../../i18n/useDateFormat';
import { useAppSelector } from '../../state/hooks';
import { searchSales, selectHasSales, selectSales } from '../../state/selectors/sales';
import { selectToday } from '../../state/selectors/session';
import type { ScreenProps } from '../routes';
import { SaleOptionRow } from './components/SaleOptionRow';

/** Returns the chosen sale to the refund form below it, as `pickedSaleId`. */
export function SalePickerScreen({ route, navigation }: ScreenProps<'SalePicker'>): ReactNode {
  const { refundId, saleId } = route.params;
  const { t } = useTranslation();
  const { formatLongDay } = useDateFormat();
  const sales = useAppSelector(selectSales);
  const hasSales = useAppSelector(selectHasSales);
  const today = useAppSelector(selectToday);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const salesByDate = useMemo(
    () => groupBy(searchSales(sales, query), sale => sale.date),
    [sales, query],
  );

  function handleSelect(sale: Sale): void {
    navigation.popTo('RecordForm', { kind: 'refunds', pickedSaleId: sale.id }, { merge: true });
  }

  const emptyState = hasSales ? (
    <EmptyState
      icon="magnify"
      title={t('sales.noMatches.title')}
      message={t('refunds.picker.noMatches')}
      action={{ label: t('common.clearSearch'), onPress: () => setSearchText('') }}
    />
  ) : (
    <EmptyState
      icon="link-variant"
      title={t('refunds.picker.noSales.title')}
      message={t('refunds.picker.noSales.message')}
      action={{ label: t('refunds.picker.noSales.action'), onPress: navigation.goBack }}
    />
  );

  return (
    <StackScreen
      title={t('refunds.picker.title')}
      headerContent={
        hasSales && (
          <SearchBox label={t('sales.search')} query={searchText} onChange={setSearchText} />
        )
      }
    >
      <GroupedList
        // The results of a new query start at the top.
        key={query}
        groups={salesByDate}
        emptyState={emptyState}
        renderTitle={date => <SectionTitle title={formatLongDay(date, today)} />}
        renderRow={sale => (
          <SaleOptionRow
            sale={sale}
            refundId={refundId}
            isSelected={sale.id === saleId}
            onSelect={handleSelect}
          />
        )}
      />
    </StackScreen>
  );
}
