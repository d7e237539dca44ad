import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '../../components/forms/SearchBox';
import { TabScreen } from '../../components/layout/TabScreen';
import { GroupedList } from '../../components/lists/GroupedList';
import { IconButton } from '../../components/ui/IconButton';
import { MonthStepper } from '../../components/ui/MonthStepper';
import { useAppSelector } from '../../state/hooks';
import { selectFirstMonth } from '../../state/selectors/records';
import { selectCurrentMonth } from '../../state/selectors/session';
import { MissingCostNotice } from '../import/components/MissingCostNotice';
import { RefundsLink } from '../refunds/components/RefundsLink';
import { useStackNavigation, type TabRoutes } from '../routes';
import { ChannelFilter } from './components/ChannelFilter';
import { DayTitle } from './components/DayTitle';
import { SaleRow } from './components/SaleRow';
import { SalesEmptyState } from './components/SalesEmptyState';
import { SalesTiles } from './components/SalesTiles';
import { useSalesFilter } from './hooks/useSalesFilter';

export function SalesScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Sales'>): ReactNode {
  const { t } = useTranslation();
  const stackNavigation = useStackNavigation();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const firstMonth = useAppSelector(selectFirstMonth);
  const month = route.params?.month ?? currentMonth;
  /** Null while the search box is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const [channelId, setChannelId] = useState<string | null>(null);
  const query = searchText?.trim() ?? '';
  const { salesByDate, totals, channels } = useSalesFilter({ month, query, channelId });

  function clearFilters(): void {
    setSearchText(null);
    setChannelId(null);
  }

  const actions = (
    <>
      {searchText === null ? (
        <IconButton icon="magnify" label={t('sales.search')} onPress={() => setSearchText('')} />
      ) : (
        <IconButton
          icon="close"
          label={t('sales.closeSearch')}
          onPress={() => setSearchText(null)}
        />
      )}
      <IconButton
        icon="tray-arrow-down"
        label={t('sales.import')}
        onPress={() => stackNavigation.navigate('Import')}
      />
      <RefundsLink />
    </>
  );

  const header = (
    <>
      {searchText === null ? (
        <MonthStepper
          month={month}
          firstMonth={firstMonth}
          lastMonth={currentMonth}
          onChange={nextMonth =>
            navigation.setParams({ month: nextMonth === currentMonth ? undefined : nextMonth })
          }
        />
      ) : (
        <SearchBox
          autoFocus
          label={t('sales.searchAllMonths')}
          query={searchText}
          onChange={setSearchText}
        />
      )}
      {totals.saleCount > 0 && <SalesTiles totals={totals} />}
      <MissingCostNotice saleCount={totals.missingCostCount} />
      <ChannelFilter channels={channels} channelId={channelId} onChange={setChannelId} />
    </>
  );

  return (
    <TabScreen title={t('common.tabs.Sales')} actions={actions}>
      <GroupedList
        groups={salesByDate}
        header={header}
        emptyState={
          <SalesEmptyState
            month={month}
            isFiltered={query !== '' || channelId !== null}
            onClearFilters={clearFilters}
          />
        }
        renderTitle={(date, sales) => <DayTitle date={date} sales={sales} />}
        renderRow={sale => <SaleRow sale={sale} detail="quantity" />}
      />
    </TabScreen>
  );
}
