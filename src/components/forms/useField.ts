import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TranslationKey } from '../../i18n/i18n';

export type FormControl<Values extends FieldValues> = Control<Values, unknown, FieldValues>;

/** Binds a field whose value has type `Value` to a form. */
export interface FieldBinding<Values extends FieldValues, Value> {
  control: FormControl<Values>;
  name: FieldPathByValue<Values, Value>;
  /** Values for the placeholders in this field's error translations. */
  errorValues?: Record<string, string>;
  /** Called after the user changes the value. */
  onValueChange?(value: Value, previousValue: Value): void;
}

interface Field<Value> {
  value: Value;
  error: string | undefined;
  ref(instance: unknown): void;
  onChange(value: Value): void;
  onBlur(): void;
}

/** Schemas give translation keys as their messages (see `fieldSchemas.ts`); this returns the translated `error`. */
export function useField<Values extends FieldValues, Value>({
  control,
  name,
  errorValues,
  onValueChange,
}: FieldBinding<Values, Value>): Field<Value> {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorKey = fieldState.error?.message as TranslationKey | undefined;
  return {
    value: field.value,
    error: errorKey && t(errorKey, { replace: errorValues }),
    ref: field.ref,
    onBlur: field.onBlur,
    onChange(value) {
      field.onChange(value);
      onValueChange?.(value, field.value);
    },
  };
}
