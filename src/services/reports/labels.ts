// Tax documents are always in Portuguese, so their text is not in the translations.
import { format } from 'date-fns/format';
import { ptBR } from 'date-fns/locale/pt-BR';
import { getFirstDate, getYear, toLocalNoon, type IsoDate, type Month } from '../../domain/dates';
import { isPeriodInProgress, type TaxPeriod } from '../../domain/reports/period';

/** Returns `14/10/2026`. A cash book calls it for every row, so it creates no `Date`. */
export function formatNumericDate(date: IsoDate): string {
  return date.split('-').reverse().join('/');
}

/** Returns `Outubro`. */
export function formatMonthName(month: Month): string {
  const name = format(toLocalNoon(getFirstDate(month)), 'MMMM', { locale: ptBR });
  return name.replace(/^./, initial => initial.toUpperCase());
}

export function describePeriod(period: TaxPeriod, today: IsoDate): string {
  const name =
    period.unit === 'month'
      ? `${formatMonthName(period.month)} de ${getYear(period.month)}`
      : String(period.year);
  return isPeriodInProgress(period, today) ? `${name} (parcial)` : name;
}
