import type { ReportSources } from '../../domain/reports/period';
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
