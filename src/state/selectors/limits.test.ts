import { buildRefund, buildSale, type DataOverrides } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/services';
import { buildPriorRevenueByMonth } from '../../../test/priorRevenue';
import { createTestStore } from '../../../test/store';
import { applyChanges } from '../../domain/collection';
import {
  selectCeilingOutlook,
  selectCeilingStatus,
  selectDarf,
  selectIncomeStatus,
} from './limits';
import {
  selectEmptyMonthCount,
  selectPriorRevenueMonths,
  selectYearToComplete,
} from './priorRevenue';
import { selectYearToDeclare } from './reports';

async function createState(data: DataOverrides, today = '2026-10-14') {
  const { store } = await createTestStore(data, createFakeServices({ today }));
  return store.getState();
}

function buildSales(grossValueByDate: Record<string, number>) {
  return Object.entries(grossValueByDate).map(([date, grossValue]) =>
    buildSale({ date, grossValue }),
  );
}

describe('selectCeilingStatus', () => {
  test('sums sales less refunds plus prior revenue', async () => {
    const state = await createState({
      sales: [buildSale({ grossValue: 1_000_00 })],
      refunds: [buildRefund({ amount: 200_00 })],
      priorRevenue: buildPriorRevenueByMonth({ '2026-02': 64_000_00 }),
    });

    expect(selectCeilingStatus(state, 2026)).toMatchObject({ used: 64_800_00, level: 'reached80' });
  });

  test('is null without an opening date', async () => {
    const state = await createState({ profile: { openingDate: undefined } });

    expect(selectCeilingStatus(state, 2026)).toBeNull();
  });

  test('keeps its reference when another year changes', async () => {
    const state = await createState({ sales: [buildSale()] });
    const sales = applyChanges(state.sales, { added: [buildSale({ date: '2025-06-01' })] });

    expect(selectCeilingStatus({ ...state, sales }, 2026)).toBe(selectCeilingStatus(state, 2026));
  });
});

describe('selectCeilingOutlook', () => {
  async function getOutlook(data: DataOverrides, today?: string) {
    return selectCeilingOutlook(await createState(data, today), 2026)!;
  }

  const sales = buildSales({ '2026-01-10': 6_000_00, '2026-02-10': 6_000_00 });

  test('divides the remaining amount among the current and later months', async () => {
    expect(await getOutlook({ sales })).toMatchObject({ monthlyAllowance: 23_000_00 });
  });

  test('starts at an opening that is still ahead', async () => {
    expect(
      await getOutlook({ profile: { openingDate: '2026-07-06' } }, '2026-01-08'),
    ).toMatchObject({
      elapsedFraction: null,
      monthlyAllowance: 6_750_00,
    });
  });

  test('projects the daily average of 60 days over the year', async () => {
    const { projection } = await getOutlook({ sales }, '2026-03-01');

    expect(projection).toMatchObject({ yearEnd: 73_000_00, isAboveLimit: false });
  });

  test('measures the pace from the opening date', async () => {
    const { projection } = await getOutlook({
      profile: { openingDate: '2026-08-16' },
      sales: buildSales({ '2026-08-20': 9_000_00, '2026-09-20': 9_000_00 }),
    });

    expect(projection).toMatchObject({ yearEnd: 41_400_00, isAboveLimit: true });
  });

  test('has no projection after 59 days', async () => {
    expect((await getOutlook({ sales }, '2026-02-28')).projection).toBeNull();
  });

  test('has no projection while a month is empty', async () => {
    expect((await getOutlook({ sales }, '2026-04-01')).projection).toBeNull();
  });

  test('has no projection from one month of revenue', async () => {
    const priorRevenue = buildPriorRevenueByMonth({ '2026-01': 9_000_00, '2026-02': 0 });

    expect((await getOutlook({ priorRevenue }, '2026-03-20')).projection).toBeNull();
  });
});

describe('empty months', () => {
  test('are the ended months since the opening without a sale or a total', async () => {
    const state = await createState({
      profile: { openingDate: '2026-05-20' },
      sales: [buildSale({ date: '2026-06-02' })],
      priorRevenue: buildPriorRevenueByMonth({ '2026-07': 0 }),
    });

    expect(selectEmptyMonthCount(state, 2026)).toBe(3);
  });

  test.each([
    ['2027-01-08', 2026],
    ['2027-02-08', 2027],
  ])('on %s a new owner is asked about %i', async (today, expected) => {
    expect(selectYearToComplete(await createState({}, today))).toBe(expected);
  });

  test('a total before the opening stays editable', async () => {
    const state = await createState({
      profile: { openingDate: '2026-09-01' },
      priorRevenue: buildPriorRevenueByMonth({ '2026-02': 100_00 }),
    });

    expect(selectPriorRevenueMonths(state, 2026)).toEqual(['2026-02', '2026-09']);
  });
});

test.each([
  ['2027-05-31', '2026-12-20', 2026],
  ['2027-06-01', '2026-12-20', null],
  ['2027-02-01', '2027-01-05', null],
])(
  'on %s the year to declare of an MEI opened on %s is %s',
  async (today, openingDate, expected) => {
    expect(selectYearToDeclare(await createState({ profile: { openingDate } }, today))).toBe(
      expected,
    );
  },
);

describe('selectIncomeStatus', () => {
  test("owes no tax past the owner's limit while within the legal exemption", async () => {
    const state = await createState({ sales: [buildSale({ grossValue: 4_000_00 })] });

    expect(selectIncomeStatus(state, '2026-10')).toMatchObject({ level: 'reached100', tax: 0 });
  });

  test("owes tax below an owner's limit that is above the legal exemption", async () => {
    const state = await createState({
      profile: { monthlyExemption: 20_000_00 },
      sales: [buildSale({ grossValue: 7_607_20 })],
    });

    expect(selectIncomeStatus(state, '2026-10')).toMatchObject({ level: 'below80', tax: 1_016_27 });
  });

  test('counts income from companies in the limit but not in the tax', async () => {
    const state = await createState({
      sales: [
        buildSale({ grossValue: 7_607_20 }),
        buildSale({ grossValue: 3_000_00, payerType: 'company' }),
      ],
      refunds: [buildRefund({ amount: 1_000_00, payerType: 'company' })],
    });

    expect(selectIncomeStatus(state, '2026-10')).toMatchObject({ used: 9_607_20, tax: 1_016_27 });
  });
});

test('selectDarf carries a small tax into the next year', async () => {
  const sales = buildSales({ '2026-11-10': 5_020_00, '2027-01-05': 5_020_00 });

  expect(selectDarf(await createState({ sales }, '2027-01-08'), '2027-01')).toEqual({
    carriedAmount: 7_16,
    amount: 14_32,
    dueDate: '2027-02-26',
  });
});
