import { buildPriorEntry } from '../../../test/priorRevenue';
import { subtractFromPriorRevenue, listRevenueChanges } from './priorRevenue';
import { createEmptyBreakdown } from './revenue';

describe('listRevenueChanges', () => {
  const sale = { date: '2026-03-05', grossValue: 100_00 };

  test('a new sale adds its gross value', () => {
    expect(listRevenueChanges(sale, undefined)).toMatchObject([
      { month: '2026-03', amount: 100_00 },
    ]);
  });

  test('a deletion removes the gross value', () => {
    expect(listRevenueChanges(undefined, sale)).toMatchObject([
      { month: '2026-03', amount: -100_00 },
    ]);
  });

  test('a decrease belongs to the previous version of the sale', () => {
    const editedSale = { ...sale, grossValue: 10_00, activity: 'service' };

    expect(listRevenueChanges(editedSale, sale)[0].sale).toBe(sale);
  });

  test('another day of the same month changes nothing', () => {
    expect(listRevenueChanges({ ...sale, date: '2026-03-20' }, sale)).toEqual([]);
  });

  test('another gross value changes the month by the difference', () => {
    expect(listRevenueChanges({ ...sale, grossValue: 10_00 }, sale)).toMatchObject([
      { month: '2026-03', amount: -90_00 },
    ]);
  });

  test('a move to another month changes both months', () => {
    expect(listRevenueChanges({ ...sale, date: '2026-04-05' }, sale)).toMatchObject([
      { month: '2026-04', amount: 100_00 },
      { month: '2026-03', amount: -100_00 },
    ]);
  });
});

describe('subtractFromPriorRevenue', () => {
  const entry = buildPriorEntry('2026-03', {
    resale: { withInvoice: 0, withoutInvoice: 500_00 },
    service: { withInvoice: 100_00, withoutInvoice: 50_00 },
  });
  const subtractAmount = (amount: number) =>
    subtractFromPriorRevenue(entry, amount, { activity: 'service', hasInvoice: true }).revenue;

  test("takes the amount from the sale's category", () => {
    expect(subtractAmount(30_00)).toEqual({
      ...entry.revenue,
      service: { withInvoice: 70_00, withoutInvoice: 50_00 },
    });
  });

  test("takes the rest from the sale's activity before any other", () => {
    expect(subtractAmount(160_00)).toMatchObject({
      resale: { withoutInvoice: 490_00 },
      service: { withInvoice: 0, withoutInvoice: 0 },
    });
  });

  test('stops at zero', () => {
    expect(subtractAmount(9_000_00)).toEqual(createEmptyBreakdown());
  });

  test("adds a negative amount back to the sale's category", () => {
    expect(subtractAmount(-30_00)).toEqual({
      ...entry.revenue,
      service: { withInvoice: 130_00, withoutInvoice: 50_00 },
    });
  });
});
