import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasAlert, type Alert } from '../../domain/tax/alerts';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectActiveAlerts, selectPendingAlert } from '../../state/selectors/alerts';
import { selectIsLocked, selectToday } from '../../state/selectors/session';
import { raiseAlert } from '../../state/thunks/alerts';
import { AlertBanner } from './components/AlertBanner';
import { useIsAppActive } from './hooks/useIsAppActive';
import { describeAlert } from './notificationText';

/**
 * Raises pending alerts one at a time, and only while the owner can see the app. An alert is logged when its banner
 * first shows; a banner that the lock or the background interrupts shows again afterwards.
 */
export function AlertPresenter(): ReactNode {
  const { i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const isLocked = useAppSelector(selectIsLocked);
  const isAppVisible = useIsAppActive() && !isLocked;
  const pendingAlert = useAppSelector(selectPendingAlert);
  const [currentAlert, setCurrentAlert] = useState<Alert | null>(null);

  // A payment, a mode switch or a new period can end the condition while its banner shows.
  const isObsolete = useAppSelector(
    state => currentAlert !== null && !hasAlert(selectActiveAlerts(state), currentAlert),
  );
  if (isObsolete) {
    setCurrentAlert(null);
  }

  useEffect(() => {
    if (isAppVisible && pendingAlert && !currentAlert) {
      setCurrentAlert(pendingAlert);
      dispatch(raiseAlert(pendingAlert, describeAlert(pendingAlert, today, i18n)));
    }
  }, [isAppVisible, pendingAlert, currentAlert, today, i18n, dispatch]);

  if (!isAppVisible || !currentAlert) {
    return null;
  }
  return <AlertBanner alert={currentAlert} onDismiss={() => setCurrentAlert(null)} />;
}
