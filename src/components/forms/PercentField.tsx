import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** Holds the typed text; `percentSchema` converts it. Its `label` should name the unit. */
export function PercentField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField keyboardType="decimal-pad" placeholder="0%" maxLength={7} {...props} />;
}
