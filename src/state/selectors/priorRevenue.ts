import { listYearMonths, type Month } from '../../domain/dates';
import { isFilingSeason } from '../../domain/tax/declaration';
import { listEmptyMonths, listEndedMonths } from '../../domain/tax/priorRevenue';
import type { RootState } from '../rootReducer';
import { selectProfile } from './profile';
import { selectCurrentYear, selectToday } from './session';

/** Lists the months of `year` that take a total. One that has a total stays listed after the opening date moves. */
export function selectPriorRevenueMonths(state: RootState, year: number): Month[] {
  const endedMonths = listEndedMonths(year, selectProfile(state).openingDate, selectToday(state));
  return listYearMonths(year).filter(
    month => endedMonths.includes(month) || month in state.priorRevenue,
  );
}

export function selectEmptyMonthCount(state: RootState, year: number): number {
  return listEmptyMonths(state, year, selectProfile(state).openingDate, selectToday(state)).length;
}

/** Returns the year whose empty months matter now: the current one, or else the one still to be declared. */
export function selectYearToComplete(state: RootState): number {
  const year = selectCurrentYear(state);
  const isComplete = selectEmptyMonthCount(state, year) === 0;
  return isComplete && isFilingSeason(selectToday(state)) ? year - 1 : year;
}
