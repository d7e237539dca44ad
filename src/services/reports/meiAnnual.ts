import { formatBasisPoints, formatCents, formatInteger } from '../../domain/money';
import {
  computeMeiAnnualReport,
  EXEMPT_BASIS_POINTS,
  type DeclarationFigure,
  type MeiAnnualReport,
} from '../../domain/reports/meiReports';
import type { ReportSources } from '../../domain/reports/period';
import { getDeclarationDueDate } from '../../domain/tax/declaration';
import { renderDasTable } from './dasTable';
import type { ReportContent } from './document';
import type { HtmlValue } from './html';
import { formatMonthName, formatNumericDate } from './labels';
import {
  listRevenueNotes,
  renderBeforeOpeningRow,
  renderEmptyNotice,
  renderRevenue,
  renderRevenueCell,
} from './meiParts';
import {
  renderAmount,
  renderColumnRow,
  renderColumnTable,
  renderFigureRow,
  renderFigureTable,
  renderHighlight,
  renderNotes,
  renderNotice,
  renderSectionTitle,
} from './parts';

function renderDeclarationRows(label: string, { amount, split }: DeclarationFigure): HtmlValue {
  return [
    renderFigureRow(label, formatCents(amount), 'total'),
    renderFigureRow('Com nota fiscal', renderRevenue(split.withInvoice), 'detail'),
    renderFigureRow('Sem nota fiscal', renderRevenue(split.withoutInvoice), 'detail'),
  ];
}

function renderDeclaration(report: MeiAnnualReport, year: number): HtmlValue {
  return [
    renderSectionTitle('Valores para a declaração'),
    renderFigureTable([
      renderDeclarationRows('Receita de comércio e indústria', report.goods),
      renderDeclarationRows('Receita de prestação de serviços', report.services),
    ]),
    renderHighlight('Receita bruta total', formatCents(report.grossRevenue)),
    renderFigureTable([
      renderBeforeOpeningRow(report),
      report.ceiling &&
        renderFigureRow('Prazo de entrega', formatNumericDate(getDeclarationDueDate(year))),
    ]),
  ];
}

function renderMonths(report: MeiAnnualReport): HtmlValue {
  const rows = report.months.map(({ month, goods, services, total }) => {
    const marker = report.emptyMonths.includes(month) ? '\u00A0†' : '';
    return renderColumnRow(
      formatMonthName(month) + marker,
      [goods, services, total].map(renderRevenueCell),
    );
  });
  const totals = [report.goods.split.total, report.services.split.total, report.declaredTotal];
  return [
    renderSectionTitle('Receita mês a mês (R$)'),
    renderColumnTable(
      ['Mês'],
      ['Comércio e\u00A0indústria', 'Serviços', 'Total'],
      [rows, renderColumnRow('Total', totals.map(renderRevenueCell), 'total')],
    ),
  ];
}

function renderRevenueNotes(report: MeiAnnualReport): HtmlValue {
  const splits = [report.goods.split, report.services.split];
  const revenues = [
    ...splits.flatMap(split => [split.withInvoice, split.withoutInvoice]),
    ...report.months.flatMap(month => [month.goods, month.services]),
  ];
  return renderNotes([
    report.emptyMonths.length > 0 &&
      '† Mês sem venda registrada e sem total informado. Confira antes de declarar.',
    ...listRevenueNotes(report, revenues),
    splits.some(split => split.total < 0) &&
      'Uma receita que fecha o ano negativa entra na declaração como R$ 0,00.',
  ]);
}

function renderCeiling(ceiling: NonNullable<MeiAnnualReport['ceiling']>): HtmlValue {
  return [
    renderSectionTitle('Limite de faturamento'),
    renderFigureTable([
      renderFigureRow(
        ceiling.isProrated ? 'Limite do ano, proporcional à abertura' : 'Limite do ano',
        formatCents(ceiling.limit),
      ),
      renderFigureRow(
        `Receita contada no limite (${formatInteger(ceiling.percent)}%)`,
        renderAmount(ceiling.used),
      ),
      ceiling.excess > 0
        ? renderFigureRow('Acima do limite', formatCents(ceiling.excess), 'total')
        : renderFigureRow('Limite não usado', formatCents(ceiling.remaining), 'total'),
    ]),
  ];
}

function renderExemptShare(report: MeiAnnualReport): HtmlValue {
  return [
    renderSectionTitle('Parcela isenta no Imposto de Renda'),
    renderFigureTable([
      renderFigureRow(
        `${formatBasisPoints(EXEMPT_BASIS_POINTS.goods)}% da receita de comércio e indústria`,
        formatCents(report.goods.exemptShare),
      ),
      renderFigureRow(
        `${formatBasisPoints(EXEMPT_BASIS_POINTS.services)}% da receita de serviços`,
        formatCents(report.services.exemptShare),
      ),
    ]),
    renderHighlight('Parcela isenta', formatCents(report.exemptShare)),
    renderNotes([
      'Até este valor, o lucro do MEI é isento na declaração de pessoa física (LC 123/2006, art. 14). Transporte tem outros percentuais.',
      'Este resumo não substitui a DASN-SIMEI, que é entregue no Portal do Simples Nacional.',
    ]),
  ];
}

function renderCeilingAndDas(report: MeiAnnualReport, { profile }: ReportSources): HtmlValue {
  if (!report.ceiling) {
    return renderNotice(
      profile.openingDate
        ? `O MEI foi aberto em ${formatNumericDate(profile.openingDate)}: neste ano não há limite, DAS nem declaração.`
        : 'Sem a data de abertura do MEI, não é possível mostrar o limite nem o DAS.',
    );
  }
  return [
    renderCeiling(report.ceiling),
    renderNotes([
      report.ceiling.limit !== report.ceiling.statutoryLimit &&
        `O limite foi alterado no app. O limite padrão deste ano é ${formatCents(report.ceiling.statutoryLimit)}.`,
      report.beforeOpening !== 0 &&
        `Por cautela, o limite conta ${formatCents(report.beforeOpening)} de receita anterior à abertura. Confirme com um contador.`,
    ]),
    renderDasTable(report),
  ];
}

export function renderMeiAnnual(sources: ReportSources, year: number): ReportContent {
  const report = computeMeiAnnualReport(sources, year);
  return {
    title: 'Resumo para a declaração anual do MEI',
    subtitle: 'DASN-SIMEI',
    filePrefix: 'Resumo DASN-SIMEI',
    pages: [
      [
        renderEmptyNotice(report),
        renderDeclaration(report, year),
        renderMonths(report),
        renderRevenueNotes(report),
      ],
      [renderCeilingAndDas(report, sources), renderExemptShare(report)],
    ],
  };
}
