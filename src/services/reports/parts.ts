import { formatCents, formatDecimal, type Cents } from '../../domain/money';
import { html, type Html, type HtmlValue } from './html';

export type RowStyle = 'plain' | 'detail' | 'total' | 'highlight';

/** `marker` refers to a footnote. */
export function renderAmount(cents: Cents, format = formatCents, marker = ''): HtmlValue {
  const text = marker ? `${marker} ${format(cents)}` : format(cents);
  return cents < 0 ? html`<span class="negative">${text}</span>` : text;
}

export function renderAmountCell(cents: Cents, marker = ''): Html {
  return html`<td class="amount">${renderAmount(cents, formatDecimal, marker)}</td>`;
}

/** A row of `renderFigureTable`. `numeral` is the line's number on an official form. */
export function renderFigureRow(
  label: string,
  value: HtmlValue,
  style: RowStyle = 'plain',
  numeral = '',
): Html {
  return html`<tr class="${style}">
    ${numeral && html`<td class="numeral">${numeral}</td>`}
    <td class="label">${label}</td>
    <td class="amount">${value}</td>
  </tr>`;
}

export function renderFigureTable(rows: HtmlValue): Html {
  return html`<table class="figures">
    ${rows}
  </table>`;
}

/** A table with a row for each month. The columns of `amountTitles` are aligned right. */
export function renderColumnTable(titles: string[], amountTitles: string[], rows: HtmlValue): Html {
  return html`<div class="scroll">
    <table class="columns">
      <thead>
        <tr>
          ${titles.map(title => html`<th>${title}</th>`)}
          ${amountTitles.map(title => html`<th class="amount">${title}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </div>`;
}

export function renderColumnRow(label: string, cells: HtmlValue, style: RowStyle = 'plain'): Html {
  return html`<tr class="${style}">
    <td>${label}</td>
    ${cells}
  </tr>`;
}

export function renderSectionTitle(title: string): Html {
  return html`<h2>${title}</h2>`;
}

export function renderHighlight(label: string, value: HtmlValue): Html {
  return html`<p class="highlight"><span class="label">${label}</span> <span>${value}</span></p>`;
}

export function renderNotice(message: string): Html {
  return html`<p class="notice">${message}</p>`;
}

export function renderNotes(notes: readonly (string | false)[]): HtmlValue {
  const paragraphs = notes.map(note => note && html`<p>${note}</p>`);
  return notes.some(Boolean) && html`<div class="notes">${paragraphs}</div>`;
}
