import { buildDasSources } from '../../../test/dasBuilders';
import { listYearMonths } from '../dates';
import type { Activity } from '../records';
import {
  getDasDueDate,
  getDasRow,
  getSuggestedDasAmount,
  listDasRows,
  setYearDasAmount,
} from './das';

describe('getDasDueDate', () => {
  test('matches the published dates for 2026', () => {
    expect(listYearMonths(2026).map(getDasDueDate)).toEqual([
      '2026-02-20',
      '2026-03-20',
      '2026-04-20',
      '2026-05-20',
      '2026-06-22',
      '2026-07-20',
      '2026-08-20',
      '2026-09-21',
      '2026-10-20',
      '2026-11-23',
      '2026-12-21',
      '2027-01-20',
    ]);
  });

  test.each([
    ['Carnival', '2023-01', '2023-02-22'],
    ['a Sunday and 21 April', '2025-03', '2025-04-22'],
    ['Corpus Christi', '2030-05', '2030-06-21'],
  ])('moves past %s', (_name, month, expected) => {
    expect(getDasDueDate(month)).toBe(expected);
  });

  test('uses the one-off extension of April 2025', () => {
    expect(getDasDueDate('2025-04')).toBe('2025-05-28');
  });
});

describe('getSuggestedDasAmount', () => {
  test.each<[Activity[], string, number]>([
    [['resale'], '2026-06', 82_05],
    [['resale', 'manufacturing'], '2026-06', 82_05],
    [['service'], '2026-06', 86_05],
    [['resale', 'service'], '2026-06', 87_05],
    [['resale'], '2022-01', 61_60],
    [['resale'], '2023-04', 66_10],
    [['resale'], '2023-05', 67_00],
    [['resale'], '2024-12', 71_60],
    [['resale'], '2025-01', 76_90],
  ])('for %j in %s is %i cents', (activities, month, amount) => {
    expect(getSuggestedDasAmount(activities, month)).toEqual({ amount, isEstimate: false });
  });

  test('adds CBS/IBS to the estimate for 2027', () => {
    expect(getSuggestedDasAmount(['resale'], '2027-01')).toEqual({
      amount: 89_05,
      isEstimate: true,
    });
  });

  test('is an estimate after the last year of the wage table', () => {
    expect(getSuggestedDasAmount(['resale'], '2040-01').isEstimate).toBe(true);
  });

  test('has no amount before the first year of the wage table', () => {
    expect(getSuggestedDasAmount(['resale'], '2021-12').amount).toBeNull();
  });
});

describe('getDasRow', () => {
  test('is outstanding on the due date', () => {
    expect(getDasRow(buildDasSources({ today: '2026-10-20' }), '2026-09').status).toBe(
      'outstanding',
    );
  });

  test('is overdue the day after the due date', () => {
    expect(getDasRow(buildDasSources({ today: '2026-10-21' }), '2026-09').status).toBe('overdue');
  });

  test("takes the owner's amount as confirmed", () => {
    const sources = buildDasSources({ profile: { dasMonthlyAmountByYear: { 2027: 89_05 } } });

    expect(getDasRow(sources, '2027-03')).toMatchObject({ amount: 89_05, isEstimate: false });
  });

  test("keeps a paid month's amount when the year's amount changes", () => {
    const sources = buildDasSources({
      profile: { dasMonthlyAmountByYear: { 2026: 90_00 } },
      dasPayments: { '2026-03': { id: '2026-03', amount: 82_05 } },
    });

    expect(getDasRow(sources, '2026-03')).toMatchObject({ status: 'paid', amount: 82_05 });
  });

  test('keeps a dated payment visible when the opening date moves past it', () => {
    const sources = buildDasSources({
      profile: { openingDate: '2026-07-15' },
      dasPayments: { '2026-03': { id: '2026-03', amount: 82_05, paidOn: '2026-04-10' } },
    });

    expect(getDasRow(sources, '2026-03').status).toBe('paid');
  });
});

test('listDasRows owes nothing before the opening month', () => {
  const rows = listDasRows(buildDasSources({ profile: { openingDate: '2026-07-31' } }), 2026);

  expect(rows.map(row => row.status)).toEqual([
    ...Array(6).fill('beforeOpening'),
    ...Array(2).fill('overdue'),
    ...Array(4).fill('outstanding'),
  ]);
});

describe('setYearDasAmount', () => {
  const { profile } = buildDasSources({ profile: { dasMonthlyAmountByYear: { 2026: 90_00 } } });

  test('stores a confirmed estimate beside the other years', () => {
    expect(setYearDasAmount(profile, 2027, 89_05)).toEqual({ 2026: 90_00, 2027: 89_05 });
  });

  test('stores no override for the statutory amount', () => {
    expect(setYearDasAmount(profile, 2026, 82_05)).toEqual({});
  });

  test('removes the override for a null amount', () => {
    expect(setYearDasAmount(profile, 2026, null)).toEqual({});
  });
});
