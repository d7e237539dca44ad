import { MAX_CENTS, parseCents, type Cents } from '../../domain/money';

export type MoneyInputResult =
  { cents: Cents | null } | { error: 'amountInvalid' | 'amountTooLarge' };

function isOneCharacterLonger(longerText: string, shorterText: string): boolean {
  return [...longerText].some(
    (_, index) => longerText.slice(0, index) + longerText.slice(index + 1) === shorterText,
  );
}

function readDigits(text: string): number {
  return Number(text.replace(/\D/g, ''));
}

function parseKeystroke(text: string, isDeletion: boolean): MoneyInputResult {
  const magnitude = readDigits(text);
  if (magnitude > MAX_CENTS) {
    return { error: 'amountTooLarge' };
  }
  if (magnitude === 0) {
    return { cents: isDeletion || !text.includes('0') ? null : 0 };
  }
  return { cents: magnitude };
}

/**
 * Interprets the new `text` of a money field. A keystroke fills from the cents, as on a card terminal, and keeps
 * the sign of an imported negative amount; any other change is a paste. When typing outruns rendering, the native
 * input still shows `lastRawText` instead of `formattedText`.
 */
export function parseMoneyInput(
  text: string,
  formattedText: string,
  lastRawText = formattedText,
): MoneyInputResult {
  const previousTexts = [formattedText, lastRawText].filter(
    previous => readDigits(previous) === readDigits(formattedText),
  );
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
