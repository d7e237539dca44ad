import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { useStackNavigation } from '../../routes';

/** Says that `saleCount` sales have no cost, and opens the screen that fills them in. Renders nothing at zero. */
export function MissingCostNotice({ saleCount }: { saleCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  if (saleCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="amber"
      icon="help-circle-outline"
      title={t('sales.missingCost.title', { count: saleCount })}
      message={t('sales.missingCost.message')}
      onPress={() => navigation.navigate('MissingCosts')}
    />
  );
}
