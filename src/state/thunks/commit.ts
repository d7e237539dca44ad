import type { UnknownAction } from '@reduxjs/toolkit';
import type { AppThunk } from '../store';

/** Dispatches `actions` and stores the resulting state in one commit. Resolves whether it is stored. */
export function commitActions(...actions: UnknownAction[]): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { commit }) => {
    actions.forEach(action => dispatch(action));
    return commit();
  };
}
