import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextBox, type TextBoxProps } from './TextBox';
import { useField, type FieldBinding } from './useField';

export interface TextFieldProps<Values extends FieldValues>
  extends FieldBinding<Values, string>, Omit<TextBoxProps, 'value' | 'error'> {
  /** Rewrites the text as it is typed, for a mask. */
  formatText?(text: string): string;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  errorValues,
  onValueChange,
  formatText,
  ...props
}: TextFieldProps<Values>): ReactNode {
  const { onChange, ...field } = useField<Values, string>({
    control,
    name,
    errorValues,
    onValueChange,
  });
  return (
    <TextBox
      {...props}
      {...field}
      onChangeText={text => onChange(formatText ? formatText(text) : text)}
    />
  );
}
