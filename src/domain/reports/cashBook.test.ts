import { buildExpense, buildRefund, buildSale, type DataOverrides } from '../../../test/builders';
import { buildReportSources } from '../../../test/reports';
import { computeCashBook } from './cashBook';

function computeBook(data: DataOverrides) {
  return computeCashBook(buildReportSources(data), ['2026-09', '2026-10']);
}

function listEntries(data: DataOverrides) {
  return computeBook(data).months.flatMap(month => month.entries);
}

test('enters a sale with its gross as income and its costs as outgoing', () => {
  const sale = buildSale({
    grossValue: 200_00,
    quantity: 2,
    unitCost: 50_00,
    feeType: 'percent',
    feeValue: 1000,
    shipping: 15_00,
    packaging: 5_00,
  });

  expect(listEntries({ sales: [sale] })).toMatchObject([
    { income: 200_00, outgoing: 140_00, balance: 60_00 },
  ]);
});

test('enters a refund once, net of its recoveries', () => {
  const refund = buildRefund({ amount: 100_00, recoveredCost: 40_00, recoveredFees: 10_00 });

  expect(listEntries({ refunds: [refund] })).toMatchObject([{ income: 0, outgoing: 50_00 }]);
});

test('runs the balance in date order across months', () => {
  const entries = listEntries({
    sales: [buildSale({ date: '2026-10-09' }), buildSale({ date: '2026-09-30' })],
    expenses: [buildExpense({ date: '2026-10-02', amount: 130_00 })],
  });

  expect(entries.map(entry => entry.balance)).toEqual([100_00, -30_00, 70_00]);
});

test('lists the sales of a date before its refunds and expenses', () => {
  const data = { expenses: [buildExpense()], refunds: [buildRefund()], sales: [buildSale()] };

  expect(listEntries(data).map(entry => entry.source.kind)).toEqual(['sale', 'refund', 'expense']);
});

test('carries the balance through a month without entries', () => {
  const book = computeBook({ sales: [buildSale({ date: '2026-09-30' })] });

  expect(book.months[1]).toMatchObject({ income: 0, outgoing: 0, balance: 100_00 });
});
