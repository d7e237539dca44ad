import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { addFile, getContent, library, listFilePaths } from '../../../test/native/mocks/fileSystem';
import { pdfRenderer } from './pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('../../../test/native/mocks/fileSystem').library,
);
jest.mock('react-native-quick-base64', () =>
  jest.requireActual('../../../test/native/mocks/base64'),
);

const HTML = '<head></head><body>Livro-caixa</body>';
const OUTPUT_PATH = '/caches/sobra/1/relatorio.pdf';

function mockOutput(content: string) {
  generatePDF.mockImplementation(async ({ fileName }) => {
    const filePath = `${library.TemporaryDirectoryPath}/${fileName}8231.pdf`;
    addFile(filePath, content);
    return { filePath };
  });
}

beforeEach(() => mockOutput('%PDF'));
afterEach(() => jest.useRealTimers());

test("prints on A4 with a 12 mm margin set by the platform's one method", async () => {
  await pdfRenderer.renderPdf(HTML, OUTPUT_PATH);

  expect(generatePDF).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    fileName: 'sobra-report',
    ...Platform.select({
      android: {
        html: '<head><style>@page { margin: 12mm; }</style></head><body>Livro-caixa</body>',
      },
      ios: { html: HTML, padding: 34, bgColor: '#FFFFFF', shouldPrintBackgrounds: true },
    }),
  });
});

test('replaces an existing file at the output path', async () => {
  addFile(OUTPUT_PATH, 'old report');

  await pdfRenderer.renderPdf(HTML, OUTPUT_PATH);

  expect(String(getContent(OUTPUT_PATH))).toBe('%PDF');
});

test('rejects an empty result and removes it', async () => {
  mockOutput('');

  await expect(pdfRenderer.renderPdf(HTML, OUTPUT_PATH)).rejects.toThrow('wrote 0 bytes');

  expect(listFilePaths()).toEqual([]);
});

test('rejects when the library reports a file that it did not write', async () => {
  generatePDF.mockResolvedValue({ filePath: '/tmp/sobra-report.pdf' });

  await expect(pdfRenderer.renderPdf(HTML, OUTPUT_PATH)).rejects.toThrow('ENOENT');
});

test('starts a second conversion only after the first has timed out', async () => {
  jest.useFakeTimers();
  generatePDF.mockReturnValueOnce(new Promise(() => {}));

  const results = Promise.allSettled([
    pdfRenderer.renderPdf(HTML, OUTPUT_PATH),
    pdfRenderer.renderPdf(HTML, OUTPUT_PATH),
  ]);
  await jest.advanceTimersByTimeAsync(59_999);
  expect(generatePDF).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1);
  expect(await results).toEqual([
    { status: 'rejected', reason: new Error('generatePDF did not settle within 60000 ms') },
    { status: 'fulfilled' },
  ]);
});
