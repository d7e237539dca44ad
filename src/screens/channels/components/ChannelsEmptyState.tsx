import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useStackNavigation } from '../../routes';

export function ChannelsEmptyState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="storefront-outline"
      title={t('channels.empty.title')}
      message={t('channels.empty.message')}
      action={{ label: t('channels.add'), onPress: () => navigation.navigate('ChannelForm') }}
    />
  );
}
