import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { toIsoDate } from '../../domain/dates';
import type { DatePickerProps } from '../types';
import { toPickerDates } from './pickerDates';

/** The system's dialog. Its colors come from `AppTheme` and its language from the device. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(toIsoDate(date)));
  const cancelSelection = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode: 'date',
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      // It rejects when the activity is gone, and the dialog with it.
      DateTimePickerAndroid.dismiss('date').catch(() => {});
    };
  }, []);

  return null;
}
