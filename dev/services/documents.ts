import type { Documents, OutgoingFile, PdfRenderer } from '../../src/platform/types';
import { generateId } from '../../src/services/ids';
import { encodeUtf8 } from '../../src/services/utf8';
import { fileSystem } from './fileSystem';

const PAGE_STYLE = '<style>@page { size: A4; margin: 12mm; }</style>';

/** A page cannot write a PDF, so sharing or saving one opens the browser's print dialog on its HTML. */
const printableHtmlByPath = new Map<string, string>();

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html, outputPath) {
    printableHtmlByPath.set(outputPath, html.replace('</head>', `${PAGE_STYLE}</head>`));
    await fileSystem.writeBytes(outputPath, encodeUtf8(html));
  },
};

function printHtml(html: string): void {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

async function createFileUrl({ path, mimeType }: OutgoingFile): Promise<string> {
  return URL.createObjectURL(new Blob([await fileSystem.readBytes(path)], { type: mimeType }));
}

async function openOrDownloadFile(file: OutgoingFile, target: 'download' | 'tab'): Promise<void> {
  const html = printableHtmlByPath.get(file.path);
  if (html) {
    printHtml(html);
    return;
  }
  const attributes: Partial<HTMLAnchorElement> =
    target === 'download' ? { download: file.path.split('/').at(-1) } : { target: '_blank' };
  Object.assign(document.createElement('a'), {
    href: await createFileUrl(file),
    ...attributes,
  }).click();
}

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const documents: Documents = {
  async pickFile(filter) {
    const file = await chooseFile(filter === 'attachment' ? '.pdf,.xml,.jpg,.jpeg,.png' : '');
    if (!file) {
      return null;
    }
    const path = `${fileSystem.cacheDirectory}/${generateId()}`;
    await fileSystem.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
    return { path, name: file.name };
  },
  async viewFile(file) {
    const needsPdfViewer =
      file.mimeType === 'application/pdf' && !printableHtmlByPath.has(file.path);
    if (needsPdfViewer && !navigator.pdfViewerEnabled) {
      return 'noViewer';
    }
    await openOrDownloadFile(file, 'tab');
    return 'opened';
  },
  async saveFile(file) {
    await openOrDownloadFile(file, 'download');
    return 'saved';
  },
  shareFile: file => openOrDownloadFile(file, 'download'),
};
