import { useDeferredValue, useMemo } from 'react';
import { getMonthRecords, groupBy } from '../../../domain/collection';
import type { IsoDate, Month } from '../../../domain/dates';
import type { Channel, Sale } from '../../../domain/records';
import type { Totals } from '../../../domain/totals';
import { useAppSelector } from '../../../state/hooks';
import { getSortedPartition } from '../../../state/selectors/records';
import { searchSales, selectSales } from '../../../state/selectors/sales';
import { computeSalesTotals, selectMonthTotals } from '../../../state/selectors/totals';

interface SalesFilter {
  month: Month;
  /** Searches every month unless it is empty. */
  query: string;
  channelId: string | null;
}

interface FilteredSales {
  salesByDate: Map<IsoDate, Sale[]>;
  /** The month's totals, or those of the listed sales when a search or a channel narrows the list. */
  totals: Totals;
  /** The channels by which the list can be narrowed. */
  channels: Channel[];
}

export function useSalesFilter({ month, query, channelId }: SalesFilter): FilteredSales {
  const allSales = useAppSelector(selectSales);
  const refunds = useAppSelector(state => state.refunds);
  const allChannels = useAppSelector(state => state.channels);
  const monthTotals = useAppSelector(state => selectMonthTotals(state, month));
  const deferredQuery = useDeferredValue(query);

  return useMemo(() => {
    const candidates = deferredQuery
      ? searchSales(allSales, deferredQuery)
      : getSortedPartition(getMonthRecords(allSales, month));
    const usedChannelIds = new Set(candidates.map(sale => sale.channelId));
    const sales = channelId ? candidates.filter(sale => sale.channelId === channelId) : candidates;
    return {
      salesByDate: groupBy(sales, sale => sale.date),
      totals: deferredQuery || channelId ? computeSalesTotals({ refunds }, sales) : monthTotals,
      channels: allChannels.filter(({ id }) => id === channelId || usedChannelIds.has(id)),
    };
  }, [allSales, refunds, allChannels, monthTotals, month, deferredQuery, channelId]);
}
