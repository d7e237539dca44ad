import { isExists } from 'date-fns/isExists';
import { buildMonth, shiftDate, type IsoDate } from '../../../domain/dates';
import { MIN_RECORD_DATE } from '../../../domain/records';
import { normalizeText } from '../../../domain/text';
import type { Choice } from '../types';

/** What a text means under each date order; null where that order gives no valid date. */
export type DateReadings = Record<Choice<'dateOrder'>, IsoDate | null>;

const SERIAL_EPOCH = '1899-12-30';
/** The serial numbers of 2000-01-01 and 2100-01-01. */
const MIN_SERIAL = 36_526;
const MAX_SERIAL = 73_051;

const MONTH_NUMBERS = new Map(
  [
    'jan fev mar abr mai jun jul ago set out nov dez',
    'jan feb mar apr may jun jul aug sep oct nov dec',
  ].flatMap(names => names.split(' ').map((name, index) => [name, index + 1] as const)),
);

const WEEKDAY_PREFIX = /^(?:seg|ter|qua|qui|sex|sab|dom|mon|tue|wed|thu|fri|sat|sun)[a-z-]*[.,\s]+/;
/** 16/05/2026, 5-16-26 */
const NUMERIC_PATTERN = /^(\d{1,2})[/.\s-](\d{1,2})[/.\s-](\d{4}|\d{2})(?![\d:])/;
/** 2026-05-16 */
const YEAR_FIRST_PATTERN = /^(\d{4})[/.-](\d{1,2})[/.-](\d{1,2})(?!\d)/;
/** 20260516 */
const COMPACT_PATTERN = /^(20\d{2})(\d{2})(\d{2})(?:$|[t\s])/;
/** 16 de maio de 2026, 16-mai-26 */
const DAY_AND_NAME_PATTERN =
  /^(\d{1,2})(?:º|st|nd|rd|th)?(?:\s+de)?[/.\s-]*([a-z]{3})[a-z]*\.?(?:\s+de)?[/,\s-]*(\d{4}|\d{2})(?![\d:])/;
/** May 16, 2026 */
const NAME_AND_DAY_PATTERN = /^([a-z]{3})[a-z]*\.?\s+(\d{1,2})(?:st|nd|rd|th)?,?\s+(\d{4})(?!\d)/;
/** 46158, 46158.75 */
const SERIAL_PATTERN = /^\d{5}(?:[.,]\d+)?$/;

/** Converts a spreadsheet's day count. Returns null outside this century. */
export function convertSerialDate(serial: number): IsoDate | null {
  return serial >= MIN_SERIAL && serial < MAX_SERIAL
    ? shiftDate(SERIAL_EPOCH, Math.floor(serial))
    : null;
}

/** `monthText` is a number or the first three letters of a name. */
function buildDate(yearText = '', monthText = '', dayText = ''): IsoDate | null {
  const year = Number(yearText.padStart(4, '20'));
  const monthNumber = MONTH_NUMBERS.get(monthText) ?? Number(monthText);
  const date = `${buildMonth(year, monthNumber)}-${dayText.padStart(2, '0')}`;
  return isExists(year, monthNumber - 1, Number(dayText)) && date >= MIN_RECORD_DATE ? date : null;
}

function parseUnambiguousDate(text: string): IsoDate | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) {
    return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const dayAndName = DAY_AND_NAME_PATTERN.exec(text);
  if (dayAndName) {
    return buildDate(dayAndName[3], dayAndName[2], dayAndName[1]);
  }
  const nameAndDay = NAME_AND_DAY_PATTERN.exec(text);
  if (nameAndDay) {
    return buildDate(nameAndDay[3], nameAndDay[1], nameAndDay[2]);
  }
  return SERIAL_PATTERN.test(text) ? convertSerialDate(parseInt(text, 10)) : null;
}

/** Reads the calendar date as written; a time and its zone are ignored. */
export function parseDateText(cellText: string): DateReadings {
  const text = normalizeText(cellText).replace(WEEKDAY_PREFIX, '');
  const numeric = NUMERIC_PATTERN.exec(text);
  if (numeric) {
    const [, first, second, year] = numeric;
    return { dayFirst: buildDate(year, second, first), monthFirst: buildDate(year, first, second) };
  }
  const date = parseUnambiguousDate(text);
  return { dayFirst: date, monthFirst: date };
}

export function isDateText(cellText: string): boolean {
  const { dayFirst, monthFirst } = parseDateText(cellText);
  return (dayFirst ?? monthFirst) !== null;
}
