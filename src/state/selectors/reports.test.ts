import * as fc from 'fast-check';
import {
  buildExpense,
  buildRefund,
  buildSale,
  buildStoredData,
  buildWithdrawal,
} from '../../../test/builders';
import { buildPriorRevenue, extractReportText } from '../../../test/reports';
import { getMonth, listYearMonths, shiftDate } from '../../domain/dates';
import { formatCents, MAX_CENTS } from '../../domain/money';
import { ACTIVITIES } from '../../domain/records';
import { computeCashBook } from '../../domain/reports/cashBook';
import { computeMeiAnnualReport, computeRevenueReport } from '../../domain/reports/meiReports';
import { computeProfit, type Totals } from '../../domain/totals';
import { buildReport } from '../../services/reports/report';
import type { RootState } from '../rootReducer';
import { selectCeilingStatus } from './limits';
import { selectReportSources } from './reports';
import { selectMonthTotals, selectYearTotals } from './totals';

const YEAR = 2026;
const MONTHS = listYearMonths(YEAR);

const createDateArbitrary = (dayCount: number) =>
  fc.nat(dayCount).map(dayIndex => shiftDate('2025-12-15', dayIndex));
/** Reaches into the years before and after `YEAR`. */
const date = createDateArbitrary(400);
const cents = fc.nat(MAX_CENTS);
const amount = fc.integer({ min: 1, max: MAX_CENTS });
const signedCents = fc.integer({ min: -MAX_CENTS, max: MAX_CENTS });
const classification = { activity: fc.constantFrom(...ACTIVITIES), hasInvoice: fc.boolean() };
const split = fc.record({ withInvoice: cents, withoutInvoice: cents });

const sale = fc.record({
  ...classification,
  date,
  grossValue: amount,
  quantity: fc.integer({ min: 1, max: 999 }),
  unitCost: fc.option(cents),
  feeType: fc.constantFrom('amount', 'percent'),
  feeValue: fc.nat(10_000),
  shipping: signedCents,
  packaging: cents,
});
const refund = fc.record({
  ...classification,
  date,
  amount,
  recoveredCost: cents,
  recoveredFees: signedCents,
});
const priorRevenue = fc
  .tuple(date.map(getMonth), fc.record({ resale: split, manufacturing: split, service: split }))
  .map(([month, revenue]) => buildPriorRevenue(month, revenue));

const storedData = fc.record({
  profile: fc.record({
    openingDate: createDateArbitrary(380),
    annualCeilingByYear: fc.record({ [YEAR]: amount }, { requiredKeys: [] }),
  }),
  sales: fc.array(sale.map(buildSale)),
  refunds: fc.array(refund.map(buildRefund)),
  expenses: fc.array(fc.record({ date, amount }).map(buildExpense)),
  withdrawals: fc.array(fc.record({ date, amount }).map(buildWithdrawal)),
  priorRevenue,
});

async function expectForAnyRecords(assertState: (state: RootState) => void) {
  const property = fc.property(storedData, data =>
    assertState({ ...buildStoredData(data), session: { today: '2027-02-01' } }),
  );
  await fc.assert(property, { seed: 2026, numRuns: 150 });
}

function getCashFigures(totals: Totals) {
  return { income: totals.grossValue, balance: computeProfit(totals) - totals.otherExpenses };
}

test('declared revenue plus revenue before the opening is the progress toward the ceiling', async () => {
  await expectForAnyRecords(state => {
    const report = computeMeiAnnualReport(selectReportSources(state), YEAR);
    const declaredRevenue = report.goods.split.total + report.services.split.total;

    expect(declaredRevenue + report.beforeOpening).toBe(selectCeilingStatus(state, YEAR).used);
  });
});

test('the annual summary has the figures of the ceiling screen', async () => {
  await expectForAnyRecords(state => {
    const { ceiling } = computeMeiAnnualReport(selectReportSources(state), YEAR);
    const { limit, statutoryLimit, used, remaining, excess, percent } = selectCeilingStatus(
      state,
      YEAR,
    );

    expect(ceiling).toMatchObject({ limit, statutoryLimit, used, remaining, excess, percent });
  });
});

test('the monthly reports have the monthly revenue of the ceiling screen', async () => {
  await expectForAnyRecords(state => {
    const sources = selectReportSources(state);
    const reports = MONTHS.map(month => computeRevenueReport(sources, [month]));

    expect(reports.map(report => report.declaredTotal + report.beforeOpening)).toEqual(
      selectCeilingStatus(state, YEAR).months.map(month => month.revenue),
    );
  });
});

test('a monthly cash book closes at the profit of its month less other expenses', async () => {
  await expectForAnyRecords(state => {
    const books = MONTHS.map(month => computeCashBook(selectReportSources(state), [month]));

    expect(books).toMatchObject(
      MONTHS.map(month => getCashFigures(selectMonthTotals(state, month))),
    );
  });
});

test('the annual cash book prints the profit of the year less other expenses', async () => {
  await expectForAnyRecords(state => {
    const sources = selectReportSources({ ...state, profile: { ...state.profile, mode: 'CPF' } });
    const text = extractReportText(buildReport(sources, { unit: 'year', year: YEAR }).html);
    const { balance } = getCashFigures(selectYearTotals(state, YEAR));

    expect(/Saldo final.*?(-?R\$ \S+)/.exec(text)[1]).toBe(formatCents(balance));
  });
});
