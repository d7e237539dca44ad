import { useState, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { savePin } from '../../state/thunks/security';
import { RestoreFlow } from '../backup/RestoreFlow';
import { SecuritySteps } from './components/SecuritySteps';
import { SetupWizard } from './SetupWizard';
import { WelcomeScreen } from './WelcomeScreen';

/** Shown until the app has a profile and a PIN. */
export function SetupFlow(): ReactNode {
  const dispatch = useAppDispatch();
  const hasRestoredProfile = useAppSelector(state => state.profile !== null);
  const [step, setStep] = useState<'welcome' | 'wizard' | 'restore'>('welcome');
  const showWelcome = (): void => setStep('welcome');

  if (hasRestoredProfile) {
    return (
      <SecuritySteps
        previousStepCount={0}
        onComplete={(pin, biometricEnabled) => dispatch(savePin(pin, biometricEnabled))}
      />
    );
  }
  switch (step) {
    case 'welcome':
      return (
        <WelcomeScreen onStart={() => setStep('wizard')} onRestore={() => setStep('restore')} />
      );
    case 'wizard':
      return <SetupWizard onBack={showWelcome} />;
    case 'restore':
      return <RestoreFlow origin="welcome" onBack={showWelcome} />;
  }
}
