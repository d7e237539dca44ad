import { endOfDay } from 'date-fns/endOfDay';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { toIsoDate } from '../../domain/dates';
import { useServices } from '../../platform/ServicesContext';
import { useAppDispatch } from '../../state/hooks';
import { todayChanged } from '../../state/slices/session';

/** Updates `session.today` at midnight and whenever the app's state changes. */
export function useTodayRefresh(): void {
  const { clock } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function refreshToday(): void {
      const now = clock.getNow();
      dispatch(todayChanged(toIsoDate(now)));
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(refreshToday, endOfDay(now).getTime() - now.getTime() + 1);
    }

    refreshToday();
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [clock, dispatch]);
}
