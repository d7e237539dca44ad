import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { StackScreen } from '../../components/layout/StackScreen';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { getYear } from '../../domain/dates';
import { useAppSelector } from '../../state/hooks';
import { selectIncomeStatus } from '../../state/selectors/limits';
import { selectCurrentMonth } from '../../state/selectors/session';
import { NotificationInvite } from '../alerts/components/NotificationInvite';
import { LedgerPeriodStepper } from '../records/components/LedgerPeriodStepper';
import type { ScreenProps } from '../routes';
import { ExemptionCard } from './components/ExemptionCard';
import { IncomeMonths } from './components/IncomeMonths';
import { IncomeNote } from './components/IncomeNote';
import { IncomeTaxCard } from './components/IncomeTaxCard';
import { LimitSummary } from './components/LimitSummary';
import { MonthlyLimitSheet } from './components/MonthlyLimitSheet';
import { getIncomeTone } from './limitTone';

export function IncomeLimitScreen({ route }: ScreenProps<'IncomeLimit'>): ReactNode {
  const { t } = useTranslation();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const [month, setMonth] = useState(route.params?.month ?? currentMonth);
  const [isEditing, setIsEditing] = useState(false);
  const status = useAppSelector(state => selectIncomeStatus(state, month));
  const { estimate } = status;

  return (
    <StackScreen
      title={t('limits.income.title')}
      action={{
        icon: 'pencil-outline',
        label: t('limits.edit'),
        onPress: () => setIsEditing(true),
      }}
    >
      <ScrollBody>
        <LedgerPeriodStepper unit="month" month={month} onChange={setMonth} />
        <Card>
          <LimitSummary
            size="large"
            title={t('limits.income.monthIncome')}
            progress={status}
            tone={getIncomeTone(status)}
          >
            <IncomeNote status={status} />
          </LimitSummary>
        </Card>
        {estimate ? (
          <>
            <ExemptionCard
              estimate={estimate}
              isOffered={month === currentMonth && estimate.legalExemption !== status.limit}
            />
            <IncomeTaxCard status={status} estimate={estimate} />
          </>
        ) : (
          <Notice tone="neutral" message={t('limits.tax.unavailable')} />
        )}
        <NotificationInvite topic="limit" />
        <IncomeMonths year={getYear(month)} />
      </ScrollBody>
      {isEditing && <MonthlyLimitSheet onClose={() => setIsEditing(false)} />}
    </StackScreen>
  );
}
