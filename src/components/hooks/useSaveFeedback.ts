import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform/ServicesContext';
import { presentToast } from '../overlays/toast';

/** Returns a function that reports the result of a commit, with `successTitle` when it is stored. */
export function useSaveFeedback(): (isStored: boolean, successTitle: string) => void {
  const { t } = useTranslation();
  const { haptics } = useServices();

  return (isStored, successTitle) => {
    if (isStored) {
      haptics.triggerFeedback('success');
      presentToast('success', { title: successTitle });
    } else {
      haptics.triggerFeedback('error');
      presentToast('error', {
        title: t('errors.writeFailed.title'),
        message: t('errors.writeFailed.message'),
      });
    }
  };
}
