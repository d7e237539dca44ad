import { useTranslation } from 'react-i18next';
import { getYear, type IsoDate } from '../../../domain/dates';
import type { DasRow } from '../../../domain/tax/das';
import { useDateFormat } from '../../../i18n/useDateFormat';

const DUE_DATE_KEYS = {
  paid: 'das.deadline',
  beforeOpening: 'das.deadline',
  outstanding: 'das.dueOn',
  overdue: 'das.wasDueOn',
} as const;

interface DasText {
  /** `setembro`, or `março de 2025` when neither the month nor its due date is in `year`. */
  formatMonth(row: DasRow): string;
  /** `20/10`, or `20/01/2027` outside `year`. */
  formatDay(date: IsoDate): string;
  /** `vence em 20/10`, worded for the row's status. */
  describeDueDate(row: DasRow): string;
}

/** `year` is the one that the reader assumes, so it is left out of the text. */
export function useDasText(year: number): DasText {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();

  const formatDay = (date: IsoDate): string =>
    formatDate(date, getYear(date) === year ? 'numericDayMonth' : 'numeric');

  return {
    formatDay,
    formatMonth: ({ month, dueDate }) =>
      formatDate(month, [month, dueDate].map(getYear).includes(year) ? 'month' : 'monthYear'),
    describeDueDate: ({ status, dueDate }) =>
      t(DUE_DATE_KEYS[status], { date: formatDay(dueDate) }),
  };
}
