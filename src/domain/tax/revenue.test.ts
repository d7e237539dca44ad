import {
  buildRefund,
  buildSale,
  buildStoredData,
  type DataOverrides,
} from '../../../test/builders';
import { buildPriorRevenueByMonth } from '../../../test/priorRevenue';
import { listYearMonths } from '../dates';
import { computeMeiRevenue } from './revenue';

function computeRevenue(data: DataOverrides, openingDate = '2025-03-10') {
  return computeMeiRevenue(buildStoredData(data), listYearMonths(2026), openingDate);
}

test('splits gross sales less refunds by activity and invoice status', () => {
  const { declared } = computeRevenue({
    sales: [
      buildSale({ grossValue: 300_00, feeValue: 40_00 }),
      buildSale({ grossValue: 200_00, activity: 'service', hasInvoice: true }),
    ],
    refunds: [buildRefund({ amount: 50_00 })],
  });

  expect(declared).toMatchObject({
    resale: { withInvoice: 0, withoutInvoice: 250_00 },
    service: { withInvoice: 200_00, withoutInvoice: 0 },
  });
});

test('leaves out the records of other years', () => {
  expect(computeRevenue({ sales: [buildSale({ date: '2025-12-31' })] }).total).toBe(0);
});

test('counts revenue before the opening in the total but does not declare it', () => {
  const sales = [
    buildSale({ date: '2026-07-09', grossValue: 30_00 }),
    buildSale({ date: '2026-07-10', grossValue: 70_00 }),
  ];

  expect(computeRevenue({ sales }, '2026-07-10')).toMatchObject({
    declared: { resale: { withoutInvoice: 70_00 } },
    beforeOpening: 30_00,
    total: 100_00,
  });
});

test('declares the prior revenue of the opening month', () => {
  const priorRevenue = buildPriorRevenueByMonth({ '2026-07': 900_00 });

  expect(computeRevenue({ priorRevenue }, '2026-07-31')).toMatchObject({
    beforeOpening: 0,
    total: 900_00,
  });
});
