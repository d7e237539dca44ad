import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../components/hooks/useAsyncAction';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { presentToast } from '../../../components/overlays/toast';
import { Button } from '../../../components/ui/Button';
import { IconMessage } from '../../../components/ui/IconMessage';
import { Notice } from '../../../components/ui/Notice';
import { useServices } from '../../../platform/ServicesContext';
import { eraseAllData } from '../../../services/storage/eraseAllData';
import { useAppSession } from '../../../state/AppSessionContext';
import { TypedConfirmation } from './TypedConfirmation';

export function EraseBody(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { database, restartApp } = useAppSession();
  const [isConfirmed, setIsConfirmed] = useState(false);

  const [handleErase, isErasing] = useAsyncAction(async () => {
    try {
      await eraseAllData(services, database?.engine ?? null);
      restartApp();
    } catch {
      presentToast('error', { title: t('erase.failed.title'), message: t('erase.failed.message') });
    }
  });

  return (
    <ScrollBody
      footer={
        <>
          <TypedConfirmation onChange={setIsConfirmed} />
          <Button
            variant="danger"
            label={t('erase.confirm')}
            isDisabled={!isConfirmed}
            isLoading={isErasing}
            onPress={handleErase}
          />
        </>
      }
    >
      <IconMessage
        size="hero"
        icon="trash-can-outline"
        tone="red"
        title={t('erase.heading')}
        message={t('erase.message')}
      />
      <Notice tone="blue" message={t('erase.backupNote')} />
    </ScrollBody>
  );
}
