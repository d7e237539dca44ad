import type { Cents } from '../../../domain/money';
import type { Choice } from '../types';

/** `1.500` and `1,500`: one separator before exactly three digits. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const DECIMAL_COMMA_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d+))?$/;
const DECIMAL_POINT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d+))?$/;
const CURRENCY_PATTERN = /r\$|brl|reais/i;
/** A leading or trailing minus sign, or an accountant's parentheses. */
const NEGATIVE_PATTERN = /^[-−–](.+)$|^(.+)-$|^\((.+)\)$/;

export interface AmountReadings extends Record<Choice<'separator'>, Cents> {
  /** The decimal separator; where the two readings differ, the separator in doubt. */
  separator?: string;
}

/** Rounds half up from the digits, because card terminals write up to six decimals. */
function convertDigitsToCents(integerPart = '', fraction = ''): Cents {
  const cents = Number(integerPart.replace(/\D/g, '') + fraction.padEnd(2, '0').slice(0, 2));
  return fraction.charAt(2) >= '5' ? cents + 1 : cents;
}

function parseMagnitude(text: string): AmountReadings | null {
  const ambiguousSeparator = AMBIGUOUS_PATTERN.exec(text)?.[1];
  if (ambiguousSeparator) {
    return {
      thousands: convertDigitsToCents(text),
      decimal: convertDigitsToCents(...text.split(ambiguousSeparator)),
      separator: ambiguousSeparator,
    };
  }
  const match = DECIMAL_COMMA_PATTERN.exec(text) ?? DECIMAL_POINT_PATTERN.exec(text);
  if (!match || text === '') {
    return null;
  }
  const [, integerPart = '', fraction] = match;
  const cents = convertDigitsToCents(integerPart, fraction);
  return { thousands: cents, decimal: cents, separator: text[integerPart.length] };
}

/** Parses a signed amount in reais with any number of decimals. Returns null for other text. */
export function parseAmountText(cellText: string): AmountReadings | null {
  const text = cellText.replace(CURRENCY_PATTERN, '').trim();
  const negative = NEGATIVE_PATTERN.exec(text);
  if (!negative) {
    return parseMagnitude(text.replace(/^\+\s*/, ''));
  }
  const magnitude = parseMagnitude(negative.slice(1).join('').trim());
  // Subtraction, because negating zero gives negative zero.
  return (
    magnitude && {
      ...magnitude,
      thousands: 0 - magnitude.thousands,
      decimal: 0 - magnitude.decimal,
    }
  );
}
