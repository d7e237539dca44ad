import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackgroundTimeout } from '../../components/hooks/useBackgroundTimeout';
import { StackScreen } from '../../components/layout/StackScreen';
import { NewPinPad } from '../../components/pin/NewPinPad';
import { useAppDispatch } from '../../state/hooks';
import { savePin } from '../../state/thunks/security';
import { RestoreFlow } from '../backup/RestoreFlow';
import { TypedEraseScreen } from '../erase/TypedEraseScreen';
import { ForgotPinScreen } from './ForgotPinScreen';
import { useBiometricUnlock } from './hooks/useBiometricUnlock';
import { LockScreen } from './LockScreen';

/** The lock and the ways past a forgotten PIN. */
export function LockFlow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const biometricUnlock = useBiometricUnlock();
  const [step, setStep] = useState<'pin' | 'forgot' | 'newPin' | 'restore' | 'erase'>('pin');
  const showOptions = (): void => setStep('forgot');
  // Whoever finds the new PIN step open could unlock the app.
  useBackgroundTimeout(() => step === 'newPin' && setStep('pin'));

  async function resetWithBiometrics(): Promise<void> {
    if (await biometricUnlock.authenticateOwner()) {
      setStep('newPin');
    }
  }

  switch (step) {
    case 'pin':
      return <LockScreen biometricUnlock={biometricUnlock} onForgotPin={showOptions} />;
    case 'forgot':
      return (
        <ForgotPinScreen
          onBack={() => setStep('pin')}
          onResetWithBiometrics={biometricUnlock.isUsable ? resetWithBiometrics : undefined}
          onRestore={() => setStep('restore')}
          onErase={() => setStep('erase')}
        />
      );
    case 'newPin':
      return (
        <StackScreen title={t('lock.newPin')} onBack={showOptions}>
          <NewPinPad onComplete={pin => dispatch(savePin(pin, true))} />
        </StackScreen>
      );
    case 'restore':
      return <RestoreFlow origin="lock" onBack={showOptions} />;
    case 'erase':
      return <TypedEraseScreen onBack={showOptions} />;
  }
}
