import { formatInteger } from '../../domain/money';
import { computeCashBook, type CashBook } from '../../domain/reports/cashBook';
import { listPeriodMonths, type TaxPeriod, type ReportSources } from '../../domain/reports/period';
import {
  listCashBookRows,
  renderAmountCells,
  renderCarriedBalanceRow,
  type CashBookRow,
} from './cashBookRows';
import { computeContentHeight, type ReportContent } from './document';
import { html, type Html, type HtmlValue } from './html';
import { formatMonthName } from './labels';
import { paginateRows } from './paginateRows';
import {
  renderAmount,
  renderColumnRow,
  renderColumnTable,
  renderNotes,
  renderNotice,
  renderSectionTitle,
} from './parts';
import { CASH_BOOK, getRowHeight, NOTE_LINE_HEIGHT, SECTION_TITLE_HEIGHT } from './printLayout';

/** Each note fits on one printed line. */
const FIRST_PAGE_NOTES = [
  'Entradas: valor bruto de cada venda. O saldo começa em zero no período, e as retiradas pessoais ficam de fora.',
  'Saídas: custo, taxas, frete e embalagem das vendas, devoluções (menos o que foi recuperado) e outras despesas.',
  'Este livro não indica quais saídas podem ser deduzidas do Imposto de Renda. Confirme com um contador.',
];

function renderTiles(book: CashBook): Html {
  return html`<dl class="tiles">
    <div>
      <dt>Entradas</dt>
      <dd>${renderAmount(book.income)}</dd>
    </div>
    <div>
      <dt>Saídas</dt>
      <dd>${renderAmount(book.outgoing)}</dd>
    </div>
    <div class="closing">
      <dt>${book.missingCostCount > 0 ? 'Saldo final provisório *' : 'Saldo final'}</dt>
      <dd>${renderAmount(book.balance)}</dd>
    </div>
  </dl>`;
}

function renderMonthSummary({ months }: CashBook): HtmlValue {
  const rows = months.map(month =>
    renderColumnRow(formatMonthName(month.month), renderAmountCells(month)),
  );
  return [
    renderSectionTitle('Totais por mês (R$)'),
    renderColumnTable(['Mês'], ['Entradas', 'Saídas', 'Saldo acumulado'], rows),
  ];
}

function renderSummary(book: CashBook, isAnnual: boolean): HtmlValue {
  const isEmpty = book.months.every(month => month.entries.length === 0);
  return [
    isEmpty && renderNotice('Nenhum lançamento registrado neste período.'),
    renderTiles(book),
    isAnnual && renderMonthSummary(book),
    renderSectionTitle('Lançamentos (R$)'),
  ];
}

function renderEntriesTable(rows: HtmlValue): Html {
  return html`<table class="entries">
    <thead>
      <tr>
        <th class="date">Data</th>
        <th class="description">Histórico</th>
        <th class="amount">Entradas</th>
        <th class="amount">Saídas</th>
        <th class="amount">Saldo</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

function describeMissingCosts(saleCount: number): string {
  const sales = saleCount === 1 ? '1 venda' : `${formatInteger(saleCount)} vendas`;
  return `* Custo não informado em ${sales} do período: a saída não inclui esse custo, e o saldo é provisório.`;
}

function paginateBook(book: CashBook, isAnnual: boolean, contentHeight: number): CashBookRow[][] {
  // Every page reserves a title, the table head, the carried balance, and a footnote with its padding.
  const pageHeight =
    contentHeight - SECTION_TITLE_HEIGHT - 2 * getRowHeight(1) - 2 * NOTE_LINE_HEIGHT;
  const monthSummaryHeight = SECTION_TITLE_HEIGHT + (book.months.length + 1) * getRowHeight(1);
  const summaryHeight = CASH_BOOK.tilesHeight + (isAnnual ? monthSummaryHeight : 0);
  const firstPageHeight = pageHeight - summaryHeight - FIRST_PAGE_NOTES.length * NOTE_LINE_HEIGHT;
  return paginateRows(listCashBookRows(book, isAnnual), firstPageHeight, pageHeight);
}

export function renderCashBook(sources: ReportSources, period: TaxPeriod): ReportContent {
  const book = computeCashBook(sources, listPeriodMonths(period));
  const isAnnual = period.unit === 'year';
  const pages: HtmlValue[] = [];
  let carriedBalance = 0;

  for (const rows of paginateBook(book, isAnnual, computeContentHeight(sources.profile))) {
    const isFirstPage = pages.length === 0;
    const entries = rows.flatMap(row => row.entry ?? []);
    const hasMarker = isFirstPage
      ? book.missingCostCount > 0
      : entries.some(entry => entry.hasMissingCost);
    pages.push([
      isFirstPage
        ? renderSummary(book, isAnnual)
        : renderSectionTitle('Lançamentos (R$), continuação'),
      renderEntriesTable([
        !isFirstPage && renderCarriedBalanceRow(carriedBalance),
        rows.map(row => row.content),
      ]),
      renderNotes([
        hasMarker && describeMissingCosts(book.missingCostCount),
        ...(isFirstPage ? FIRST_PAGE_NOTES : []),
      ]),
    ]);
    carriedBalance = entries.at(-1)?.balance ?? carriedBalance;
  }

  return {
    title: 'Livro-Caixa',
    subtitle: 'Receitas e despesas do trabalho autônomo',
    filePrefix: 'Livro-Caixa',
    pages,
  };
}
