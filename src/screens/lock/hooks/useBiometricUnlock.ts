import { useEffect, useEffectEvent, useRef } from 'react';
import { getRemainingLockoutMs } from '../../../domain/lockout';
import { useServices } from '../../../platform/ServicesContext';
import type { IconName } from '../../../components/ui/Icon';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectSecurity } from '../../../state/selectors/profile';
import { appUnlocked } from '../../../state/slices/session';
import { setFailedAttempts } from '../../../state/thunks/security';
import { useBiometrics } from './useBiometrics';

export interface BiometricUnlock {
  isUsable: boolean;
  icon: IconName;
  /** Prompts and resolves whether the owner was recognized. */
  authenticateOwner(): Promise<boolean>;
  unlockWithBiometrics(): Promise<void>;
  unlockAfterPin(): void;
}

/** Offers the biometric prompt once per lock, and again on request. */
export function useBiometricUnlock(): BiometricUnlock {
  const { biometrics, clock } = useServices();
  const { isAvailable, icon, prompt } = useBiometrics();
  const dispatch = useAppDispatch();
  const security = useAppSelector(selectSecurity);
  const isInvalidatedRef = useRef(false);
  const isUsable = security.biometricEnabled && isAvailable === true;

  async function authenticateOwner(): Promise<boolean> {
    const result = await biometrics.authenticate(prompt);
    isInvalidatedRef.current = result === 'invalidated';
    return result === 'success';
  }

  async function unlockWithBiometrics(): Promise<void> {
    if (getRemainingLockoutMs(security, clock.getNow()) === 0 && (await authenticateOwner())) {
      dispatch(appUnlocked());
      await dispatch(setFailedAttempts(0));
    }
  }

  function unlockAfterPin(): void {
    dispatch(appUnlocked());
    if (isInvalidatedRef.current) {
      // The enrolment changed, and the PIN has just proved that this is the owner.
      biometrics.enable(prompt);
    }
  }

  const promptOnce = useEffectEvent(unlockWithBiometrics);
  useEffect(() => {
    if (isUsable) {
      promptOnce();
    }
  }, [isUsable]);

  return { isUsable, icon, authenticateOwner, unlockWithBiometrics, unlockAfterPin };
}
