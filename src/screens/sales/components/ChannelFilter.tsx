import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioChips } from '../../../components/ui/RadioChips';
import type { Channel } from '../../../domain/records';

interface ChannelFilterProps {
  channels: readonly Channel[];
  channelId: string | null;
  onChange(channelId: string | null): void;
}

export function ChannelFilter({ channels, channelId, onChange }: ChannelFilterProps): ReactNode {
  const { t } = useTranslation();
  if (channels.length === 0) {
    return null;
  }
  const options = [
    { value: null, label: t('sales.allChannels') },
    ...channels.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <RadioChips options={options} value={channelId} onPress={onChange} />;
}
