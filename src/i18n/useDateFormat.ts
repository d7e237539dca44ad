import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { countDays, getYear, type IsoDate, type Month } from '../domain/dates';
import { formatLocalizedDate, type DateStyle } from './formatters';
import type { Language } from './i18n';

interface DateFormat {
  formatDate(value: IsoDate | Month, style: DateStyle): string;
  /** `Hoje`, `Ontem`, `9 out`, or the numeric date in another year. */
  formatShortDay(date: IsoDate, today: IsoDate): string;
  /** `Hoje, 14 de outubro`, `9 de outubro`, or the long date in another year. */
  formatLongDay(date: IsoDate, today: IsoDate): string;
}

export function useDateFormat(): DateFormat {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;

  return useMemo(() => {
    const formatDate: DateFormat['formatDate'] = (value, style) =>
      formatLocalizedDate(value, style, language);
    const findRelativeName = (date: IsoDate, today: IsoDate): string | undefined =>
      [t('common.today'), t('common.yesterday')][countDays(date, today)];

    return {
      formatDate,
      formatShortDay: (date, today) =>
        findRelativeName(date, today) ??
        formatDate(date, getYear(date) === getYear(today) ? 'shortDayMonth' : 'numeric'),
      formatLongDay(date, today) {
        const dateText = formatDate(date, getYear(date) === getYear(today) ? 'dayMonth' : 'long');
        const relativeName = findRelativeName(date, today);
        return relativeName ? `${relativeName}, ${dateText}` : dateText;
      },
    };
  }, [t, language]);
}
