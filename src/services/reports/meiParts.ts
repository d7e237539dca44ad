import { formatCents, type Cents } from '../../domain/money';
import type { RevenueReport } from '../../domain/reports/meiReports';
import type { Html, HtmlValue } from './html';
import { renderAmount, renderAmountCell, renderFigureRow, renderNotice } from './parts';

function getMarker(revenue: Cents): string {
  return revenue < 0 ? '*' : '';
}

/** A negative `revenue` refers to the footnote of `listRevenueNotes`. */
export function renderRevenue(revenue: Cents): HtmlValue {
  return renderAmount(revenue, formatCents, getMarker(revenue));
}

export function renderRevenueCell(revenue: Cents): Html {
  return renderAmountCell(revenue, getMarker(revenue));
}

export function renderEmptyNotice({ hasRecords }: RevenueReport): HtmlValue {
  return !hasRecords && renderNotice('Nenhuma receita registrada neste período.');
}

export function renderBeforeOpeningRow({ beforeOpening }: RevenueReport): HtmlValue {
  return (
    beforeOpening !== 0 &&
    renderFigureRow('Receita anterior à abertura (fora do total)', renderRevenue(beforeOpening))
  );
}

/** `revenues` are the signed figures on the page. */
export function listRevenueNotes(
  report: RevenueReport,
  revenues: readonly Cents[],
): (string | false)[] {
  return [
    Math.min(report.beforeOpening, ...revenues) < 0 &&
      '* Valor negativo: as devoluções e os cancelamentos superaram as vendas desta linha.',
    'Receita bruta é o valor das vendas antes de taxas e custos, menos devoluções e cancelamentos.',
    report.hasPriorRevenue &&
      'Inclui faturamento informado como total do mês, sem o registro de cada venda.',
  ];
}
