import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useStackNavigation } from '../../routes';

export function FirstSalePrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="plus"
      title={t('sales.first.title')}
      message={t('sales.first.message')}
      action={{
        label: t('sales.add'),
        onPress: () => navigation.navigate('RecordForm', { kind: 'sales' }),
      }}
    />
  );
}
