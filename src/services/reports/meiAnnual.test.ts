import { buildRefund, buildSale } from '../../../test/builders';
import { buildPriorRevenue, buildReportText, YEAR_2026 } from '../../../test/reports';

const DATA_AROUND_OPENING = {
  profile: { openingDate: '2026-07-10' },
  sales: [buildSale({ date: '2026-07-09', grossValue: 30_00 }), buildSale({ date: '2026-07-10' })],
};

test('shows revenue before the opening on its own line, outside the total', () => {
  expect(buildReportText(DATA_AROUND_OPENING, YEAR_2026)).toContain(
    'Receita bruta total R$ 100,00 Receita anterior à abertura (fora do total) R$ 30,00',
  );
});

test('counts revenue before the opening against the prorated limit', () => {
  expect(buildReportText(DATA_AROUND_OPENING, YEAR_2026)).toContain(
    'proporcional à abertura R$ 40.500,00 Receita contada no limite (0%) R$ 130,00',
  );
});

test('stops a declaration figure at zero', () => {
  const refunds = [buildRefund({ activity: 'service', amount: 50_00 })];

  const text = buildReportText({ sales: [buildSale()], refunds }, YEAR_2026);

  expect(text).toContain('Receita de prestação de serviços R$ 0,00');
  expect(text).toContain('Receita bruta total R$ 100,00');
  expect(text).toContain('entra na declaração como R$ 0,00');
});

test('lists prior revenue in its month', () => {
  const service = { withInvoice: 700_00, withoutInvoice: 0 };
  const priorRevenue = buildPriorRevenue('2026-02', { service });

  expect(buildReportText({ priorRevenue }, YEAR_2026)).toContain('Fevereiro 0,00 700,00 700,00');
});

test('marks the ended months that have no sale and no total', () => {
  const text = buildReportText(DATA_AROUND_OPENING, YEAR_2026);

  expect(text).toContain('† Mês sem venda registrada');
  expect(text.match(/\w+(?= † 0,00)/g)).toEqual(['Agosto', 'Setembro']);
});

test('shows the excess over the limit', () => {
  expect(buildReportText({ sales: [buildSale({ grossValue: 90_000_00 })] }, YEAR_2026)).toContain(
    'Acima do limite R$ 9.000,00',
  );
});

test("gives the statutory limit beside the owner's own", () => {
  const profile = { annualCeilingByYear: { 2026: 60_000_00 } };

  expect(buildReportText({ profile }, YEAR_2026)).toMatch(
    /Limite do ano R\$ 60\.000,00 .* O limite padrão deste ano é R\$ 81\.000,00/,
  );
});

test('exempts 8% of goods revenue and 32% of services revenue', () => {
  const sales = ['resale', 'manufacturing', 'service'].map(activity => buildSale({ activity }));

  expect(buildReportText({ sales }, YEAR_2026)).toContain(
    '8% da receita de comércio e indústria R$ 16,00 32% da receita de serviços R$ 32,00 Parcela isenta R$ 48,00',
  );
});

test('lists the DAS of each month and sums the paid ones', () => {
  const dasPayments = { '2026-07': { id: '2026-07', amount: 80_00, paidOn: '2026-08-18' } };

  const text = buildReportText({ ...DATA_AROUND_OPENING, dasPayments }, YEAR_2026);

  expect(text).toContain('Junho – Antes da abertura –');
  expect(text).toContain('Julho 20/08/2026 Pago em 18/08/2026 80,00');
  expect(text).toContain('Agosto 21/09/2026 Atrasado 82,05');
  expect(text).toContain('Setembro 20/10/2026 Em aberto 82,05');
  expect(text).toContain('Total pago 80,00');
});

test('gives 31 May of the next year as the deadline', () => {
  expect(buildReportText({}, YEAR_2026)).toContain('Prazo de entrega 31/05/2027');
});

test('labels an estimated DAS amount', () => {
  expect(buildReportText({}, { unit: 'year', year: 2099 })).toContain('† Valor estimado');
});

test('shows no limit, DAS or deadline for a year before the opening', () => {
  const text = buildReportText({}, { unit: 'year', year: 2024 });

  expect(text).toContain('O MEI foi aberto em 10/03/2025');
  expect(text).not.toMatch(/Limite do ano|Pagamentos do DAS|Prazo de entrega/);
});

test('says that the limit needs an opening date', () => {
  expect(buildReportText({ profile: { openingDate: undefined } }, YEAR_2026)).toContain(
    'Sem a data de abertura do MEI',
  );
});
