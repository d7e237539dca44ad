import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import { useAsyncAction } from '../../components/hooks/useAsyncAction';
import { useDiscardGuard } from '../../components/hooks/useDiscardGuard';
import { useSaveFeedback } from '../../components/hooks/useSaveFeedback';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectActiveChannels } from '../../state/selectors/channels';
import { addChannel, editChannel } from '../../state/thunks/channels';
import type { ScreenProps } from '../routes';
import { createChannelFormSchema, toChannelFormValues } from './channelForm';
import { ChannelFeeFields } from './components/ChannelFeeFields';
import { useDeleteChannel } from './hooks/useDeleteChannel';

const MAX_NAME_LENGTH = 60;

export function ChannelFormScreen({ route }: ScreenProps<'ChannelForm'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reportSave = useSaveFeedback();
  const confirmDeletion = useDeleteChannel();
  const channelId = route.params?.channelId;
  const channel = useAppSelector(state => state.channels.find(({ id }) => id === channelId));
  const otherChannels = useAppSelector(selectActiveChannels).filter(({ id }) => id !== channelId);
  const form = useForm({
    defaultValues: toChannelFormValues(channel),
    resolver: zodResolver(createChannelFormSchema(otherChannels)),
  });
  const { closeScreen } = useDiscardGuard(form.formState.isDirty);

  const [handleSave, isSaving] = useAsyncAction(
    form.handleSubmit(async input => {
      const isStored = await dispatch(channel ? editChannel(channel, input) : addChannel(input));
      reportSave(isStored, t('channels.saved'));
      closeScreen();
    }),
  );

  async function handleDelete(): Promise<void> {
    if (channel && (await confirmDeletion(channel))) {
      closeScreen();
    }
  }

  return (
    <StackScreen title={t(channel ? 'channels.form.editTitle' : 'channels.form.addTitle')}>
      <ScrollBody
        footer={<Button label={t('channels.save')} isLoading={isSaving} onPress={handleSave} />}
      >
        <Card>
          <TextField
            control={form.control}
            name="name"
            label={t('channels.form.name')}
            placeholder={t('channels.form.nameExample')}
            maxLength={MAX_NAME_LENGTH}
          />
        </Card>
        <ChannelFeeFields form={form} />
        {channel && (
          <Button
            variant="dangerText"
            icon="trash-can-outline"
            label={t('records.channels.delete')}
            onPress={handleDelete}
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
