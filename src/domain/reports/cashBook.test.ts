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
  const sale = buildSale({ unitCost: 40_00, feeValue: 12_00, shipping: 8_00, packaging: 1_50 });

  expect(listEntries({ sales: [sale] })).toMatchObject([
    { income: 100_00, outgoing: 61_50, balance: 38_50 },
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
