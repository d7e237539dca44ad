import { MAX_CENTS, parseCents, type Cents } from '../../domain/money';

export type MoneyInputResult =
  { cents: Cents | null } | { error: 'amountInvalid' | 'amountTooLarge' };

function isOneCharacterLonger(longerText: string, shorterText: string): boolean {
  return [...longerText].some(
    (_, index) => longerText.slice(0, index) + longerText.slice(index + 1) === shorterText,
  );
}

function parseKeystroke(text: string, isDeletion: boolean): MoneyInputResult {
  const digits = text.replace(/\D/g, '');
  const magnitude = Number(digits);
  if (magnitude > MAX_CENTS) {
    return { error: 'amountTooLarge' };
  }
  if (magnitude === 0) {
    return { cents: isDeletion || digits === '' ? null : 0 };
  }
  return { cents: magnitude };
}

/**
 * Interprets the new `text` of a money field. A keystroke fills from the cents, as on a card terminal, and keeps
 * the sign of an imported negative amount; any other change is a paste. `previousTexts` holds the formatted value
 * first and then the last raw text, which the native input still shows when typing outruns rendering.
 */
export function parseMoneyInput(
  text: string,
  previousTexts: readonly [string, ...string[]],
): MoneyInputResult {
  const [formattedText] = previousTexts;
  const isDeletion = previousTexts.some(previous => isOneCharacterLonger(previous, text));
  const isInsertion = previousTexts.some(previous => isOneCharacterLonger(text, previous));

  if (isDeletion || isInsertion || text.length <= 1) {
    const result = parseKeystroke(text, isDeletion);
    const isNegative = formattedText.startsWith('-') && text.startsWith('-');
    return isNegative && 'cents' in result && result.cents ? { cents: -result.cents } : result;
  }

  // A paste either replaces the value or lands beside it.
  const cents = parseCents(text) ?? parseCents(text.replace(formattedText, ''));
  return cents === null ? { error: 'amountInvalid' } : { cents };
}
