import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip } from '../ui/Chip';
import { useField, type FieldBinding } from './useField';

/** A yes-or-no chip. */
export function CheckboxField<Values extends FieldValues>({
  label,
  ...binding
}: FieldBinding<Values, boolean> & { label: string }): ReactNode {
  const { value, onChange } = useField<Values, boolean>(binding);
  return <Chip role="checkbox" label={label} isSelected={value} onPress={() => onChange(!value)} />;
}
