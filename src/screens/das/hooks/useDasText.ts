import { useTranslation } from 'react-i18next';
import { getYear, type IsoDate, type Month } from '../../../domain/dates';
import type { DasRow } from '../../../domain/tax/das';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/session';

interface DasText {
  /** `setembro`, or `dezembro de 2025` outside `year`. */
  formatMonth(month: Month): string;
  /** `20/10`, or `20/01/2027` outside `year`. */
  formatDay(date: IsoDate): string;
  /** `vence em 20/10`, in the tense that the row needs. */
  describeDueDate(row: DasRow): string;
}

/** `year` is the one that the reader assumes, so it is left out of the text. */
export function useDasText(year: number): DasText {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useAppSelector(selectToday);

  const formatDay = (date: IsoDate): string =>
    formatDate(date, getYear(date) === year ? 'numericDayMonth' : 'numeric');

  return {
    formatDay,
    formatMonth: month => formatDate(month, getYear(month) === year ? 'month' : 'monthYear'),
    describeDueDate: ({ dueDate }) =>
      t(dueDate < today ? 'das.wasDueOn' : 'das.dueOn', { date: formatDay(dueDate) }),
  };
}
