import { useAppStore } from '../../../state/hooks';
import { selectIsLocked } from '../../../state/selectors/session';
import { useStackNavigation } from '../../routes';

/** Returns a check for slow work, whose result must open nothing above the lock or another screen. */
export function useIsScreenVisible(): () => boolean {
  const store = useAppStore();
  const navigation = useStackNavigation();
  return () => navigation.isFocused() && !selectIsLocked(store.getState());
}
