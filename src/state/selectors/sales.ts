import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  concatLists,
  getMonthRecords,
  listRecordMonths,
  sortNewestFirst,
  type Collection,
} from '../../domain/collection';
import { sumBy } from '../../domain/money';
import type { Sale } from '../../domain/records';
import { hasMissingCost } from '../../domain/sale';
import { normalizeText } from '../../domain/text';
import type { RootState } from '../rootReducer';
import { listNewestRecords } from './records';

const RECENT_SALE_COUNT = 4;
/** The number of newest sales from which products are suggested. */
const PRODUCT_HISTORY_COUNT = 1_000;

/** Descriptions repeat, so each distinct one is normalized once. */
const getProductKey = weakMapMemoize(normalizeText);

export function selectSales(state: RootState): Collection<Sale> {
  return state.sales;
}

export const selectRecentSales = createSelector([selectSales], sales =>
  listNewestRecords(sales, RECENT_SALE_COUNT),
);

export function selectHasSales(state: RootState): boolean {
  return selectRecentSales(state).length > 0;
}

const countMissingCosts = weakMapMemoize(
  (sales: readonly Sale[]) => sales.filter(hasMissingCost).length,
);

/** Counts the sales of every month whose cost is unknown. */
export const selectMissingCostCount = createSelector([selectSales], sales =>
  sumBy(Object.values(sales.byMonth), countMissingCosts),
);

/** Returns the newest sale of each recently sold product, newest first. */
export const selectRecentProducts = createSelector([selectSales], sales => {
  const salesByProduct = new Map<string, Sale>();
  for (const sale of listNewestRecords(sales, PRODUCT_HISTORY_COUNT)) {
    const key = getProductKey(sale.description);
    if (key !== '' && !salesByProduct.has(key)) {
      salesByProduct.set(key, sale);
    }
  }
  return [...salesByProduct.values()];
});

/** Returns a predicate for sales whose description holds every word of `query`, or whose order id starts with it. */
export function createSaleMatcher(query: string): (sale: Sale) => boolean {
  const words = normalizeText(query).split(' ');
  const orderIdPrefix = query.trim().toUpperCase();
  const resultsByDescription = new Map<string, boolean>();

  return ({ description, externalId }) => {
    let isMatch = resultsByDescription.get(description);
    if (isMatch === undefined) {
      const key = getProductKey(description);
      isMatch = words.every(word => key.includes(word));
      resultsByDescription.set(description, isMatch);
    }
    return isMatch || (externalId?.toUpperCase().startsWith(orderIdPrefix) ?? false);
  };
}

/** Searches every month, ignoring case and accents. The result is newest first. */
export function searchSales(sales: Collection<Sale>, query: string): Sale[] {
  const matchesQuery = createSaleMatcher(query);
  const months = listRecordMonths(sales).reverse();
  return concatLists(
    months.map(month => sortNewestFirst(getMonthRecords(sales, month).filter(matchesQuery))),
  );
}
