import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../domain/dates';
import { useDateFormat } from '../../i18n/useDateFormat';
import { DatePickerDialog } from '../overlays/DatePickerDialog';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldBinding } from './useField';

interface DateFieldProps<Values extends FieldValues> extends FieldBinding<Values, IsoDate> {
  label: string;
  today: IsoDate;
  minimumDate?: IsoDate;
  /** Defaults to `today`. */
  maximumDate?: IsoDate;
  hint?: string;
  /** A `chip` has no room for a message, so its parent shows the error. */
  variant?: 'outlined' | 'chip';
}

/** The value is an empty string until a date is chosen. */
export function DateField<Values extends FieldValues>({
  label,
  today,
  minimumDate,
  maximumDate = today,
  hint,
  variant = 'outlined',
  ...binding
}: DateFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatShortDay } = useDateFormat();
  const { value, error, onChange } = useField<Values, IsoDate>(binding);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formatValue = (): string =>
    variant === 'chip' ? formatShortDay(value, today) : formatDate(value, 'long');
  const valueText = value ? formatValue() : t('common.chooseDate');
  const accessibilityLabel = `${label}: ${valueText}`;
  const openPicker = (): void => setIsPickerOpen(true);

  function handleConfirm(date: IsoDate): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <>
      {variant === 'chip' ? (
        <Chip
          icon="calendar-blank-outline"
          label={valueText}
          accessibilityLabel={accessibilityLabel}
          onPress={openPicker}
        />
      ) : (
        <FieldFrame
          label={label}
          hint={hint}
          error={error}
          onPress={openPicker}
          accessory={
            <IconButton
              icon="calendar-blank-outline"
              color="secondary"
              label={accessibilityLabel}
              onPress={openPicker}
            />
          }
        >
          <Text aria-hidden variant="heading" weight="medium" color={value ? 'text' : 'tertiary'}>
            {valueText}
          </Text>
        </FieldFrame>
      )}
      {isPickerOpen && (
        <DatePickerDialog
          title={label}
          value={value || today}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
