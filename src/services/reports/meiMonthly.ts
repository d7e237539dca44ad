import type { Month } from '../../domain/dates';
import { ACTIVITIES, type Activity } from '../../domain/records';
import {
  computeRevenueReport,
  sumActivities,
  type InvoiceSplit,
} from '../../domain/reports/meiReports';
import type { ReportSources } from '../../domain/reports/period';
import type { ReportContent } from './document';
import { html, type HtmlValue } from './html';
import {
  listRevenueNotes,
  renderBeforeOpeningRow,
  renderEmptyNotice,
  renderRevenue,
} from './meiParts';
import {
  renderFigureRow,
  renderFigureTable,
  renderHighlight,
  renderNotes,
  renderSectionTitle,
} from './parts';

interface FormGroup {
  title: string;
  numerals: [withoutInvoice: string, withInvoice: string, total: string];
}

const FORM_GROUPS: Record<Activity, FormGroup> = {
  resale: { title: 'Revenda de mercadorias', numerals: ['I', 'II', 'III'] },
  manufacturing: { title: 'Venda de produtos industrializados', numerals: ['IV', 'V', 'VI'] },
  service: { title: 'Prestação de serviços', numerals: ['VII', 'VIII', 'IX'] },
};

const SIGNATURE = html`<div class="signature">
  <p>Local e data</p>
  <p>Assinatura do empresário</p>
</div>`;

function renderGroup({ title, numerals }: FormGroup, split: InvoiceSplit): HtmlValue {
  return [
    renderSectionTitle(title),
    renderFigureTable([
      renderFigureRow(
        'Receita com dispensa de emissão de documento fiscal',
        renderRevenue(split.withoutInvoice),
        'plain',
        numerals[0],
      ),
      renderFigureRow(
        'Receita com documento fiscal emitido',
        renderRevenue(split.withInvoice),
        'plain',
        numerals[1],
      ),
      renderFigureRow(
        `Total (${numerals[0]} + ${numerals[1]})`,
        renderRevenue(split.total),
        'total',
        numerals[2],
      ),
    ]),
  ];
}

export function renderMeiMonthly(sources: ReportSources, month: Month): ReportContent {
  const report = computeRevenueReport(sources, [month]);
  const lineRevenues = ACTIVITIES.flatMap(activity => Object.values(report.declared[activity]));
  const page = [
    renderEmptyNotice(report),
    ACTIVITIES.map(activity =>
      renderGroup(FORM_GROUPS[activity], sumActivities(report.declared, [activity])),
    ),
    renderHighlight(
      'X – Total geral das receitas brutas no mês (III\u00A0+\u00A0VI\u00A0+\u00A0IX)',
      renderRevenue(report.declaredTotal),
    ),
    renderFigureTable(renderBeforeOpeningRow(report)),
    SIGNATURE,
    renderNotes([
      ...listRevenueNotes(report, lineRevenues),
      'Guarde com este relatório as notas fiscais de compra e as notas emitidas no mês.',
    ]),
  ];
  return {
    title: 'Relatório Mensal das Receitas Brutas',
    subtitle: 'Microempreendedor Individual (MEI)',
    filePrefix: 'Receitas brutas',
    pages: [page],
  };
}
