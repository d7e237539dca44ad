import type { Mode, Profile } from '../../domain/records';
import type { TaxPeriod, ReportSources } from '../../domain/reports/period';
import { formatTaxId, TAX_ID_NAMES, getProfileTaxId } from '../../domain/taxId';
import { html, type Html, type HtmlValue } from './html';
import { describePeriod, formatNumericDate } from './labels';
import { HEADER, PAGE } from './printLayout';
import { REPORT_STYLES } from './styles';
import { wrapText } from './wrapText';

export interface ReportContent {
  title: string;
  subtitle: string;
  /** The start of the PDF's file name. */
  filePrefix: string;
  /** What each printed page holds between its header and its footer. */
  pages: HtmlValue[];
}

const OWNER_LABELS: Record<Mode, string> = { MEI: 'Empreendedor individual', CPF: 'Contribuinte' };
const PERIOD_LABELS = { month: 'Período de apuração', year: 'Ano-calendário' };

/** Returns the height in pixels between a page's header, which grows with the owner's name, and its footer. */
export function computeContentHeight({ displayName }: Profile): number {
  const nameLineCount = wrapText(displayName, HEADER.nameWidth / HEADER.fontSize).length;
  const headerHeight = HEADER.baseHeight + nameLineCount * HEADER.lineHeight;
  return PAGE.height - headerHeight - PAGE.footerHeight - PAGE.spareHeight;
}

function renderHeader(
  { title, subtitle }: ReportContent,
  { profile, today }: ReportSources,
  period: TaxPeriod,
): Html {
  const taxId = getProfileTaxId(profile);
  return html`<header>
    <h1>${title}</h1>
    <p class="subtitle">${subtitle}</p>
    <dl>
      <div>
        <dt>${TAX_ID_NAMES[profile.mode]}</dt>
        <dd>${taxId ? formatTaxId(profile.mode, taxId) : 'Não informado'}</dd>
      </div>
      <div class="name">
        <dt>${OWNER_LABELS[profile.mode]}</dt>
        <dd>${profile.displayName}</dd>
      </div>
      <div>
        <dt>${PERIOD_LABELS[period.unit]}</dt>
        <dd>${describePeriod(period, today)}</dd>
      </div>
    </dl>
  </header>`;
}

/** Returns a complete HTML document that loads nothing and runs no script. */
export function renderDocument(
  content: ReportContent,
  sources: ReportSources,
  period: TaxPeriod,
): string {
  const header = renderHeader(content, sources, period);
  const pages = content.pages.map(
    (page, pageIndex) =>
      html`<section class="page">
        <div class="content">${header}${page}</div>
        <footer>
          <span>Gerado pelo Sobra em ${formatNumericDate(sources.today)}</span>
          <span>Página ${pageIndex + 1} de ${content.pages.length}</span>
        </footer>
      </section>`,
  );
  return html`<!doctype html>
    <html lang="pt-BR">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="only light" />
        <title>${content.title} · ${describePeriod(period, sources.today)}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <main>${pages}</main>
      </body>
    </html>`.markup;
}
