import type { Cents } from '../../domain/money';
import type {
  CashAmounts,
  CashBook,
  CashBookEntry,
  CashBookMonth,
} from '../../domain/reports/cashBook';
import { describeEntry } from './describeEntry';
import { html, type Html, type HtmlValue } from './html';
import { formatMonthName, formatNumericDate } from './labels';
import type { MeasuredRow } from './paginateRows';
import { renderAmountCell, type RowStyle } from './parts';
import { CASH_BOOK, getRowHeight, ROW } from './printLayout';
import { wrapText } from './wrapText';

export interface CashBookRow extends MeasuredRow {
  content: Html;
  /** Set on the row that holds the entry's amounts. */
  entry?: CashBookEntry;
}

/** A longer description continues in further rows, so that no row is taller than a page. */
const MAX_ROW_LINE_COUNT = 24;

const EMPTY_CELL = html`<td class="amount"></td>`;

export function renderAmountCells({ income, outgoing, balance }: CashAmounts): HtmlValue {
  return [renderAmountCell(income), renderAmountCell(outgoing), renderAmountCell(balance)];
}

function renderRow(style: RowStyle, date: string, description: string, cells: HtmlValue): Html {
  return html`<tr class="${style}">
    <td class="date">${date}</td>
    <td class="description">${description}</td>
    ${cells}
  </tr>`;
}

export function renderCarriedBalanceRow(balance: Cents): Html {
  const cells = [EMPTY_CELL, EMPTY_CELL, renderAmountCell(balance)];
  return renderRow('detail', '', 'Saldo da página anterior', cells);
}

function renderEntryRow(entry: CashBookEntry, description: string): Html {
  return renderRow('plain', formatNumericDate(entry.date), description, [
    entry.income === 0 ? EMPTY_CELL : renderAmountCell(entry.income),
    renderAmountCell(entry.outgoing, entry.hasMissingCost ? '*' : ''),
    renderAmountCell(entry.balance),
  ]);
}

function listEntryRows(entry: CashBookEntry): CashBookRow[] {
  const lines = wrapText(describeEntry(entry.source), CASH_BOOK.descriptionWidth / ROW.fontSize);
  const rows: CashBookRow[] = [];
  for (let lineIndex = 0; lineIndex < lines.length; lineIndex += MAX_ROW_LINE_COUNT) {
    const rowLines = lines.slice(lineIndex, lineIndex + MAX_ROW_LINE_COUNT);
    const text = rowLines.join('');
    const isFirstRow = lineIndex === 0;
    rows.push({
      content: isFirstRow
        ? renderEntryRow(entry, text)
        : renderRow('plain', '(cont.)', text, [EMPTY_CELL, EMPTY_CELL, EMPTY_CELL]),
      entry: isFirstRow ? entry : undefined,
      height: getRowHeight(rowLines.length),
      isGroupedWithPrevious: false,
    });
  }
  return rows;
}

function createTotalRow(label: string, amounts: CashAmounts, style: RowStyle): CashBookRow {
  const content = renderRow(style, '', label, renderAmountCells(amounts));
  return { content, height: getRowHeight(1), isGroupedWithPrevious: true };
}

/** Lists a heading, the entries and their total, or nothing for a month without entries. */
function listMonthRows(month: CashBookMonth): CashBookRow[] {
  const [firstRow, ...otherRows] = month.entries.flatMap(listEntryRows);
  if (!firstRow) {
    return [];
  }
  const name = formatMonthName(month.month);
  const heading = html`<tr class="heading">
    <th colspan="5">${name}</th>
  </tr>`;
  return [
    { content: heading, height: getRowHeight(1), isGroupedWithPrevious: false },
    { ...firstRow, isGroupedWithPrevious: true },
    ...otherRows,
    createTotalRow(`Total de ${name.toLowerCase()}`, month, 'total'),
  ];
}

/** Lists the rows of the entries table. The last one is the period's total. */
export function listCashBookRows(book: CashBook, isAnnual: boolean): CashBookRow[] {
  const rows = book.months.flatMap(month =>
    isAnnual ? listMonthRows(month) : month.entries.flatMap(listEntryRows),
  );
  return [...rows, createTotalRow(isAnnual ? 'Total do ano' : 'Total do mês', book, 'highlight')];
}
