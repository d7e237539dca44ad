import { createSelector } from '@reduxjs/toolkit';
import {
  hasAlert,
  listCeilingAlerts,
  listDasAlerts,
  listIncomeAlerts,
  type Alert,
} from '../../domain/tax/alerts';
import type { RootState } from '../rootReducer';
import { selectDasSources } from './das';
import { selectCeilingStatus, selectIncomeStatus } from './limits';
import { selectMode } from './profile';
import { selectCurrentMonth, selectCurrentYear } from './session';

const selectDasAlerts = createSelector([selectDasSources], listDasAlerts);

const selectMeiAlerts = createSelector(
  [(state: RootState) => selectCeilingStatus(state, selectCurrentYear(state)), selectDasAlerts],
  (ceilingStatus, dasAlerts) =>
    ceilingStatus ? [...listCeilingAlerts(ceilingStatus), ...dasAlerts] : [],
);

const selectCpfAlerts = createSelector(
  [(state: RootState) => selectIncomeStatus(state, selectCurrentMonth(state))],
  listIncomeAlerts,
);

/** Returns the alerts of the current mode and period whose condition holds, logged or not. */
export function selectActiveAlerts(state: RootState): Alert[] {
  return selectMode(state) === 'MEI' ? selectMeiAlerts(state) : selectCpfAlerts(state);
}

/** Returns the first active alert that is not in the log. */
export function selectPendingAlert(state: RootState): Alert | undefined {
  return selectActiveAlerts(state).find(alert => !hasAlert(state.alertLog, alert));
}
