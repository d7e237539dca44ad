import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormat } from '../../../components/hooks/useMoneyFormat';
import { Text } from '../../../components/ui/Text';
import type { Cents } from '../../../domain/money';

export function BeforeOpeningNote({ amount }: { amount: Cents }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  return (
    amount !== 0 && (
      <Text variant="caption" color="tertiary">
        {t('limits.ceiling.beforeOpening', { amount: formatMoney(amount) })}
      </Text>
    )
  );
}
