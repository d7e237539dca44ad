import type { ReactNode } from 'react';
import { Stepper, type StepperProps } from './Stepper';

interface YearStepperProps extends Pick<StepperProps, 'variant' | 'isCompact'> {
  year: number;
  firstYear: number;
  lastYear: number;
  onChange(year: number): void;
}

export function YearStepper({
  year,
  firstYear,
  lastYear,
  onChange,
  ...styleProps
}: YearStepperProps): ReactNode {
  return (
    <Stepper
      label={String(year)}
      unit="year"
      {...styleProps}
      hasPrevious={year > firstYear}
      hasNext={year < lastYear}
      onStep={step => onChange(year + step)}
    />
  );
}
