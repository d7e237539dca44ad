import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { TabScreen } from '../../components/layout/TabScreen';
import { GroupedList } from '../../components/lists/GroupedList';
import { SectionTitle } from '../../components/lists/SectionTitle';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { groupBy, listRecords, sortNewestFirst } from '../../domain/collection';
import { computeTreasury } from '../../domain/treasury';
import { formatMoney } from '../../i18n/formatters';
import { useAppSelector } from '../../state/hooks';
import { selectCurrentMonth } from '../../state/selectors/session';
import { selectTotalsOfMonths } from '../../state/selectors/totals';
import {
  selectPeriodMonths,
  TREASURY_PERIODS,
  type TreasuryPeriod,
} from '../../state/selectors/treasury';
import { MissingCostNotice } from '../import/components/MissingCostNotice';
import { LedgerPeriodStepper } from '../records/components/LedgerPeriodStepper';
import type { TabRoutes } from '../routes';
import { AllocationCard } from './components/AllocationCard';
import { CalculationSheet } from './components/CalculationSheet';
import { ReserveCards } from './components/ReserveCards';
import { WithdrawableCard } from './components/WithdrawableCard';
import { WithdrawalRow } from './components/WithdrawalRow';

export function TreasuryScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Treasury'>): ReactNode {
  const { t } = useTranslation();
  const currentMonth = useAppSelector(selectCurrentMonth);
  const [period, setPeriod] = useState<TreasuryPeriod>('month');
  const [isCalculationOpen, setIsCalculationOpen] = useState(false);
  const month = route.params?.month ?? currentMonth;

  const months = useAppSelector(state => selectPeriodMonths(state, period, month), shallowEqual);
  const totals = useAppSelector(state => selectTotalsOfMonths(state, months));
  const treasury = computeTreasury(totals);
  const withdrawals = useAppSelector(state => state.withdrawals);
  const groups = useMemo(
    () => groupBy(sortNewestFirst(listRecords(withdrawals, months)), () => 'withdrawals'),
    [withdrawals, months],
  );
  const periodOptions = TREASURY_PERIODS.map(value => ({
    value,
    label: t(`common.periods.${value}`),
  }));

  const actions = (
    <>
      <IconButton
        icon="help-circle-outline"
        label={t('treasury.calculation.title')}
        onPress={() => setIsCalculationOpen(true)}
      />
      <SegmentedControl
        isCompact
        label={t('common.period')}
        options={periodOptions}
        value={period}
        onChange={setPeriod}
      />
    </>
  );

  const header = (
    <>
      {period !== 'all' && (
        <LedgerPeriodStepper
          unit={period}
          month={month}
          onChange={nextMonth =>
            navigation.setParams({ month: nextMonth === currentMonth ? undefined : nextMonth })
          }
        />
      )}
      <WithdrawableCard treasury={treasury} month={period === 'month' ? month : null} />
      <MissingCostNotice saleCount={totals.missingCostCount} />
      <ReserveCards treasury={treasury} hasMissingCosts={totals.missingCostProceeds > 0} />
      <AllocationCard treasury={treasury} />
    </>
  );

  return (
    <TabScreen title={t('common.tabs.Treasury')} actions={actions}>
      <GroupedList
        groups={groups}
        header={header}
        emptyState={
          <Notice tone="neutral" icon="arrow-top-right" message={t('treasury.noWithdrawals')} />
        }
        renderTitle={() => (
          <SectionTitle
            title={t('treasury.withdrawals')}
            detail={formatMoney(treasury.withdrawals)}
          />
        )}
        renderRow={withdrawal => <WithdrawalRow withdrawal={withdrawal} />}
      />
      {isCalculationOpen && (
        <CalculationSheet totals={totals} onClose={() => setIsCalculationOpen(false)} />
      )}
    </TabScreen>
  );
}
