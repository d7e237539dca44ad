import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { DeletableRow } from '../../components/lists/DeletableRow';
import { ListCard } from '../../components/lists/ListCard';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useAppSelector } from '../../state/hooks';
import { selectActiveChannels } from '../../state/selectors/channels';
import type { ScreenProps } from '../routes';
import { buildChannelRowProps } from './channelDisplay';
import { ChannelsEmptyState } from './components/ChannelsEmptyState';
import { useDeleteChannel } from './hooks/useDeleteChannel';

export function ChannelsScreen({ navigation }: ScreenProps<'Channels'>): ReactNode {
  const { t } = useTranslation();
  const channels = useAppSelector(selectActiveChannels);
  const confirmDeletion = useDeleteChannel();

  const addButton = (
    <Button
      icon="plus"
      label={t('channels.add')}
      onPress={() => navigation.navigate('ChannelForm')}
    />
  );

  return (
    <StackScreen title={t('channels.title')} subtitle={t('channels.subtitle')}>
      {channels.length === 0 ? (
        <ScrollBody>
          <ChannelsEmptyState />
        </ScrollBody>
      ) : (
        <ScrollBody footer={addButton}>
          <ListCard>
            {channels.map(channel => (
              <DeletableRow
                key={channel.id}
                {...buildChannelRowProps(channel, t)}
                recordId={channel.id}
                hasChevron
                onPress={() => navigation.navigate('ChannelForm', { channelId: channel.id })}
                onDelete={() => confirmDeletion(channel)}
              />
            ))}
          </ListCard>
          <Notice tone="neutral" message={t('channels.note')} />
        </ScrollBody>
      )}
    </StackScreen>
  );
}
