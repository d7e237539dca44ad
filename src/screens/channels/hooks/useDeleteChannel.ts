import { useTranslation } from 'react-i18next';
import { useSaveFeedback } from '../../../components/hooks/useSaveFeedback';
import { useConfirmation } from '../../../components/overlays/ConfirmationProvider';
import type { Channel } from '../../../domain/records';
import { useAppDispatch } from '../../../state/hooks';
import { deleteChannel } from '../../../state/thunks/channels';

/** Returns a function that deletes a channel after confirmation, and resolves whether it did. */
export function useDeleteChannel(): (channel: Channel) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirmAction } = useConfirmation();
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();

  return async channel => {
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      isDestructive: true,
      title: t('channels.deleteQuestion', { name: channel.name }),
      message: t('channels.deleteMessage'),
      confirmLabel: t('channels.delete'),
      cancelLabel: t('common.keep'),
    });
    if (isConfirmed) {
      reportSave(await dispatch(deleteChannel(channel)), t('channels.deleted'));
    }
    return isConfirmed;
  };
}
