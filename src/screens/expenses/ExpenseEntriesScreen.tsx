import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../components/icons';
import { StackScreen } from '../../components/layout/StackScreen';
import { GroupedList } from '../../components/lists/GroupedList';
import { MonthTitle } from '../../components/lists/MonthTitle';
import { EmptyState } from '../../components/ui/EmptyState';
import { MetricTile } from '../../components/ui/MetricTile';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { groupByMonthNewestFirst } from '../../domain/collection';
import { getYear } from '../../domain/dates';
import { EXPENSE_PERIODS, filterByCategory, type ExpensePeriod } from '../../domain/expenseTable';
import { sumAmounts } from '../../domain/money';
import { useDateFormat } from '../../i18n/useDateFormat';
import { useAppSelector } from '../../state/hooks';
import { selectExpensesByPeriod } from '../../state/selectors/expenses';
import type { ScreenProps } from '../routes';
import { ExpenseRow } from './components/ExpenseRow';

export function ExpenseEntriesScreen({
  route,
  navigation,
}: ScreenProps<'ExpenseEntries'>): ReactNode {
  const { category, date } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const expensesByPeriod = useAppSelector(state => selectExpensesByPeriod(state, date));
  const [period, setPeriod] = useState<ExpensePeriod>(
    filterByCategory(expensesByPeriod.month, category).length > 0 ? 'month' : 'year',
  );
  const expenses = useMemo(
    () => filterByCategory(expensesByPeriod[period], category),
    [expensesByPeriod, period, category],
  );
  const groups = useMemo(() => groupByMonthNewestFirst(expenses), [expenses]);

  const periodName = {
    day: formatDate(date, 'long'),
    month: formatDate(date, 'monthYear'),
    year: getYear(date),
  }[period];
  const periodOptions = EXPENSE_PERIODS.map(value => ({
    value,
    label: t(`common.periods.${value}`),
  }));
  const icon = category ? CATEGORY_ICONS[category] : 'receipt-text-outline';

  function openForm(): void {
    navigation.navigate(
      'RecordForm',
      category === 'refunds'
        ? { kind: 'refunds' }
        : { kind: 'expenses', category: category ?? undefined },
    );
  }

  return (
    <StackScreen
      title={category ? t(`expenses.categories.${category}`) : t('expenses.all')}
      action={{ icon: 'plus', label: t('common.add'), onPress: openForm }}
      headerContent={
        <SegmentedControl
          variant="gradient"
          label={t('common.period')}
          options={periodOptions}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <GroupedList
        groups={groups}
        header={
          expenses.length > 0 && (
            <MetricTile
              icon={icon}
              tone="red"
              label={t('expenses.periodTotal', { period: periodName })}
              value={sumAmounts(expenses)}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={icon}
            title={t('expenses.noEntries.title')}
            message={t('expenses.noEntries.message', { period: periodName })}
            action={{
              label: t(category === 'refunds' ? 'refunds.add' : 'expenses.add'),
              onPress: openForm,
            }}
          />
        }
        renderTitle={(month, records) => <MonthTitle month={month} records={records} />}
        renderRow={expense => <ExpenseRow expense={expense} />}
      />
    </StackScreen>
  );
}
