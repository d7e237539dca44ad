import { buildSale } from '../../../test/builders';
import { buildPriorRevenue, buildReportSources } from '../../../test/reports';
import { getFirstReportMonth, getInitialReportYear } from './period';

describe('getInitialReportYear', () => {
  test.each([
    ['2027-01-01', 2026],
    ['2027-05-31', 2026],
    ['2027-06-01', 2027],
  ])('on %s, with a sale in 2026, is %i', (today, expectedYear) => {
    const sources = buildReportSources({ sales: [buildSale()] }, today);

    expect(getInitialReportYear(sources)).toBe(expectedYear);
  });

  test('is the current year when the previous one has no data', () => {
    expect(getInitialReportYear(buildReportSources({}, '2027-02-10'))).toBe(2027);
  });

  test.each([
    ['MEI', 2026],
    ['CPF', 2027],
  ])('in %s mode, with only prior revenue in 2026, is %i', (mode, expectedYear) => {
    const data = { profile: { mode }, priorRevenue: buildPriorRevenue('2026-12', {}) };

    expect(getInitialReportYear(buildReportSources(data, '2027-02-10'))).toBe(expectedYear);
  });
});

describe('getFirstReportMonth', () => {
  test.each([
    ['the opening month of an MEI without records', {}, '2025-03'],
    ['the month of an earlier sale', { sales: [buildSale({ date: '2024-11-02' })] }, '2024-11'],
    ['the current month before the opening', { profile: { openingDate: '2026-12-01' } }, '2026-10'],
    ['the current month in CPF mode without records', { profile: { mode: 'CPF' } }, '2026-10'],
  ])('is %s', (_, data, expectedMonth) => {
    expect(getFirstReportMonth(buildReportSources(data))).toBe(expectedMonth);
  });
});
