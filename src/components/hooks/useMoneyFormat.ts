import { createContext, useContext } from 'react';
import type { Cents } from '../../domain/money';
import { formatMoney } from '../../i18n/formatters';

/** True inside the dashboard while the owner hides amounts. */
export const AmountsHiddenContext = createContext(false);

function formatHiddenMoney(): string {
  return 'R$\u00A0••••';
}

/** Returns `formatMoney`, or a formatter that masks every amount while amounts are hidden. */
export function useMoneyFormat(): (cents: Cents) => string {
  return useContext(AmountsHiddenContext) ? formatHiddenMoney : formatMoney;
}
