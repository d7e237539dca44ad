import { buildRefund, buildSale } from '../../../test/builders';
import { buildPriorRevenue, buildReportText, OCTOBER } from '../../../test/reports';

test('puts each activity and invoice status on its line of the form', () => {
  const priorRevenue = buildPriorRevenue('2026-10', {
    resale: { withoutInvoice: 1_00, withInvoice: 2_00 },
    manufacturing: { withoutInvoice: 10_00, withInvoice: 20_00 },
    service: { withoutInvoice: 100_00, withInvoice: 200_00 },
  });

  expect(buildReportText({ priorRevenue }, OCTOBER)).toContain(
    [
      'Revenda de mercadorias',
      'I Receita com dispensa de emissão de documento fiscal R$ 1,00',
      'II Receita com documento fiscal emitido R$ 2,00',
      'III Total (I + II) R$ 3,00',
      'Venda de produtos industrializados',
      'IV Receita com dispensa de emissão de documento fiscal R$ 10,00',
      'V Receita com documento fiscal emitido R$ 20,00',
      'VI Total (IV + V) R$ 30,00',
      'Prestação de serviços',
      'VII Receita com dispensa de emissão de documento fiscal R$ 100,00',
      'VIII Receita com documento fiscal emitido R$ 200,00',
      'IX Total (VII + VIII) R$ 300,00',
      'X – Total geral das receitas brutas no mês (III + VI + IX) R$ 333,00',
      'Local e data Assinatura do empresário',
    ].join(' '),
  );
});

test('prints a line that refunds take below zero signed, with a footnote', () => {
  const text = buildReportText({ refunds: [buildRefund({ amount: 50_00 })] }, OCTOBER);

  expect(text).toContain('de documento fiscal * -R$ 50,00');
  expect(text).toContain('* Valor negativo');
});

test('has no footnote when no line is negative', () => {
  const data = { sales: [buildSale()], refunds: [buildRefund()] };

  expect(buildReportText(data, OCTOBER)).not.toContain('*');
});

test('does not call a month empty when refunds cancel its sales', () => {
  const data = { sales: [buildSale()], refunds: [buildRefund({ amount: 100_00 })] };

  expect(buildReportText(data, OCTOBER)).not.toContain('Nenhuma receita');
});
