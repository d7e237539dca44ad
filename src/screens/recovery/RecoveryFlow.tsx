import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlainScreen } from '../../components/layout/PlainScreen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SectionTitle } from '../../components/lists/SectionTitle';
import { Button } from '../../components/ui/Button';
import { IconMessage } from '../../components/ui/IconMessage';
import { UnsupportedStorageVersionError } from '../../services/storage/manifest';
import { useAppSession } from '../../state/AppSessionContext';
import { RestoreFlow } from '../backup/RestoreFlow';
import { TypedEraseScreen } from '../erase/TypedEraseScreen';
import { ReplaceDataOptions } from './components/ReplaceDataOptions';

/** Shown when the stored data failed to load with `error`. There is no store. */
export function RecoveryFlow({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const { restartApp } = useAppSession();
  const [step, setStep] = useState<'options' | 'restore' | 'erase'>('options');
  const showOptions = (): void => setStep('options');

  if (step === 'restore') {
    return <RestoreFlow origin="recovery" onBack={showOptions} />;
  }
  if (step === 'erase') {
    return <TypedEraseScreen onBack={showOptions} />;
  }
  return (
    <PlainScreen>
      <ScrollBody isCentered>
        <IconMessage
          size="hero"
          icon="database-alert-outline"
          tone="amber"
          title={t('recovery.title')}
          message={t(
            error instanceof UnsupportedStorageVersionError
              ? 'recovery.newerVersion'
              : 'recovery.message',
          )}
        />
        <Button icon="refresh" label={t('common.tryAgain')} onPress={() => restartApp()} />
        <SectionTitle title={t('recovery.otherOptions')} />
        <ReplaceDataOptions onRestore={() => setStep('restore')} onErase={() => setStep('erase')} />
      </ScrollBody>
    </PlainScreen>
  );
}
