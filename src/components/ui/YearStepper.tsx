import type { ReactNode } from 'react';
import { Stepper, type StepperProps } from './Stepper';

interface YearStepperProps extends Pick<StepperProps, 'variant'> {
  year: number;
  firstYear: number;
  lastYear: number;
  onChange(year: number): void;
}

export function YearStepper({
  year,
  firstYear,
  lastYear,
  variant,
  onChange,
}: YearStepperProps): ReactNode {
  return (
    <Stepper
      label={String(year)}
      unit="year"
      variant={variant}
      hasPrevious={year > firstYear}
      hasNext={year < lastYear}
      onStep={step => onChange(year + step)}
    />
  );
}
