import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { EraseBody } from './components/EraseBody';

/** Erases without the PIN, from the lock and the recovery screen. */
export function TypedEraseScreen({ onBack }: { onBack(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('erase.title')} onBack={onBack}>
      <EraseBody />
    </StackScreen>
  );
}
