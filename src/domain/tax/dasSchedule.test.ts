import { buildProfile } from '../../../test/builders';
import { buildDasPayments, buildDasSources } from '../../../test/dasBuilders';
import { listDasRows } from './das';
import {
  buildUndatedPayment,
  countOverdueMonths,
  findNextDas,
  getFirstDasYear,
  listPastDueMonths,
  summarizeDasRows,
} from './dasSchedule';

describe('findNextDas', () => {
  test("is the previous December's in January", () => {
    const dasPayments = buildDasPayments('2025-03', '2026-11');

    expect(findNextDas(buildDasSources({ dasPayments, today: '2027-01-08' }))).toMatchObject({
      month: '2026-12',
      dueDate: '2027-01-20',
      amount: 82_05,
    });
  });

  test('is the oldest unpaid month when later ones are paid', () => {
    const dasPayments = buildDasPayments('2025-04', '2026-09');

    expect(findNextDas(buildDasSources({ dasPayments }))?.month).toBe('2025-03');
  });

  test('is the opening month when the opening is in the future', () => {
    const sources = buildDasSources({ profile: { openingDate: '2026-12-01' } });

    expect(findNextDas(sources)?.month).toBe('2026-12');
  });

  test('is null without an opening date', () => {
    expect(findNextDas(buildDasSources({ profile: { openingDate: undefined } }))).toBeNull();
  });
});

test.each([
  ['2026-10-20', ['2026-07', '2026-08']],
  ['2026-10-21', ['2026-07', '2026-08', '2026-09']],
  ['2026-08-20', []],
])('listPastDueMonths on %s for a July opening is %j', (today, expected) => {
  expect(listPastDueMonths('2026-07-06', today)).toEqual(expected);
});

test('countOverdueMonths counts across years', () => {
  const dasPayments = buildDasPayments('2025-03', '2025-10');

  expect(countOverdueMonths(buildDasSources({ dasPayments }))).toBe(10);
});

describe('summarizeDasRows', () => {
  test('counts overdue months as outstanding and skips months before the opening', () => {
    const sources = buildDasSources({
      profile: { openingDate: '2026-07-06' },
      dasPayments: buildDasPayments('2026-07', '2026-07'),
    });

    expect(summarizeDasRows(listDasRows(sources, 2026))).toEqual({
      paidCount: 1,
      outstandingCount: 5,
      totals: { paid: 82_05, outstanding: 410_25 },
    });
  });

  test('has no totals for a year without amounts', () => {
    const sources = buildDasSources({ profile: { openingDate: '2020-01-10' } });

    expect(summarizeDasRows(listDasRows(sources, 2021)).totals).toBeNull();
  });
});

test('getFirstDasYear reaches a dated payment before the opening year', () => {
  const dasPayments = { '2024-11': { id: '2024-11', amount: 71_60, paidOn: '2024-12-10' } };

  expect(getFirstDasYear(buildDasSources({ dasPayments }))).toBe(2024);
});

test.each([
  ['the statutory amount', { id: '2025-06', amount: 76_90 }],
  ['no amount before the wage table', { id: '2021-06' }],
  ['no estimated amount', { id: '2027-06' }],
])('buildUndatedPayment stores %s', (_name, expected) => {
  expect(buildUndatedPayment(buildProfile(), expected.id)).toStrictEqual(expected);
});
