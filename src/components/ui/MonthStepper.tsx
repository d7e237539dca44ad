import { useState, type ReactNode } from 'react';
import { shiftMonth } from '../../domain/dates';
import { capitalizeText } from '../../i18n/formatters';
import { useDateFormat } from '../../i18n/useDateFormat';
import { MonthSheet, type MonthChoiceProps } from '../overlays/MonthSheet';
import { Stepper, type StepperProps } from './Stepper';

/** Steps through months; its label opens a sheet to jump to any month. */
export function MonthStepper({
  variant,
  ...props
}: MonthChoiceProps & Pick<StepperProps, 'variant'>): ReactNode {
  const { month, firstMonth, lastMonth, onChange } = props;
  const { formatDate } = useDateFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Stepper
        label={capitalizeText(formatDate(month, 'monthYear'))}
        unit="month"
        variant={variant}
        hasPrevious={month > firstMonth}
        hasNext={month < lastMonth}
        onStep={step => onChange(shiftMonth(month, step))}
        onLabelPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <MonthSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
