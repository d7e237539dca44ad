import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TabScreen } from '../../components/layout/TabScreen';
import { SectionTitle } from '../../components/lists/SectionTitle';
import { Notice } from '../../components/ui/Notice';
import { useAppSelector } from '../../state/hooks';
import {
  selectExpensesByPeriod,
  selectExpenseTable,
  selectSaleDeductionTable,
} from '../../state/selectors/expenses';
import { selectToday } from '../../state/selectors/session';
import { RefundsLink } from '../refunds/components/RefundsLink';
import { useStackNavigation, type TabRoutes } from '../routes';
import { DayStepper } from './components/DayStepper';
import { ExpenseTable } from './components/ExpenseTable';

export function ExpensesScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Expenses'>): ReactNode {
  const { t } = useTranslation();
  const stackNavigation = useStackNavigation();
  const today = useAppSelector(selectToday);
  const date = route.params?.date ?? today;
  const expenseRows = useAppSelector(state => selectExpenseTable(state, date));
  const deductionRows = useAppSelector(state => selectSaleDeductionTable(state, date));
  const isYearEmpty = useAppSelector(
    state => selectExpensesByPeriod(state, date).year.length === 0,
  );

  return (
    <TabScreen title={t('common.tabs.Expenses')} actions={<RefundsLink />}>
      <ScrollBody>
        <DayStepper
          date={date}
          today={today}
          onChange={nextDate =>
            navigation.setParams({ date: nextDate === today ? undefined : nextDate })
          }
        />
        {isYearEmpty && (
          <Notice
            tone="green"
            icon="plus-circle-outline"
            title={t('expenses.add')}
            message={t('expenses.emptyYear')}
            onPress={() => stackNavigation.navigate('RecordForm', { kind: 'expenses' })}
          />
        )}
        <ExpenseTable
          rows={expenseRows}
          onRowPress={category => stackNavigation.navigate('ExpenseEntries', { category, date })}
        />
        <SectionTitle title={t('expenses.deductedInSales')} />
        <ExpenseTable rows={deductionRows} />
        <Notice tone="neutral" message={t('expenses.deductedNote')} />
      </ScrollBody>
    </TabScreen>
  );
}
