import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { PinGate } from '../lock/PinGate';
import { EraseBody } from './components/EraseBody';

export function EraseScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('erase.title')}>
      <PinGate reason={t('erase.pinReason')}>
        <EraseBody />
      </PinGate>
    </StackScreen>
  );
}
