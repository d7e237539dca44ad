import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormat } from '../../../components/hooks/useMoneyFormat';
import { RichText } from '../../../components/ui/RichText';
import type { IncomeStatus } from '../../../domain/tax/incomeStatus';

/** Says where the month stands against the owner's limit, and then what the estimate says about tax. */
export function IncomeNote({ status }: { status: IncomeStatus }): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormat();
  const { excess, remaining, estimate, tax } = status;

  const sentences = [
    excess > 0
      ? t('limits.income.exceeded', { amount: formatMoney(excess) })
      : t('limits.income.remainingAmount', { amount: formatMoney(remaining) }),
  ];
  if (tax > 0) {
    sentences.push(t('limits.income.taxEstimate', { amount: formatMoney(tax) }));
  } else if (estimate && excess > 0) {
    sentences.push(t('limits.income.noTax'));
  }

  return (
    <RichText variant="note" color={tax > 0 ? 'red' : 'secondary'}>
      {sentences.join(' ')}
    </RichText>
  );
}
