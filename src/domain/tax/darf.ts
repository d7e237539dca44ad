import { getLastDate, shiftDate, shiftMonth, type IsoDate, type Month } from '../dates';
import type { Cents } from '../money';
import { isBankingDay } from './businessDays';
import { MIN_DARF_AMOUNT } from './tables';

/** The payment of a month's Carnê-Leão. */
export interface Darf {
  /** Tax of earlier months that was below `MIN_DARF_AMOUNT`. */
  carriedAmount: Cents;
  /** The month's tax + `carriedAmount`. */
  amount: Cents;
  /** Null when `amount` is below `MIN_DARF_AMOUNT` and carries forward. */
  dueDate: IsoDate | null;
}

/** Returns the last banking day of the month after `month`. */
function getDarfDueDate(month: Month): IsoDate {
  let date = getLastDate(shiftMonth(month, 1));
  while (!isBankingDay(date)) {
    date = shiftDate(date, -1);
  }
  return date;
}

/** `earlierTaxes` holds the tax of each month before `month`, oldest first. */
export function computeDarf(month: Month, tax: Cents, earlierTaxes: readonly Cents[]): Darf {
  let carriedAmount = 0;
  for (const earlierTax of earlierTaxes) {
    const earlierAmount = carriedAmount + earlierTax;
    carriedAmount = earlierAmount < MIN_DARF_AMOUNT ? earlierAmount : 0;
  }
  const amount = tax + carriedAmount;
  return {
    carriedAmount,
    amount,
    dueDate: amount < MIN_DARF_AMOUNT ? null : getDarfDueDate(month),
  };
}
