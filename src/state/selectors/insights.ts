import { weakMapMemoize } from '@reduxjs/toolkit';
import { listRecordMonths, listRecords } from '../../domain/collection';
import { getMonth, listMonths, type IsoDate, type Month } from '../../domain/dates';
import type { Comparison } from '../../domain/insights';
import type { Cents } from '../../domain/money';
import {
  getPeriod,
  getPreviousPeriod,
  getStartMonth,
  getYearEarlierMonth,
  isCompletePeriod,
  listMonthDates,
  listStepDates,
  type Period,
  type PeriodUnit,
} from '../../domain/periods';
import { buildProfitBreakdown } from '../../domain/profitBreakdown';
import type { Ledger } from '../../domain/storedData';
import { computeProfit, sumTotals, type Totals } from '../../domain/totals';
import type { RootState } from '../rootReducer';
import { selectLedger } from './ledger';
import { findRecord } from './records';
import { selectToday } from './session';
import { selectDayTotals, selectMonthTotals } from './totals';

/** The profit from the start of a period through `date`, and through the matching date of the previous period. */
export interface TrendPoint {
  date: IsoDate;
  /** Null after the end of an incomplete period. */
  profit: Cents | null;
  previousDate: IsoDate;
  previousProfit: Cents | null;
}

/** Returns a selector that runs `compute` once per ledger and period. */
function createPeriodSelector<Result>(
  compute: (ledger: Ledger, period: Period) => Result,
): (state: RootState, period: Period) => Result {
  const getResult = weakMapMemoize((ledger: Ledger, unit: PeriodUnit, endDate: IsoDate) =>
    compute(ledger, { unit, endDate }),
  );
  return (state, { unit, endDate }) => getResult(selectLedger(state), unit, endDate);
}

function sumPeriodTotals(ledger: Ledger, period: Period): Totals {
  const { endDate } = period;
  const endMonth = getMonth(endDate);
  return sumTotals(
    listMonths(getStartMonth(period), endMonth).flatMap(month =>
      month < endMonth || isCompletePeriod({ unit: 'month', endDate })
        ? [selectMonthTotals(ledger, month)]
        : listMonthDates(endDate).map(date => selectDayTotals(ledger, date)),
    ),
  );
}

function isPeriodRecorded(ledger: Ledger, period: Period): boolean {
  const [firstSaleMonth] = listRecordMonths(ledger.sales);
  return firstSaleMonth !== undefined && firstSaleMonth <= getStartMonth(period);
}

function comparePeriods(ledger: Ledger, current: Period, previous: Period): Comparison {
  return {
    current: sumPeriodTotals(ledger, current),
    previous: isPeriodRecorded(ledger, previous) ? sumPeriodTotals(ledger, previous) : null,
  };
}

export const selectComparison = createPeriodSelector((ledger, period) =>
  comparePeriods(ledger, period, getPreviousPeriod(period)),
);

const selectYearEarlierComparison = createPeriodSelector((ledger, period) =>
  comparePeriods(ledger, period, getYearEarlierMonth(period)),
);

/** Compares `month`, which must not be in the future, with the same month of the previous year. */
export function selectYearOverYear(state: RootState, month: Month): Comparison {
  return selectYearEarlierComparison(state, getPeriod('month', month, selectToday(state)));
}

export const selectProfitTrend = createPeriodSelector((ledger, period) => {
  const hasPrevious = isPeriodRecorded(ledger, getPreviousPeriod(period));
  return listStepDates(period).map((date): TrendPoint => {
    const current = { unit: period.unit, endDate: date };
    const previous = getPreviousPeriod(current);
    return {
      date,
      profit: date <= period.endDate ? computeProfit(sumPeriodTotals(ledger, current)) : null,
      previousDate: previous.endDate,
      previousProfit: hasPrevious ? computeProfit(sumPeriodTotals(ledger, previous)) : null,
    };
  });
});

export const selectProfitBreakdown = createPeriodSelector(({ sales, refunds }, period) => {
  const months = listMonths(getStartMonth(period), getMonth(period.endDate));
  return buildProfitBreakdown(listRecords(sales, months), listRecords(refunds, months), refund =>
    findRecord(sales, refund.saleId),
  );
});
