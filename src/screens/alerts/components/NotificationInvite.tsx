import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { presentToast } from '../../../components/overlays/toast';
import { Notice } from '../../../components/ui/Notice';
import { useAppDispatch } from '../../../state/hooks';
import { enableNotifications } from '../../../state/thunks/notifications';
import { useNotificationStatus } from '../hooks/useNotificationStatus';

/** Explains what notifications do for `topic`, and asks for the permission on a press. Renders nothing once asked. */
export function NotificationInvite({ topic }: { topic: 'das' | 'limit' }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useNotificationStatus();

  const [handlePress] = useAsyncAction(async () => {
    if (await dispatch(enableNotifications())) {
      presentToast('success', { title: t('alerts.enabled') });
    } else {
      presentToast('warning', {
        title: t('alerts.denied.title'),
        message: t('alerts.bannersOnly'),
      });
    }
  });

  if (status !== 'notAsked') {
    return null;
  }
  return (
    <Notice
      tone="indigo"
      icon="bell-outline"
      title={t(`alerts.invite.${topic}.title`)}
      message={t(`alerts.invite.${topic}.message`)}
      onPress={handlePress}
    />
  );
}
