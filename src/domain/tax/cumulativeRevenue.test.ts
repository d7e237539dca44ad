import { computeCeilingStatus } from './ceilingStatus';
import { listCumulativeRevenue } from './cumulativeRevenue';

const STATUS = computeCeilingStatus(
  2026,
  { limit: 81_000_00, statutoryLimit: 81_000_00 },
  Array.from({ length: 12 }, () => ({ total: 100_00, beforeOpening: 0 })),
);

test('ends at the current month without a projection', () => {
  expect(listCumulativeRevenue(STATUS, '2026-03', null).map(({ total }) => total)).toEqual([
    100_00, 200_00, 300_00,
  ]);
});

test("a projected month's revenue leaves out the rest of the current month", () => {
  const byMonth = { '2026-11': 1_200_00, '2026-12': 1_500_00 };

  const points = listCumulativeRevenue(STATUS, '2026-11', {
    yearEnd: 1_500_00,
    isAboveLimit: false,
    byMonth,
  });

  expect(points.at(-1)).toEqual({
    month: '2026-12',
    revenue: 300_00,
    total: 1_500_00,
    isProjected: true,
  });
});
