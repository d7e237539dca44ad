import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { ListCard } from '../../../components/lists/ListCard';
import { Button } from '../../../components/ui/Button';
import { IconMessage } from '../../../components/ui/IconMessage';
import { NotificationsRow } from '../../alerts/components/NotificationsRow';
import { BiometricsRow } from '../../lock/components/BiometricsRow';

export function PermissionsStep({
  onFinish,
}: {
  onFinish(biometricEnabled: boolean): Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useState(false);
  const [handleFinish, isFinishing] = useAsyncAction(() => onFinish(isEnabled));

  return (
    <ScrollBody
      isCentered
      footer={<Button label={t('setup.finish')} isLoading={isFinishing} onPress={handleFinish} />}
    >
      <IconMessage
        size="hero"
        icon="cellphone-check"
        tone="green"
        title={t('setup.permissions.title')}
        message={t('setup.permissions.message')}
      />
      <ListCard>
        <BiometricsRow isEnabled={isEnabled} onChange={setIsEnabled} />
        <NotificationsRow />
      </ListCard>
    </ScrollBody>
  );
}
