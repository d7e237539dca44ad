import { getMonth, getYear, type IsoDate, type Month } from '../../domain/dates';
import type { RootState } from '../rootReducer';

export function selectToday(state: RootState): IsoDate {
  return state.session.today;
}

export function selectCurrentMonth(state: RootState): Month {
  return getMonth(state.session.today);
}

export function selectCurrentYear(state: RootState): number {
  return getYear(state.session.today);
}

export function selectIsLocked(state: RootState): boolean {
  return state.session.isLocked;
}
