import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { IconMessage } from '../../components/ui/IconMessage';
import { ReplaceDataOptions } from '../recovery/components/ReplaceDataOptions';

interface ForgotPinScreenProps {
  onBack(): void;
  /** Undefined when biometric unlock is off or unavailable. */
  onResetWithBiometrics?(): void;
  onRestore(): void;
  onErase(): void;
}

export function ForgotPinScreen({
  onBack,
  onResetWithBiometrics,
  onRestore,
  onErase,
}: ForgotPinScreenProps): ReactNode {
  const { t } = useTranslation();
  const variant = onResetWithBiometrics ? 'withBiometrics' : 'withoutBiometrics';
  return (
    <StackScreen title={t('lock.forgot.title')} onBack={onBack}>
      <ScrollBody>
        <IconMessage
          size="hero"
          icon="lock-question"
          tone="amber"
          title={t(`lock.forgot.${variant}.title`)}
          message={t(`lock.forgot.${variant}.message`)}
        />
        {onResetWithBiometrics && (
          <ListCard>
            <ListRow
              icon="fingerprint"
              tone="green"
              title={t('lock.forgot.reset')}
              subtitle={t('lock.forgot.resetDetail')}
              hasChevron
              onPress={onResetWithBiometrics}
            />
          </ListCard>
        )}
        <ReplaceDataOptions onRestore={onRestore} onErase={onErase} />
      </ScrollBody>
    </StackScreen>
  );
}
