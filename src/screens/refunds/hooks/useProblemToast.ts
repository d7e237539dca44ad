import { useTranslation } from 'react-i18next';
import { presentToast } from '../../../components/overlays/toast';

/** Returns a function that reports a failure to store or open an attachment. */
export function useProblemToast(): (problem: 'writeFailed' | 'missing' | 'openFailed') => void {
  const { t } = useTranslation();
  return problem =>
    presentToast('error', {
      title: t(`refunds.problems.${problem}.title`),
      message: t(`refunds.problems.${problem}.message`),
    });
}
