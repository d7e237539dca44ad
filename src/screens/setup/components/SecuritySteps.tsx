import { useState, type ReactNode } from 'react';
import { NewPinPad } from '../../../components/pin/NewPinPad';
import { PermissionsStep } from './PermissionsStep';
import { StepScreen } from './StepScreen';

export const SECURITY_STEP_COUNT = 2;

interface SecurityStepsProps {
  previousStepCount: number;
  onBack?(): void;
  onComplete(pin: string, biometricEnabled: boolean): Promise<unknown>;
}

/** The last steps of setup and of a restore: the PIN, then biometrics. */
export function SecuritySteps({
  previousStepCount,
  onBack,
  onComplete,
}: SecurityStepsProps): ReactNode {
  const [pin, setPin] = useState<string | null>(null);
  const stepCount = previousStepCount + SECURITY_STEP_COUNT;

  return pin === null ? (
    <StepScreen stepNumber={stepCount - 1} stepCount={stepCount} onBack={onBack}>
      <NewPinPad onComplete={setPin} />
    </StepScreen>
  ) : (
    <StepScreen stepNumber={stepCount} stepCount={stepCount} onBack={() => setPin(null)}>
      <PermissionsStep onFinish={biometricEnabled => onComplete(pin, biometricEnabled)} />
    </StepScreen>
  );
}
