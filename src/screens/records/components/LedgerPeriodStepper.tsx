import type { ReactNode } from 'react';
import { MonthStepper } from '../../../components/ui/MonthStepper';
import { YearStepper } from '../../../components/ui/YearStepper';
import { buildMonth, getYear, type Month } from '../../../domain/dates';
import { useAppSelector } from '../../../state/hooks';
import { selectFirstMonth } from '../../../state/selectors/records';
import { selectCurrentMonth } from '../../../state/selectors/session';

interface LedgerPeriodStepperProps {
  unit: 'month' | 'year';
  /** With `unit` year, any month of the selected year. */
  month: Month;
  onChange(month: Month): void;
}

/** Steps through the months or years from the first record to today. */
export function LedgerPeriodStepper({
  unit,
  month,
  onChange,
}: LedgerPeriodStepperProps): ReactNode {
  const firstMonth = useAppSelector(selectFirstMonth);
  const currentMonth = useAppSelector(selectCurrentMonth);
  const currentYear = getYear(currentMonth);

  if (unit === 'month') {
    return (
      <MonthStepper
        month={month}
        firstMonth={firstMonth}
        lastMonth={currentMonth}
        onChange={onChange}
      />
    );
  }
  return (
    <YearStepper
      year={getYear(month)}
      firstYear={getYear(firstMonth)}
      lastYear={currentYear}
      onChange={year => onChange(year === currentYear ? currentMonth : buildMonth(year, 12))}
    />
  );
}
