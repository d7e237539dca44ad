import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform/ServicesContext';
import { presentToast } from '../overlays/toast';

/** Returns a function that reports the result of a commit, with `successTitle` when it is stored. */
export function useSaveFeedback(): (
  isStored: boolean,
  successTitle: string,
  successMessage?: string,
) => void {
  const { t } = useTranslation();
  const { haptics } = useServices();

  return (isStored, successTitle, successMessage) => {
    if (isStored) {
      haptics.triggerFeedback('success');
      presentToast('success', { title: successTitle, message: successMessage });
    } else {
      haptics.triggerFeedback('error');
      presentToast('error', {
        title: t('errors.writeFailed.title'),
        message: t('errors.writeFailed.message'),
      });
    }
  };
}
