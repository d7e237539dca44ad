import type { Profile } from '../../domain/records';
import { DEFAULT_MONTHLY_EXEMPTION } from '../../domain/tax/tables';
import { generateId } from '../../services/ids';
import { profileCreated } from '../slices/profile';
import type { AppThunk } from '../store';
import { savePin } from './security';

export type ProfileInput = Pick<Profile, 'mode' | 'displayName' | 'activities'> & Partial<Profile>;

interface SetupAnswers {
  profile: ProfileInput;
  pin: string;
  biometricEnabled: boolean;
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
    return dispatch(savePin(answers.pin, answers.biometricEnabled, profileCreated(profile)));
  };
}
