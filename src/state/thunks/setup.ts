import type { UnknownAction } from '@reduxjs/toolkit';
import type { Month } from '../../domain/dates';
import type { Profile } from '../../domain/records';
import { buildUndatedPayment } from '../../domain/tax/dasSchedule';
import { DEFAULT_MONTHLY_EXEMPTION } from '../../domain/tax/tables';
import { generateId } from '../../services/ids';
import { selectProfile } from '../selectors/profile';
import { dasPaymentsAdded } from '../slices/dasPayments';
import { profileCreated, profileUpdated } from '../slices/profile';
import type { AppThunk } from '../store';
import { commitActions } from './commit';
import { savePin } from './security';

export interface ProfileAnswers {
  profile: Pick<Profile, 'mode' | 'displayName' | 'activities'> & Partial<Profile>;
  /** The past reference months that the owner declared as paid. */
  paidDasMonths?: readonly Month[];
}

interface SetupAnswers extends ProfileAnswers {
  pin: string;
  biometricEnabled: boolean;
}

function buildPaymentsAction(profile: Profile, months: readonly Month[] = []): UnknownAction {
  return dasPaymentsAdded(months.map(month => buildUndatedPayment(profile, month)));
}

export function completeSetup(answers: SetupAnswers): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { services }) => {
    const profile: Profile = {
      id: generateId(),
      createdAt: services.clock.getNow().toISOString(),
      annualCeilingByYear: {},
      dasMonthlyAmountByYear: {},
      monthlyExemption: DEFAULT_MONTHLY_EXEMPTION,
      ...answers.profile,
    };
    return dispatch(
      savePin(
        answers.pin,
        answers.biometricEnabled,
        profileCreated(profile),
        buildPaymentsAction(profile, answers.paidDasMonths),
      ),
    );
  };
}

export function saveProfile(answers: ProfileAnswers): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const profile = { ...selectProfile(getState()), ...answers.profile };
    return dispatch(
      commitActions(profileUpdated(profile), buildPaymentsAction(profile, answers.paidDasMonths)),
    );
  };
}
