import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { toLocalNoon, type IsoDate } from '../../domain/dates';
import type { DatePickerProps } from '../types';

interface PickerDates {
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
}

/**
 * Converts calendar dates to the local instants that the picker compares, with `value` inside the range.
 * `maximumDate` prevails over a later `minimumDate`, on which the library throws.
 */
export function toPickerDates({
  value,
  minimumDate,
  maximumDate,
}: Pick<DatePickerProps, 'value' | 'minimumDate' | 'maximumDate'>): PickerDates {
  const toCappedNoon = (date: IsoDate): Date =>
    toLocalNoon(maximumDate && date > maximumDate ? maximumDate : date);

  return {
    value: toCappedNoon(minimumDate && value < minimumDate ? minimumDate : value),
    minimumDate: minimumDate ? startOfDay(toCappedNoon(minimumDate)) : undefined,
    maximumDate: maximumDate ? endOfDay(toLocalNoon(maximumDate)) : undefined,
  };
}
