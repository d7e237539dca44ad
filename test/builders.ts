import { createCollection } from '../src/domain/collection';
import type { Expense, Profile, Refund, Sale, Withdrawal } from '../src/domain/records';
import { buildRefundExpense } from '../src/domain/refund';
import { computeNetProfit } from '../src/domain/sale';
import type { RecordKind, StoredData } from '../src/domain/storedData';
import type { RecordLists } from '../src/domain/totals';
import { generateId } from '../src/services/ids';
import { createInitialData } from '../src/state/rootReducer';
import { TEST_TODAY } from './fakes/services';

const TIMESTAMP = '2026-01-05T12:00:00.000Z';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: generateId(),
    mode: 'MEI',
    displayName: 'Loja Exemplo',
    cnpj: '12ABC34501DE35',
    cpf: '12345678909',
    openingDate: '2025-03-10',
    activities: ['resale'],
    annualCeilingByYear: {},
    dasMonthlyAmountByYear: {},
    monthlyExemption: 2_824_00,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** A sale of 100,00 on `TEST_TODAY` without costs. `netProfit` follows the overrides. */
export function buildSale(overrides: Partial<Sale> = {}): Sale {
  const sale: Omit<Sale, 'netProfit'> = {
    id: generateId(),
    date: TEST_TODAY,
    description: 'Fone sem fio',
    quantity: 1,
    unitCost: 0,
    grossValue: 100_00,
    feeType: 'amount',
    feeValue: 0,
    shipping: 0,
    packaging: 0,
    activity: 'resale',
    hasInvoice: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
  return { ...sale, netProfit: computeNetProfit(sale) };
}

export function buildExpense(overrides: Partial<Expense> = {}): Expense {
  return { id: generateId(), date: TEST_TODAY, category: 'other', amount: 10_00, ...overrides };
}

export function buildRefund(overrides: Partial<Refund> = {}): Refund {
  return {
    id: generateId(),
    date: TEST_TODAY,
    amount: 50_00,
    type: 'return',
    reason: 'Veio com defeito',
    recoveredCost: 0,
    recoveredFees: 0,
    activity: 'resale',
    hasInvoice: false,
    ...overrides,
  };
}

export function buildWithdrawal(overrides: Partial<Withdrawal> = {}): Withdrawal {
  return { id: generateId(), date: TEST_TODAY, amount: 30_00, ...overrides };
}

export type DataOverrides = Partial<RecordLists> &
  Partial<Omit<StoredData, RecordKind | 'profile'>> & { profile?: Partial<Profile> };

/** Builds the data of an MEI from plain record lists. Each refund gets its expense. */
export function buildStoredData({
  profile,
  sales,
  expenses = [],
  refunds = [],
  withdrawals,
  ...otherFields
}: DataOverrides = {}): StoredData {
  return {
    ...createInitialData(),
    profile: buildProfile(profile),
    sales: createCollection(sales),
    expenses: createCollection([...expenses, ...refunds.map(buildRefundExpense)]),
    refunds: createCollection(refunds),
    withdrawals: createCollection(withdrawals),
    ...otherFields,
  };
}
