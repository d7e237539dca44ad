import { CommonActions, getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { getMonth, type IsoDate } from '../../../domain/dates';
import type { RecordKind } from '../../../domain/storedData';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/session';
import { useStackNavigation, type StackRoutes } from '../../routes';

/** A tab without params shows the current period, and follows the clock. */
function buildTabParams(kind: RecordKind, date: IsoDate, today: IsoDate): StackRoutes['Tabs'] {
  const month = getMonth(date);
  const monthParams = month === getMonth(today) ? undefined : { month };
  switch (kind) {
    case 'sales':
      return { screen: 'Sales', params: monthParams };
    case 'expenses':
      return { screen: 'Expenses', params: date === today ? undefined : { date } };
    case 'withdrawals':
      return { screen: 'Treasury', params: monthParams };
    case 'refunds':
      return undefined;
  }
}

/** Returns a function that moves the screen below the form to `date`, if that screen lists records of `kind`. */
export function useShowSavedRecord(): (kind: RecordKind, date: IsoDate) => void {
  const navigation = useStackNavigation();
  const today = useAppSelector(selectToday);

  return (kind, date) => {
    const route = navigation.getState().routes.at(-2);
    const tabParams = buildTabParams(kind, date, today);
    if (route?.name === 'ExpenseEntries') {
      navigation.dispatch({ ...CommonActions.setParams({ date }), source: route.key });
    } else if (route && tabParams && getFocusedRouteNameFromRoute(route) === tabParams.screen) {
      navigation.dispatch({ ...CommonActions.setParams(tabParams), source: route.key });
    }
  };
}
