import type { Month } from '../dates';
import { applyBasisPoints, type Cents } from '../money';
import { findRowInForce, INCOME_TAX_TABLES, type IncomeTaxTable } from './tables';

const MILLION = 1_000_000;

/** A month's Carnê-Leão with each step of its computation. */
export interface IncomeTaxEstimate {
  /** Income from individuals. */
  income: Cents;
  legalExemption: Cents;
  /** The simplified discount, at most `income`. */
  discount: Cents;
  /** `income` − `discount`. */
  base: Cents;
  rateBasisPoints: number;
  /** `rateBasisPoints` of `base`. */
  taxAtRate: Cents;
  deduction: Cents;
  reduction: Cents;
  /** `taxAtRate` − `deduction` − `reduction`. */
  tax: Cents;
  source: string;
}

function getBracket(table: IncomeTaxTable, base: Cents): IncomeTaxTable['brackets'][number] {
  const bracket = table.brackets.find(({ upTo }) => base <= upTo);
  if (!bracket) {
    throw new RangeError(`the table from ${table.from} has no bracket for base ${base}`);
  }
  return bracket;
}

function computeReduction(table: IncomeTaxTable, income: Cents, bracketTax: Cents): Cents {
  if (!table.reduction || income > table.reduction.upTo) {
    return 0;
  }
  if (income <= table.legalExemption) {
    return bracketTax;
  }
  const { amount, rateMillionths } = table.reduction;
  const reduction = Math.round((amount * MILLION - rateMillionths * income) / MILLION);
  return Math.min(reduction, bracketTax);
}

/** Estimates the Carnê-Leão on `individualIncome`. Returns null for a `month` before the first table. */
export function estimateIncomeTax(individualIncome: Cents, month: Month): IncomeTaxEstimate | null {
  const table = findRowInForce(INCOME_TAX_TABLES, month);
  if (!table) {
    return null;
  }
  const income = Math.max(individualIncome, 0);
  const discount = Math.min(table.simplifiedDiscount, income);
  const base = income - discount;
  const { rateBasisPoints, deduction } = getBracket(table, base);
  const taxAtRate = applyBasisPoints(base, rateBasisPoints);
  const reduction = computeReduction(table, income, taxAtRate - deduction);
  return {
    income,
    legalExemption: table.legalExemption,
    discount,
    base,
    rateBasisPoints,
    taxAtRate,
    deduction,
    reduction,
    tax: taxAtRate - deduction - reduction,
    source: table.source,
  };
}
