import type { Mode, Profile, Security } from '../../domain/records';
import type { RootState } from '../rootReducer';

/** For code that runs after setup. */
export function selectProfile(state: RootState): Profile {
  if (!state.profile) {
    throw new Error('state.profile is null before setup completes');
  }
  return state.profile;
}

export function selectMode(state: RootState): Mode {
  return selectProfile(state).mode;
}

/** For code that runs after a PIN was created. */
export function selectSecurity(state: RootState): Security {
  if (!state.security) {
    throw new Error('state.security is null before a PIN is created');
  }
  return state.security;
}
