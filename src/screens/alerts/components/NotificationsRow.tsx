import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { useServices } from '../../../platform/ServicesContext';
import { useAppDispatch } from '../../../state/hooks';
import { disableNotifications, enableNotifications } from '../../../state/thunks/notifications';
import { useNotificationStatus } from '../hooks/useNotificationStatus';

export function NotificationsRow(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  const status = useNotificationStatus();

  // The system may still show its prompt: Android asks twice, and a restored phone has never asked.
  async function recoverPermission(): Promise<void> {
    if (!(await dispatch(enableNotifications()))) {
      await notifications.openSystemSettings();
    }
  }

  if (status === 'denied') {
    return (
      <ListRow
        icon="bell-off-outline"
        tone="amber"
        title={t('alerts.denied.title')}
        subtitle={t('alerts.denied.detail')}
        hasChevron
        onPress={recoverPermission}
      />
    );
  }
  return (
    <SwitchRow
      icon="bell-outline"
      tone="amber"
      title={t('alerts.setting.title')}
      subtitle={t('alerts.setting.detail')}
      isOn={status === 'on'}
      isDisabled={status === undefined}
      onChange={isOn => dispatch(isOn ? enableNotifications() : disableNotifications())}
    />
  );
}
