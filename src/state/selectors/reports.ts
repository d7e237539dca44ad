import { getYear } from '../../domain/dates';
import type { ReportSources } from '../../domain/reports/period';
import { isFilingSeason } from '../../domain/tax/declaration';
import type { RootState } from '../rootReducer';
import { selectProfile } from './profile';
import { selectToday } from './session';

/** Returns a new object on every call: compare results with `shallowEqual`. */
export function selectReportSources(state: RootState): ReportSources {
  return {
    profile: selectProfile(state),
    today: selectToday(state),
    sales: state.sales,
    refunds: state.refunds,
    expenses: state.expenses,
    priorRevenue: state.priorRevenue,
    dasPayments: state.dasPayments,
  };
}

/** Returns the previous year during the filing season if the MEI was open in it, and otherwise null. */
export function selectYearToDeclare(state: RootState): number | null {
  const { openingDate } = selectProfile(state);
  const today = selectToday(state);
  const year = getYear(today) - 1;
  return isFilingSeason(today) && openingDate && getYear(openingDate) <= year ? year : null;
}
