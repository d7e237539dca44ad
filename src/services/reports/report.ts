import type { TaxPeriod, ReportSources } from '../../domain/reports/period';
import type { OutgoingFile, PlatformServices } from '../../platform/types';
import { createCachePath } from '../files/cache';
import { renderCashBook } from './cashBook';
import { renderDocument, type ReportContent } from './document';
import { renderMeiAnnual } from './meiAnnual';
import { renderMeiMonthly } from './meiMonthly';

export interface Report {
  /** The document for both the preview and the PDF. */
  html: string;
  /** The PDF's file name without its extension. */
  baseName: string;
}

function renderContent(sources: ReportSources, period: TaxPeriod): ReportContent {
  if (sources.profile.mode === 'CPF') {
    return renderCashBook(sources, period);
  }
  return period.unit === 'month'
    ? renderMeiMonthly(sources, period.month)
    : renderMeiAnnual(sources, period.year);
}

/** Builds the report of `period` in the format of the profile's mode. */
export function buildReport(sources: ReportSources, period: TaxPeriod): Report {
  const content = renderContent(sources, period);
  const periodId = period.unit === 'month' ? period.month : period.year;
  return {
    html: renderDocument(content, sources, period),
    baseName: `${content.filePrefix} ${periodId} ${sources.profile.displayName}`,
  };
}

/** Prints `report` to a file in the cache, which the next launch removes. */
export async function writeReportPdf(
  { fileSystem, pdfRenderer }: Pick<PlatformServices, 'fileSystem' | 'pdfRenderer'>,
  report: Report,
): Promise<OutgoingFile> {
  const path = await createCachePath(fileSystem, report.baseName, 'pdf');
  await pdfRenderer.renderPdf(report.html, path);
  return { path, mimeType: 'application/pdf' };
}
