import { getMonthNumber, listYearMonths, type Month } from '../../domain/dates';
import { isEmptyMonth, listEndedMonths } from '../../domain/tax/priorRevenue';
import type { RootState } from '../rootReducer';
import { selectProfile } from './profile';
import { selectCurrentYear, selectToday } from './session';

/** The DASN-SIMEI of the previous year is due in May. */
const DECLARATION_MONTH_NUMBER = 5;

function selectEndedMonths(state: RootState, year: number): Month[] {
  const { openingDate } = selectProfile(state);
  return openingDate ? listEndedMonths(year, openingDate, selectToday(state)) : [];
}

/** Lists the months of `year` that take a total. One that has a total stays listed after the opening date moves. */
export function selectPriorRevenueMonths(state: RootState, year: number): Month[] {
  const endedMonths = selectEndedMonths(state, year);
  return listYearMonths(year).filter(
    month => endedMonths.includes(month) || month in state.priorRevenue,
  );
}

export function selectEmptyMonthCount(state: RootState, year: number): number {
  return selectEndedMonths(state, year).filter(month => isEmptyMonth(state, month)).length;
}

/** Returns the year whose empty months matter now: the current one, or else the one still to be declared. */
export function selectYearToComplete(state: RootState): number {
  const year = selectCurrentYear(state);
  const isDeclarationOpen = getMonthNumber(selectToday(state)) <= DECLARATION_MONTH_NUMBER;
  return isDeclarationOpen && selectEmptyMonthCount(state, year) === 0 ? year - 1 : year;
}
