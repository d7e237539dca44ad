import type { Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';
import { shiftDate } from '../../src/domain/dates';
import { MAX_CENTS } from '../../src/domain/money';
import type { TaxPeriod } from '../../src/domain/reports/period';
import { PAGE } from '../../src/services/reports/printLayout';
import { buildReport } from '../../src/services/reports/report';
import { buildExpense, buildRefund, buildSale, type DataOverrides } from '../builders';
import { buildPriorRevenue, buildReportSources, OCTOBER, YEAR_2026 } from '../reports';
import { expect, test } from './support/fixtures';

const MARGIN = '12mm';
const DISPLAY_NAME = 'Conceição & Filhos <ME>';
const CPF_PROFILE = { mode: 'CPF', displayName: DISPLAY_NAME } as const;

const MEI_DATA: DataOverrides = {
  profile: { displayName: DISPLAY_NAME },
  sales: [
    buildSale({ date: '2026-03-05', grossValue: 4_000_00, unitCost: 1_500_00, hasInvoice: true }),
    buildSale({ date: '2026-10-01', grossValue: 1_200_00, quantity: 4, unitCost: 100_00 }),
    buildSale({ date: '2026-10-02', grossValue: 300_00, activity: 'manufacturing' }),
    buildSale({ date: '2026-10-05', grossValue: 500_00, activity: 'service', hasInvoice: true }),
  ],
  refunds: [buildRefund({ amount: 200_00, recoveredCost: 50_00 })],
  expenses: [buildExpense({ amount: 40_00, category: 'logistics', note: 'Gasolina' })],
  dasPayments: { '2026-01': { id: '2026-01', amount: 82_05, paidOn: '2026-02-18' } },
};
const CPF_DATA = { ...MEI_DATA, profile: CPF_PROFILE };

const DESCRIPTIONS = [
  'Fone sem fio',
  '',
  'Kit 3 Capas De Silicone Aveludado Com Película De Vidro Temperado 9D Para Celular',
  'GARRAFA TÉRMICA INOX 1 L COM TAMPA E CANUDO',
  'Caneca',
];

/** Fills the optional revenue lines and footnotes, with the widest name, text and amounts. */
function buildExtremeData(mode: 'MEI' | 'CPF'): DataOverrides {
  const descriptions = ['W', 'm', 'Q', 'b', 'i', '@', '🎁', '漢', 'palavra '].flatMap(text =>
    [25, 47, 130, 900].map(count => text.repeat(count)),
  );
  return {
    profile: {
      mode,
      displayName: 'W'.repeat(80),
      openingDate: '2026-09-02',
      annualCeilingByYear: { 2026: MAX_CENTS },
    },
    sales: [
      buildSale({ date: '2026-10-01', unitCost: null }),
      buildSale({ date: '2026-08-31' }),
      ...descriptions.map(description => buildSale({ description, grossValue: MAX_CENTS })),
    ],
    refunds: [buildRefund({ activity: 'service', amount: MAX_CENTS })],
    priorRevenue: buildPriorRevenue('2026-10', { resale: { withInvoice: 1, withoutInvoice: 0 } }),
  };
}

async function loadReport(page: Page, data: DataOverrides, period: TaxPeriod) {
  await page.setContent(buildReport(buildReportSources(data), period).html);
}

/** Prints a report as `PdfRenderer` does, into the test's output directory, and returns each page's text. */
async function printReport(page: Page, data: DataOverrides, period: TaxPeriod) {
  await loadReport(page, data, period);
  const bytes = await page.pdf({
    path: test.info().outputPath('report.pdf'),
    format: 'A4',
    margin: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  });
  const { text } = await extractText(await getDocumentProxy(new Uint8Array(bytes)));
  return text.map(pageText => pageText.replace(/\s+/g, ' '));
}

function expectNumberedPages(pageTexts: string[], headerText: string) {
  pageTexts.forEach((pageText, pageIndex) => {
    expect(pageText).toContain(headerText);
    expect(pageText.match(/Página \d+ de \d+/g)).toEqual([
      `Página ${pageIndex + 1} de ${pageTexts.length}`,
    ]);
  });
}

test('prints the MEI monthly report on one page with its totals', async ({ page }) => {
  const pageTexts = await printReport(page, MEI_DATA, OCTOBER);

  expect(pageTexts).toHaveLength(1);
  expectNumberedPages(pageTexts, DISPLAY_NAME);
  expect(pageTexts[0]).toContain('III Total (I + II) R$ 1.000,00');
  expect(pageTexts[0]).toContain('VI Total (IV + V) R$ 300,00');
  expect(pageTexts[0]).toContain('IX Total (VII + VIII) R$ 500,00');
  expect(pageTexts[0]).toContain('(III + VI + IX) R$ 1.800,00');
});

test('prints the MEI annual summary on two pages with its totals', async ({ page }) => {
  const pageTexts = await printReport(page, MEI_DATA, YEAR_2026);

  expect(pageTexts).toHaveLength(2);
  expectNumberedPages(pageTexts, DISPLAY_NAME);
  expect(pageTexts[0]).toContain('Receita de comércio e indústria R$ 5.300,00');
  expect(pageTexts[0]).toContain('Receita de prestação de serviços R$ 500,00');
  expect(pageTexts[0]).toContain('Receita bruta total R$ 5.800,00');
  expect(pageTexts[1]).toContain('Parcela isenta R$ 584,00');
});

test('prints the monthly cash book with its totals', async ({ page }) => {
  const pageTexts = await printReport(page, CPF_DATA, OCTOBER);

  expectNumberedPages(pageTexts, DISPLAY_NAME);
  expect(pageTexts.at(-1)).toContain('Total do mês 2.000,00 590,00 1.410,00');
});

test('prints every row of an annual cash book of 2,000 rows with its totals', async ({ page }) => {
  const sales = Array.from({ length: 2_000 }, (_, index) =>
    buildSale({
      date: shiftDate('2026-01-01', Math.floor(index / 7)),
      description: DESCRIPTIONS[index % DESCRIPTIONS.length],
      grossValue: 49_90,
      unitCost: 20_15,
    }),
  );

  const pageTexts = await printReport(page, { profile: CPF_PROFILE, sales }, YEAR_2026);

  expectNumberedPages(pageTexts, DISPLAY_NAME);
  const completeRows = pageTexts.flatMap(
    pageText => pageText.match(/\d\d\/\d\d\/2026 Venda[^/]*? 49,90 20,15 [\d.,]+/g) ?? [],
  );
  expect(completeRows).toHaveLength(2_000);
  expect(pageTexts.at(-1)).toContain('Total do ano 99.800,00 40.300,00 59.500,00');
});

test('prints all of a description that is longer than a page', async ({ page }) => {
  const sales = [buildSale({ description: 'palavra '.repeat(1_000) })];

  const pageTexts = await printReport(page, { profile: CPF_PROFILE, sales }, OCTOBER);

  expectNumberedPages(pageTexts, DISPLAY_NAME);
  expect(pageTexts.join(' ').match(/palavra/g)).toHaveLength(1_000);
});

for (const mode of ['MEI', 'CPF'] as const) {
  for (const period of [OCTOBER, YEAR_2026]) {
    test.describe(`${mode} ${period.unit} report`, () => {
      test('says that an empty period has no records', async ({ page }) => {
        const pageTexts = await printReport(page, { profile: { mode } }, period);

        expectNumberedPages(pageTexts, 'Loja Exemplo');
        expect(pageTexts[0]).toMatch(/Nenhum.* registrad[ao] neste período/);
      });

      test('keeps extreme content within the page height', async ({ page }) => {
        await page.emulateMedia({ media: 'print' });
        await loadReport(page, buildExtremeData(mode), period);

        const heights = await page
          .locator('.page')
          .evaluateAll(elements => elements.map(element => element.scrollHeight));

        expect(Math.max(...heights)).toBeLessThanOrEqual(PAGE.height);
      });

      test('fits extreme content in the preview of a 320 dp screen', async ({ page }) => {
        const previewWidth = 286;
        await page.setViewportSize({ width: previewWidth, height: 5_000 });
        await loadReport(page, buildExtremeData(mode), period);

        const widths = await page
          .locator('.page')
          .evaluateAll(elements => elements.map(element => element.scrollWidth));

        expect(Math.max(...widths)).toBe(previewWidth);
      });
    });
  }
}
