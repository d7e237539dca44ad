import type { UnknownAction } from '@reduxjs/toolkit';
import { createLockout, getLockoutDurationMs, getRemainingLockoutMs } from '../../domain/lockout';
import { createPinCredential, isCorrectPin } from '../../services/crypto/pin';
import { selectSecurity } from '../selectors/profile';
import { pinCreated, securityUpdated } from '../slices/security';
import { appUnlocked } from '../slices/session';
import type { AppThunk } from '../store';
import { commitActions } from './commit';

/** Sets a new PIN, clears any lockout and unlocks the app. `otherActions` are stored in the same commit. */
export function savePin(
  pin: string,
  biometricEnabled: boolean,
  ...otherActions: UnknownAction[]
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const credential = await createPinCredential(services.crypto, pin);
    return dispatch(
      commitActions(
        appUnlocked(),
        pinCreated({ ...credential, biometricEnabled, failedAttempts: 0 }),
        ...otherActions,
      ),
    );
  };
}

/** Resolves whether `pin` is accepted. A failure is stored first, so closing the app does not reset the count. */
export function verifyPin(pin: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const security = selectSecurity(getState());
    if (getRemainingLockoutMs(security, services.clock.getNow()) > 0) {
      return false;
    }
    const isCorrect = await isCorrectPin(services.crypto, pin, security);
    const failedAttempts = isCorrect ? 0 : security.failedAttempts + 1;
    await dispatch(setFailedAttempts(failedAttempts));
    return isCorrect;
  };
}

export function setFailedAttempts(failedAttempts: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (failedAttempts !== selectSecurity(getState()).failedAttempts) {
      await dispatch(
        commitActions(securityUpdated(createLockout(failedAttempts, services.clock.getNow()))),
      );
    }
  };
}

/** Restarts the lockout when the clock was set back, which would otherwise extend it by the same amount. */
export function clampLockout(): AppThunk {
  return (dispatch, getState, { services }) => {
    const security = selectSecurity(getState());
    const now = services.clock.getNow();
    if (getRemainingLockoutMs(security, now) > getLockoutDurationMs(security.failedAttempts)) {
      dispatch(securityUpdated(createLockout(security.failedAttempts, now)));
    }
  };
}
