import { useTranslation } from 'react-i18next';
import type { Channel } from '../../../domain/records';
import { deleteChannel } from '../../../state/thunks/channels';
import { useConfirmedDeletion } from '../../records/hooks/useConfirmedDeletion';

export function useDeleteChannel(): (channel: Channel) => Promise<boolean> {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmedDeletion('channels');
  return channel =>
    confirmDeletion(t('channels.deleteMessage', { name: channel.name }), () =>
      deleteChannel(channel),
    );
}
