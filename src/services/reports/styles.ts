import { html } from './html';
import {
  CASH_BOOK,
  HEADER,
  NOTE_LINE_HEIGHT,
  PAGE,
  ROW,
  SECTION_TITLE_HEIGHT,
} from './printLayout';

// A report is a sheet of paper, so its colors do not follow the app's theme.
// prettier-ignore
const SHARED_STYLES = html`<style>
  :root { --green: #15803d; --tint: #dcfce7; --muted: #4b5563; --rule: #e5e7eb; --band: #f3f4f6; }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font-family: 'Helvetica Neue', Arial, sans-serif; color: #111827; background: #fff; }
  h1 { line-height: 1.25; }
  h2 { color: var(--green); }
  table { border-collapse: collapse; }
  th { text-align: left; }
  thead tr, .heading { background: var(--band); }
  thead, dt, footer, .subtitle, .notes, .detail, .date { color: var(--muted); }
  footer { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 12px; }
  dd, .description { overflow-wrap: anywhere; }
  .amount { text-align: right; font-variant-numeric: tabular-nums; }
  td.amount { white-space: nowrap; }
  .negative { color: #b91c1c; }
  .total, .highlight, .tiles dd { font-weight: bold; }
  .highlight, .tiles .closing { background: var(--tint); color: #14532d; }
  p.highlight { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: center; gap: 2px 12px; margin: 10px 0 4px; }
  p.highlight, .notice, .tiles div { padding: 10px 12px; border-radius: 8px; }
  .notice { margin-top: 8px; background: #fef3c7; color: #92400e; }
  .tiles { display: flex; gap: 8px; }
  .tiles div { background: var(--band); }
  .signature { display: flex; flex-wrap: wrap; column-gap: 32px; color: var(--muted); }
  .signature p { flex: 1 1 200px; margin-top: 64px; padding-top: 4px; border-top: 1px solid #111827; }
</style>`;

// Rows wrap and month tables scroll, so that a narrow screen or large text cuts off no amount.
// `-apple-system-body` follows iOS's text size.
// prettier-ignore
const SCREEN_STYLES = html`<style media="screen">
  html { font: -apple-system-body; }
  body { font-size: 0.84rem; line-height: 1.35; }
  .page { padding: 16px 14px; border-top: 4px solid var(--green); }
  .page + .page { content-visibility: auto; contain-intrinsic-size: auto 1500px; }
  h1 { font-size: 1rem; }
  h2 { padding: 18px 0 6px; font-size: inherit; }
  header { padding-bottom: 10px; border-bottom: 1px solid var(--rule); }
  header, footer, .notes, .columns, .entries, .signature, .tiles dt { font-size: 0.75rem; }
  header dl { margin-top: 6px; }
  header dt, header dd { display: inline; }
  header dt::after { content: ':'; }
  footer, .notes { margin-top: 14px; }
  .notes p + p { margin-top: 4px; }
  tr { border-bottom: 1px solid var(--rule); }
  th, td { flex: 1; padding: 0; }
  .figures, .figures > *, .entries, .entries > * { display: block; }
  .figures tr { display: flex; flex-wrap: wrap; gap: 2px 10px; padding: 8px 0; }
  .label { flex: 99 1 8em; }
  .figures .numeral { flex: 0 0 1.7em; }
  .scroll { display: grid; margin: 0 -4px; overflow-x: auto; }
  .columns th, .columns td { padding: 6px 4px; }
  .entries tr { display: flex; flex-wrap: wrap; gap: 2px 6px; margin: 0 -4px; padding: 6px 4px; }
  .entries thead { position: sticky; top: 0; }
  .entries .description { flex: 1 1 calc(100vw - 5.4em - 56px); min-width: 8em; }
  .entries .date { flex: 0 0 5.4em; }
  .entries .amount { flex-basis: 4em; }
  .entries .plain .description + .amount { color: var(--green); }
  .tiles { flex-wrap: wrap; margin-top: 12px; }
  .tiles div { flex: 1 1 auto; }
  .tiles .closing { flex-basis: 100vw; font-size: 1.2rem; }
</style>`;

// Lengths are whole pixels: fractional and percentage sizes are reported to hang the iOS renderer.
// prettier-ignore
const PRINT_STYLES = html`<style media="print">
  body { font-size: 12px; line-height: 16px; }
  .page { width: ${PAGE.width}px; margin: 0 auto; }
  .page + .page { page-break-before: always; break-before: page; }
  .content { min-height: ${PAGE.height - PAGE.footerHeight}px; padding-bottom: 8px; }
  header { padding: 14px 0 10px; border-top: 4px solid var(--green); border-bottom: 1px solid #9ca3af; }
  h1 { font-size: 21px; line-height: 28px; }
  h2 { height: ${SECTION_TITLE_HEIGHT}px; padding-top: 18px; font-size: 13px; }
  header dl { display: flex; justify-content: space-between; margin-top: 12px; }
  header dl div { width: 158px; white-space: nowrap; }
  header dl .name { width: ${HEADER.nameWidth}px; white-space: normal; }
  header dd { font-size: ${HEADER.fontSize}px; line-height: ${HEADER.lineHeight}px; }
  dt, footer, .notes, .signature { font-size: 10px; line-height: ${NOTE_LINE_HEIGHT}px; }
  footer { padding-top: 8px; border-top: 1px solid var(--rule); }
  .notes { padding-top: ${NOTE_LINE_HEIGHT}px; }
  table { width: ${PAGE.width}px; }
  tr { page-break-inside: avoid; }
  th, td { padding: 6px 12px; border-bottom: 1px solid var(--rule); vertical-align: top; }
  .detail .label { padding-left: 24px; }
  .numeral { width: 36px; padding-right: 0; }
  p.highlight { font-size: 14px; line-height: 20px; }
  .columns, .entries { table-layout: fixed; font-size: ${ROW.fontSize}px; line-height: ${ROW.lineHeight}px; }
  .columns th, .columns td { padding: 3px 12px; }
  .entries th, .entries td { padding: 3px 8px; }
  .entries .description { width: ${CASH_BOOK.descriptionWidth}px; padding: 3px 0; }
  .entries .amount { width: ${CASH_BOOK.amountWidth}px; padding-left: 0; }
  .tiles { height: ${CASH_BOOK.tilesHeight}px; padding-top: 16px; }
  .tiles div { flex: 1; font-size: 15px; line-height: 22px; }
  .signature { margin-bottom: 16px; }
</style>`;

export const REPORT_STYLES = [SHARED_STYLES, SCREEN_STYLES, PRINT_STYLES];
