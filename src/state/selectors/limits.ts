// Revenue and income are memoized on the identity of a month's partitions, so a save recomputes one month.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { getMonthRecords } from '../../domain/collection';
import { getYear, listYearMonths, type IsoDate, type Month } from '../../domain/dates';
import type { Cents } from '../../domain/money';
import type { PriorRevenue, Refund, Sale } from '../../domain/records';
import { getYearLimits } from '../../domain/tax/ceiling';
import { computeCeilingOutlook, type CeilingOutlook } from '../../domain/tax/ceilingOutlook';
import { computeCeilingStatus, type CeilingStatus } from '../../domain/tax/ceilingStatus';
import { computeDarf, type Darf } from '../../domain/tax/darf';
import {
  computeIncome,
  computeIncomeStatus,
  type IncomeStatus,
} from '../../domain/tax/incomeStatus';
import { sumMeiRevenue, type MeiRevenue } from '../../domain/tax/revenue';
import type { RootState } from '../rootReducer';
import { selectEmptyMonthCount } from './priorRevenue';
import { selectProfile } from './profile';
import { selectFirstMonth, selectLedgerMonths } from './records';
import { selectCurrentMonth, selectToday } from './session';

const getMonthRevenue = weakMapMemoize(
  (
    sales: readonly Sale[],
    refunds: readonly Refund[],
    priorRevenue: PriorRevenue | undefined,
    openingDate: IsoDate,
  ) => sumMeiRevenue(sales, refunds, priorRevenue ? [priorRevenue] : [], openingDate),
);

const getCeilingStatus = weakMapMemoize(
  (year: number, limit: Cents, statutoryLimit: Cents, ...monthRevenues: MeiRevenue[]) =>
    computeCeilingStatus(year, { limit, statutoryLimit }, monthRevenues),
);

/** Returns null without an opening date and for a `year` before it. The reference is stable until a figure's input changes. */
export function selectCeilingStatus(state: RootState, year: number): CeilingStatus | null {
  const profile = selectProfile(state);
  const { openingDate } = profile;
  if (!openingDate || year < getYear(openingDate)) {
    return null;
  }
  const monthRevenues = listYearMonths(year).map(month =>
    getMonthRevenue(
      getMonthRecords(state.sales, month),
      getMonthRecords(state.refunds, month),
      state.priorRevenue[month],
      openingDate,
    ),
  );
  const { limit, statutoryLimit } = getYearLimits(profile, openingDate, year);
  return getCeilingStatus(year, limit, statutoryLimit, ...monthRevenues);
}

const getCeilingOutlook = weakMapMemoize(
  (status: CeilingStatus, openingDate: IsoDate, today: IsoDate, hasEmptyMonths: boolean) =>
    computeCeilingOutlook(status, { openingDate, today, hasEmptyMonths }),
);

/** Returns null unless `year` is the current year and has a ceiling status. */
export function selectCeilingOutlook(state: RootState, year: number): CeilingOutlook | null {
  const { openingDate } = selectProfile(state);
  const today = selectToday(state);
  const status = selectCeilingStatus(state, year);
  if (!status || !openingDate || year !== getYear(today)) {
    return null;
  }
  return getCeilingOutlook(status, openingDate, today, selectEmptyMonthCount(state, year) > 0);
}

const getMonthIncome = weakMapMemoize(computeIncome);
const getIncomeStatus = weakMapMemoize(computeIncomeStatus);

/** The reference is stable until the records of `month` or the owner's limit change. */
export function selectIncomeStatus(state: RootState, month: Month): IncomeStatus {
  const income = getMonthIncome(
    getMonthRecords(state.sales, month),
    getMonthRecords(state.refunds, month),
  );
  return getIncomeStatus(income, month, selectProfile(state).monthlyExemption);
}

/** Lists the months of `year` between the first record and today, newest first. */
export function selectYearIncomeStatuses(state: RootState, year: number): IncomeStatus[] {
  return listYearMonths(year)
    .filter(month => month >= selectFirstMonth(state) && month <= selectCurrentMonth(state))
    .reverse()
    .map(month => selectIncomeStatus(state, month));
}

export function selectDarf(state: RootState, month: Month): Darf {
  const earlierTaxes = selectLedgerMonths(state)
    .filter(otherMonth => otherMonth < month)
    .map(otherMonth => selectIncomeStatus(state, otherMonth).tax);
  return computeDarf(month, selectIncomeStatus(state, month).tax, earlierTaxes);
}
