import { buildExpense, buildRefund, buildSale } from '../../../test/builders';
import { buildReportSources, buildReportText, OCTOBER, YEAR_2026 } from '../../../test/reports';
import { buildReport } from './report';

describe.each([
  ['MEI', OCTOBER],
  ['MEI', YEAR_2026],
  ['CPF', OCTOBER],
  ['CPF', YEAR_2026],
])('in %s mode for %j', (mode, period) => {
  test('prints the name as typed', () => {
    const displayName = 'Conceição & Filhos <ME>';

    expect(buildReportText({ profile: { mode, displayName } }, period)).toContain(displayName);
  });

  test("turns none of the owner's text into markup", () => {
    const text = '<img src="x">';
    const sources = buildReportSources({
      profile: { mode, displayName: text },
      sales: [buildSale({ description: text })],
      refunds: [buildRefund({ reason: text })],
      expenses: [buildExpense({ note: text })],
    });

    expect(buildReport(sources, period).html).not.toContain('<img');
  });
});

test('forbids scripts and requests', () => {
  expect(buildReport(buildReportSources(), OCTOBER).html).toContain(
    `content="default-src 'none'; style-src 'unsafe-inline'"`,
  );
});

test.each([
  ['2026-10', 'Período de apuração Outubro de 2026 (parcial) Nenhuma'],
  ['2026-09', 'Período de apuração Setembro de 2026 Nenhuma'],
])('marks only a period in progress as partial: %s', (month, expectedText) => {
  expect(buildReportText({}, { unit: 'month', month })).toContain(expectedText);
});

test('says that the taxpayer number is missing', () => {
  expect(buildReportText({ profile: { cnpj: undefined } }, OCTOBER)).toContain(
    'CNPJ Não informado',
  );
});
