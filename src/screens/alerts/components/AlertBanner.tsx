import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { presentBanner } from '../../../components/overlays/toast';
import { getYear } from '../../../domain/dates';
import type { Alert } from '../../../domain/tax/alerts';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/session';
import { useStackNavigation } from '../../routes';
import { describeAlert } from '../notificationText';

/** Shows the banner of `alert` while it is mounted. A press opens the screen that explains the alert. */
export function AlertBanner({ alert, onDismiss }: { alert: Alert; onDismiss(): void }): null {
  const { i18n } = useTranslation();
  const navigation = useStackNavigation();
  const { title, body } = describeAlert(alert, useAppSelector(selectToday), i18n);
  const handleDismiss = useEffectEvent(onDismiss);

  const openDetails = useEffectEvent(() => {
    switch (alert.kind) {
      case 'dasDue':
        return navigation.navigate('DasGuide', { year: getYear(alert.period) });
      case 'ceiling80':
      case 'ceiling100':
        return navigation.navigate('Ceiling');
      case 'exempt80':
      case 'exempt100':
      case 'taxDue':
        return navigation.navigate('IncomeLimit');
    }
  });

  useEffect(
    () =>
      presentBanner({
        title,
        message: body,
        onPress: () => openDetails(),
        onDismiss: () => handleDismiss(),
      }),
    [title, body],
  );

  return null;
}
