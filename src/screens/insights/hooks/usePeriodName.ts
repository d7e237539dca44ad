import { getYear } from '../../../domain/dates';
import type { Period } from '../../../domain/periods';
import { useDateFormat } from '../../../i18n/useDateFormat';

/** Returns `outubro` or `2026`. */
export function usePeriodName({ unit, endDate }: Period): string {
  const { formatDate } = useDateFormat();
  return unit === 'month' ? formatDate(endDate, 'month') : String(getYear(endDate));
}
