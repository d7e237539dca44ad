import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormat } from '../../../components/hooks/useMoneyFormat';
import { Text } from '../../../components/ui/Text';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectIncomeStatus } from '../../../state/selectors/limits';
import { selectCurrentMonth } from '../../../state/selectors/session';
import { useStackNavigation } from '../../routes';
import { useSaveLimit } from '../hooks/useSaveLimit';
import { getIncomeTone } from '../limitTone';
import { IncomeNote } from './IncomeNote';
import { LimitSummary } from './LimitSummary';
import { LinkCard } from './LinkCard';

export function IncomeCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const formatMoney = useMoneyFormat();
  const navigation = useStackNavigation();
  const saveLimit = useSaveLimit();
  const status = useAppSelector(state => selectIncomeStatus(state, selectCurrentMonth(state)));
  const { estimate } = status;

  const isLimitLegalExemption = status.limit === estimate?.legalExemption;
  const suggestion = estimate && {
    message: t('limits.income.legalExemption', { amount: formatMoney(estimate.legalExemption) }),
    actionLabel: t('limits.income.useAmount'),
    onPress: () => saveLimit({ monthlyExemption: estimate.legalExemption }),
  };

  return (
    <LinkCard
      suggestion={isLimitLegalExemption ? null : suggestion}
      onPress={() => navigation.navigate('IncomeLimit')}
    >
      <LimitSummary
        title={t('limits.income.cardTitle', { month: formatDate(status.month, 'month') })}
        progress={status}
        tone={getIncomeTone(status)}
      >
        {status.used !== 0 && <IncomeNote status={status} />}
        {isLimitLegalExemption && (
          <Text variant="caption" color="tertiary">
            {suggestion?.message}
          </Text>
        )}
      </LimitSummary>
    </LinkCard>
  );
}
