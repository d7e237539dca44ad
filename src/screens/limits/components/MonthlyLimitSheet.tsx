import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectIncomeStatus } from '../../../state/selectors/limits';
import { selectCurrentMonth } from '../../../state/selectors/session';
import { LimitSheet } from './LimitSheet';

export function MonthlyLimitSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const status = useAppSelector(state => selectIncomeStatus(state, selectCurrentMonth(state)));
  return (
    <LimitSheet
      label={t('profile.limit.CPF')}
      hint={t('limits.income.limitHint')}
      limit={status.limit}
      legalLimit={status.estimate?.legalExemption}
      buildChanges={monthlyExemption => ({ monthlyExemption })}
      onClose={onClose}
    />
  );
}
