import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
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
  return (
    <ChipRow>
      {[{ id: null, name: t('sales.allChannels') }, ...channels].map(({ id, name }) => (
        <Chip
          key={id ?? 'all'}
          role="radio"
          label={name}
          isSelected={id === channelId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
