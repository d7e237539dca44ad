import type { Month } from '../dates';
import { sumAmounts, sumBy, type Cents } from '../money';
import type { Refund, Sale } from '../records';
import { estimateIncomeTax, type IncomeTaxEstimate } from './incomeTax';
import { computeLimitProgress, type LimitProgress } from './limitProgress';

/** Gross sales less refunds. */
export interface Income {
  total: Cents;
  /** The part of `total` that companies paid, which the Carnê-Leão does not cover. */
  fromCompanies: Cents;
}

/** A month's income against the owner's limit. Statements about tax come from `estimate`, never from `limit`. */
export interface IncomeStatus extends LimitProgress {
  month: Month;
  companyIncome: Cents;
  /** Null before the first income tax table. */
  estimate: IncomeTaxEstimate | null;
  /** `estimate.tax`, or zero without an estimate. */
  tax: Cents;
}

function isFromCompany(record: Sale | Refund): boolean {
  return record.payerType === 'company';
}

function sumIncome(sales: readonly Sale[], refunds: readonly Refund[]): Cents {
  return sumBy(sales, sale => sale.grossValue) - sumAmounts(refunds);
}

export function computeIncome(sales: readonly Sale[], refunds: readonly Refund[]): Income {
  return {
    total: sumIncome(sales, refunds),
    fromCompanies: sumIncome(sales.filter(isFromCompany), refunds.filter(isFromCompany)),
  };
}

export function computeIncomeStatus(income: Income, month: Month, limit: Cents): IncomeStatus {
  const estimate = estimateIncomeTax(income.total - income.fromCompanies, month);
  return {
    ...computeLimitProgress(income.total, limit),
    month,
    companyIncome: income.fromCompanies,
    estimate,
    tax: estimate?.tax ?? 0,
  };
}
