import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveFeedback } from '../components/hooks/useSaveFeedback';
import { useAppSelector } from '../state/hooks';

/** Shows a toast when a write fails, and another when its retry succeeds. */
export function WriteErrorNotifier(): null {
  const { t } = useTranslation();
  const reportSave = useSaveFeedback();
  const hasWriteError = useAppSelector(state => state.session.hasWriteError);
  const hadWriteErrorRef = useRef(false);

  useEffect(() => {
    if (hasWriteError !== hadWriteErrorRef.current) {
      hadWriteErrorRef.current = hasWriteError;
      reportSave(!hasWriteError, t('common.allSaved'));
    }
  }, [hasWriteError, reportSave, t]);

  return null;
}
