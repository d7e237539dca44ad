import { createSelector } from '@reduxjs/toolkit';
import { getMonthRecords, listRecordMonths } from '../../domain/collection';
import { listYearMonths } from '../../domain/dates';
import { sumBy, type Cents } from '../../domain/money';
import type { Sale } from '../../domain/records';
import { computeRefundLimits, type LinkedSale } from '../../domain/refund';
import type { RootState } from '../rootReducer';
import { findRecord, getSortedPartition, selectSaleRefunds } from './records';

/** Groups every refund by month, newest first. */
export const selectRefundsByMonth = createSelector(
  [(state: RootState) => state.refunds],
  refunds =>
    new Map(
      listRecordMonths(refunds)
        .reverse()
        .map(month => [month, getSortedPartition(getMonthRecords(refunds, month))]),
    ),
);

export function selectYearRefundCount(state: RootState, year: number): number {
  return sumBy(listYearMonths(year), month => getMonthRecords(state.refunds, month).length);
}

/** Pairs `sale` with its refunds other than `refundId`. */
function buildLinkedSale(state: RootState, sale: Sale, refundId: string | undefined): LinkedSale {
  const otherRefunds = selectSaleRefunds(state, sale.id).filter(({ id }) => id !== refundId);
  return { sale, otherRefunds };
}

export function findLinkedSale(
  state: RootState,
  saleId: string | null,
  refundId: string | undefined,
): LinkedSale | undefined {
  const sale = findRecord(state.sales, saleId ?? undefined);
  return sale && buildLinkedSale(state, sale, refundId);
}

/** Returns the part of the gross value of `sale` that refunds other than `refundId` leave. */
export function selectRefundableAmount(
  state: RootState,
  sale: Sale,
  refundId: string | undefined,
): Cents {
  return computeRefundLimits(buildLinkedSale(state, sale, refundId)).amount;
}
