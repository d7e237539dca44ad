import { CHANNEL_IDS, getChannelFee } from '../../src/domain/channel';
import { countDays, getFirstDate, getMonth, shiftDate, type IsoDate } from '../../src/domain/dates';
import type { Expense, Refund, Sale, Withdrawal } from '../../src/domain/records';
import { computeCost, computeFee, computeSellingExpenses, createSale } from '../../src/domain/sale';
import type { RecordLists } from '../../src/domain/totals';
import { generateId } from '../../src/services/ids';
import { DEMO_CHANNELS, type Business } from './businesses';
import { createRandom, type Random } from './random';

const EXPENSE_INTERVAL = 12;
const WITHDRAWAL_INTERVAL = 17;
const REFUND_INTERVAL = 41;
const WITHDRAWN_SHARE = 0.85;
const WITHDRAWAL_NOTES = ['Mercado', 'Conta de luz', 'Aluguel de casa', 'Farmácia'];
const IN_PERSON_CHANNEL_IDS: string[] = [CHANNEL_IDS.pix, CHANNEL_IDS.cardTerminal];

export interface GenerationOptions {
  recordCount: number;
  firstDate: IsoDate;
  today: IsoDate;
  seed?: number;
}

function generateSale(business: Business, date: IsoDate, random: Random): Sale {
  const [description, price, unitCost, activity] = random.pickItem(business.products);
  const isService = activity === 'service';
  const channelIds = isService ? IN_PERSON_CHANNEL_IDS : business.channelIds;
  const channel = random.pickItem(DEMO_CHANNELS.filter(({ id }) => channelIds.includes(id)));
  const isShipped = !IN_PERSON_CHANNEL_IDS.includes(channel.id);
  const quantity = isService ? 1 : random.pickItem([1, 1, 1, 1, 1, 2]);
  const grossValue = price * quantity;
  const input = {
    date,
    description,
    quantity,
    unitCost,
    grossValue,
    ...getChannelFee(channel, grossValue),
    shipping: channel.id === CHANNEL_IDS.mercadoLivre && grossValue > 79_00 ? 18_90 : 0,
    packaging: isShipped ? 1_80 : 0,
    activity,
    hasInvoice: isShipped,
    channelId: channel.id,
  };
  return createSale(input, generateId(), `${date}T15:00:00.000Z`);
}

function generateExpense(business: Business, date: IsoDate, random: Random): Expense {
  const [note, category, typicalAmount] = random.pickItem(business.expenses);
  return {
    id: generateId(),
    date,
    category,
    note,
    amount: Math.round((typicalAmount * (0.7 + random.getFraction() * 0.6)) / 10) * 10,
  };
}

function generateRefund(date: IsoDate, sale: Sale, random: Random): Refund {
  const type =
    sale.activity === 'service'
      ? 'cancellation'
      : random.pickItem(['return', 'return', 'cancellation'] as const);
  return {
    id: generateId(),
    date,
    saleId: sale.id,
    amount: sale.grossValue,
    type,
    reason:
      type === 'cancellation'
        ? 'Cliente desistiu'
        : random.pickItem(['Veio com defeito', 'Cor errada']),
    recoveredCost: computeCost(sale),
    recoveredFees: type === 'cancellation' ? computeSellingExpenses(sale) : computeFee(sale),
    activity: sale.activity,
    hasInvoice: sale.hasInvoice,
  };
}

/** Generates `recordCount` records spread from `firstDate` to `today`. The last one is a sale on `today`. */
export function generateRecords(
  business: Business,
  { recordCount, firstDate, today, seed = 20_261_014 }: GenerationOptions,
): RecordLists {
  const random = createRandom(seed);
  const calendar = Array.from({ length: countDays(firstDate, today) + 1 }, (_, index) =>
    shiftDate(firstDate, index),
  );
  const dates = Array.from({ length: recordCount - 1 }, () => random.pickItem(calendar)).sort();
  const sales: Sale[] = [];
  const expenses: Expense[] = [];
  const refunds: Refund[] = [];
  const withdrawals: Withdrawal[] = [];
  const currentMonthStart = getFirstDate(getMonth(today));
  let undrawnProfit = 0;

  dates.forEach((date, index) => {
    // Counted from the end, so that the latest days have every kind of record.
    const remainingCount = dates.length - index;
    const lastSale = sales.at(-1);
    // Withdrawing earlier profit in the current month would show as a shortfall there.
    if (lastSale && lastSale.date < currentMonthStart && date >= currentMonthStart) {
      undrawnProfit = 0;
    }
    const withdrawalAmount = Math.floor((undrawnProfit * WITHDRAWN_SHARE) / 10_00) * 10_00;

    if (remainingCount % EXPENSE_INTERVAL === 1) {
      const expense = generateExpense(business, date, random);
      expenses.push(expense);
      undrawnProfit -= expense.amount;
    } else if (remainingCount % WITHDRAWAL_INTERVAL === 11 && withdrawalAmount > 0) {
      withdrawals.push({
        id: generateId(),
        date,
        amount: withdrawalAmount,
        note: random.pickItem(WITHDRAWAL_NOTES),
      });
      undrawnProfit = 0;
    } else if (remainingCount % REFUND_INTERVAL === 8 && lastSale) {
      refunds.push(generateRefund(date, lastSale, random));
    } else {
      const sale = generateSale(business, date, random);
      sales.push(sale);
      undrawnProfit += sale.netProfit;
    }
  });
  return {
    sales: [...sales, generateSale(business, today, random)],
    expenses,
    refunds,
    withdrawals,
  };
}
