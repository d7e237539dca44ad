import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF, type PDFOptions, type PDFResult } from 'react-native-html-to-pdf';
import type { PdfRenderer } from '../types';
import { fileSystem, moveFileWithOverwrite, removeMatchingEntries } from './fileSystem';
import { createTaskQueue } from './taskQueue';

const A4_POINTS = { width: 595, height: 842 };
const MARGIN_MM = 12;
const POINTS_PER_MM = 72 / 25.4;
/** On iOS the library never settles when the page fails to load. */
const TIMEOUT_MS = 60_000;
/** Android appends a random number to this name. */
const TEMPORARY_FILE_NAME = 'sobra-report';

/** The library converts one document at a time. */
const enqueueTask = createTaskQueue();

/** Removes the library's output, which is outside `fileSystem.cacheDirectory`. Never rejects. */
export function removeTemporaryPdfs(): Promise<void> {
  return removeMatchingEntries(TemporaryDirectoryPath, new RegExp(`^${TEMPORARY_FILE_NAME}`));
}

/** Omits `directory`, which on Android selects external storage. */
function buildOptions(html: string): PDFOptions {
  const options = { ...A4_POINTS, fileName: TEMPORARY_FILE_NAME };
  if (Platform.OS === 'ios') {
    const padding = Math.round(MARGIN_MM * POINTS_PER_MM);
    return { ...options, html, padding, bgColor: '#FFFFFF', shouldPrintBackgrounds: true };
  }
  // Android ignores `padding`.
  const pageStyle = `<style>@page { margin: ${MARGIN_MM}mm; }</style>`;
  return { ...options, html: html.replace('</head>', `${pageStyle}</head>`) };
}

function generateWithTimeout(options: PDFOptions): Promise<PDFResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF did not settle within ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    generatePDF(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function writePdf(html: string, outputPath: string): Promise<void> {
  try {
    const { filePath } = await generateWithTimeout(buildOptions(html));
    // iOS reports success after a failed write.
    if ((await fileSystem.getSize(filePath)) === 0) {
      throw new Error(`generatePDF wrote 0 bytes to ${filePath}`);
    }
    await moveFileWithOverwrite(filePath, outputPath);
  } finally {
    await removeTemporaryPdfs();
  }
}

export const pdfRenderer: PdfRenderer = {
  renderPdf: (html, outputPath) => enqueueTask(() => writePdf(html, outputPath)),
};
