import type { MeiAnnualReport } from '../../domain/reports/meiReports';
import type { DasRow, DasStatus } from '../../domain/tax/das';
import { html, type Html, type HtmlValue } from './html';
import { formatMonthName, formatNumericDate } from './labels';
import {
  renderAmountCell,
  renderColumnRow,
  renderColumnTable,
  renderNotes,
  renderSectionTitle,
} from './parts';

const STATUS_LABELS: Record<DasStatus, HtmlValue> = {
  paid: 'Pago',
  outstanding: 'Em aberto',
  overdue: html`<span class="negative">Atrasado</span>`,
  beforeOpening: 'Antes da abertura',
};

function renderDasRow({ month, dueDate, status, paidOn, amount, isEstimate }: DasRow): Html {
  return renderColumnRow(formatMonthName(month), [
    html`<td>${status === 'beforeOpening' ? '–' : formatNumericDate(dueDate)}</td>`,
    html`<td>${paidOn ? `Pago em ${formatNumericDate(paidOn)}` : STATUS_LABELS[status]}</td>`,
    amount === null
      ? html`<td class="amount">–</td>`
      : renderAmountCell(amount, isEstimate ? '†' : ''),
  ]);
}

export function renderDasTable({ dasRows, dasPaidTotal }: MeiAnnualReport): HtmlValue {
  const totalRow = html`<tr class="total">
    <td colspan="3">Total pago</td>
    ${renderAmountCell(dasPaidTotal)}
  </tr>`;
  return [
    renderSectionTitle('Pagamentos do DAS (R$)'),
    renderColumnTable(
      ['Mês', 'Vencimento', 'Situação'],
      ['Valor'],
      [dasRows.map(renderDasRow), totalRow],
    ),
    renderNotes([
      dasRows.some(row => row.isEstimate) && '† Valor estimado. Confira na guia do PGMEI.',
      dasRows.some(row => row.status === 'paid' && row.amount === null) &&
        'Os meses pagos sem valor informado ficam fora do total.',
    ]),
  ];
}
