import { useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PinPadProps } from '../../../components/pin/PinPad';
import { countRemainingAttempts, getRemainingLockoutMs } from '../../../domain/lockout';
import { useServices } from '../../../platform/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectSecurity } from '../../../state/selectors/profile';
import { clampLockout, verifyPin } from '../../../state/thunks/security';

const SECOND_MS = 1_000;

/** Formats `durationMs` as `m:ss`, rounding up. */
function formatCountdown(durationMs: number): string {
  const secondCount = Math.ceil(durationMs / SECOND_MS);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** Returns the props of a `PinPad` that checks the owner's PIN on its last digit and enforces the lockout. */
export function usePinEntry(onVerified: () => void): PinPadProps {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const dispatch = useAppDispatch();
  const security = useAppSelector(selectSecurity);
  const [pin, setPin] = useState('');
  const [isRejected, setIsRejected] = useState(false);
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingMs = getRemainingLockoutMs(security, clock.getNow());
  const isBlocked = remainingMs > 0;

  useEffect(() => {
    if (!isBlocked) {
      return undefined;
    }
    const timer = setInterval(() => {
      dispatch(clampLockout());
      requestRender();
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [dispatch, isBlocked]);

  async function handleChange(nextPin: string): Promise<void> {
    const isVerifying = pin.length === security.pinLength;
    if (isVerifying) {
      return;
    }
    setPin(nextPin);
    setIsRejected(false);
    if (nextPin.length < security.pinLength) {
      return;
    }
    if (await dispatch(verifyPin(nextPin))) {
      onVerified();
    } else {
      haptics.triggerFeedback('error');
      setPin('');
      setIsRejected(true);
    }
  }

  function getError(): string | undefined {
    if (isBlocked && pin === '') {
      return t('pin.blocked', { time: formatCountdown(remainingMs) });
    }
    const count = countRemainingAttempts(security);
    return isRejected && count > 0 ? t('pin.wrong', { count }) : undefined;
  }

  return {
    pin,
    dotCount: security.pinLength,
    error: getError(),
    isDisabled: isBlocked,
    onChange: handleChange,
  };
}
