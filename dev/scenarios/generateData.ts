import { createCollection } from '../../src/domain/collection';
import { getFirstDate, getMonth, shiftMonth, type IsoDate } from '../../src/domain/dates';
import type { Profile } from '../../src/domain/records';
import { buildRefundExpense } from '../../src/domain/refund';
import type { StoredData } from '../../src/domain/storedData';
import { DEFAULT_MONTHLY_EXEMPTION } from '../../src/domain/tax/tables';
import { generateId } from '../../src/services/ids';
import { createInitialData } from '../../src/state/rootReducer';
import { DEMO_CHANNELS, type Business } from './businesses';
import { generateRecords } from './generateRecords';

export interface DataSize {
  recordCount: number;
  monthCount: number;
}

/** Generates the books of `business` for the `monthCount` months that end on `today`. It has no PIN. */
export function generateData(
  business: Business,
  { recordCount, monthCount }: DataSize,
  today: IsoDate,
): StoredData {
  const firstDate = getFirstDate(shiftMonth(getMonth(today), 1 - monthCount));
  const { sales, expenses, refunds, withdrawals } = generateRecords(business, {
    recordCount,
    firstDate,
    today,
  });
  const profile: Profile = {
    ...business.profile,
    id: generateId(),
    openingDate: business.profile.mode === 'MEI' ? firstDate : undefined,
    annualCeilingByYear: {},
    dasMonthlyAmountByYear: {},
    monthlyExemption: DEFAULT_MONTHLY_EXEMPTION,
    createdAt: `${firstDate}T12:00:00.000Z`,
  };
  return {
    ...createInitialData(),
    profile,
    channels: DEMO_CHANNELS.filter(({ id }) => business.channelIds.includes(id)),
    sales: createCollection(sales),
    expenses: createCollection([...expenses, ...refunds.map(buildRefundExpense)]),
    refunds: createCollection(refunds),
    withdrawals: createCollection(withdrawals),
  };
}
