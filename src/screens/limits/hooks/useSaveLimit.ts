import { useTranslation } from 'react-i18next';
import { useSaveFeedback } from '../../../components/hooks/useSaveFeedback';
import type { Profile } from '../../../domain/records';
import { useAppDispatch } from '../../../state/hooks';
import { profileUpdated } from '../../../state/slices/profile';
import { commitActions } from '../../../state/thunks/commit';

export type LimitChanges = Pick<Profile, 'annualCeilingByYear'> | Pick<Profile, 'monthlyExemption'>;

export function useSaveLimit(): (changes: LimitChanges) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();
  return async changes =>
    reportSave(await dispatch(commitActions(profileUpdated(changes))), t('limits.saved'));
}
