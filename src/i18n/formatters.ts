import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import type { TFunction } from 'i18next';
import { getFirstDate, toLocalNoon, type IsoDate, type Month } from '../domain/dates';
import { formatCents, formatInteger, type Cents } from '../domain/money';
import type { Language } from './i18n';

const DATE_PATTERNS = {
  /** 14/10/2026 */
  numeric: { 'pt-BR': 'dd/MM/yyyy', en: 'd MMM yyyy' },
  /** 14/10 */
  numericDayMonth: { 'pt-BR': 'dd/MM', en: 'd MMM' },
  /** 14 out */
  shortDayMonth: { 'pt-BR': 'd MMM', en: 'd MMM' },
  /** 14 de outubro */
  dayMonth: { 'pt-BR': "d 'de' MMMM", en: 'd MMMM' },
  /** 14 de outubro de 2026 */
  long: { 'pt-BR': "d 'de' MMMM 'de' yyyy", en: 'd MMMM yyyy' },
  /** outubro */
  month: { 'pt-BR': 'MMMM', en: 'MMMM' },
  /** out */
  shortMonth: { 'pt-BR': 'MMM', en: 'MMM' },
  /** outubro de 2026 */
  monthYear: { 'pt-BR': "MMMM 'de' yyyy", en: 'MMMM yyyy' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

const MONTH_LENGTH = 'YYYY-MM'.length;

export function formatLocalizedDate(
  value: IsoDate | Month,
  style: DateStyle,
  language: Language,
): string {
  const date = value.length === MONTH_LENGTH ? getFirstDate(value) : value;
  return format(toLocalNoon(date), DATE_PATTERNS[style][language], {
    locale: language === 'en' ? enUS : ptBR,
  });
}

/** `formatCents` with a non-breaking space, so that a line never ends in `R$`. */
export function formatMoney(cents: Cents): string {
  return formatCents(cents).replace(' ', '\u00A0');
}

/** Formats `cents` for a chart label: `2.140`, `12 mil` or `2 mi` reais. */
export function formatCompactAmount(cents: Cents, t: TFunction): string {
  const reais = Math.round(cents / 100);
  const thousands = Math.round(reais / 1_000);
  if (Math.abs(reais) < 10_000) {
    return formatInteger(reais);
  }
  return Math.abs(thousands) < 1_000
    ? t('common.thousands', { value: thousands })
    : t('common.millions', { value: Math.round(thousands / 1_000) });
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
