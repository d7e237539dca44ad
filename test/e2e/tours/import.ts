import type { Page } from '@playwright/test';
import { generateMercadoLivreExport } from '../../../bench/generateMercadoLivreExport';
import { buildCsv, readImportFixture } from '../../importFiles';
import { fillField, getControl, pressControl } from '../support/actions';
import { scrollScreen, type Tour } from '../support/tour';

const HEADER = 'Data;Pedido;Produto;Valor;Situação';
const LONG_NAME = 'Luminária de mesa articulada com base de madeira e cúpula azul';

async function chooseFile(page: Page, bytes: Uint8Array, name = 'vendas.csv') {
  const chooser = page.waitForEvent('filechooser');
  await pressControl(page, /^(Escolher|Choose) .*(arquivo|file)$/);
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

async function pressRow(page: Page, title: string) {
  await pressControl(page, new RegExp(`^${title}`));
}

export const tours: Tour[] = [
  {
    name: 'import',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('dashboard.shortcuts.Import'));
      await captureState('start');
      await pressRow(page, 'Mercado Livre');
      await captureState('guide');
      await pressControl(page, t('common.understood'));
      await chooseFile(
        page,
        readImportFixture('mercado-livre-sales.xlsx'),
        'Vendas_BR_Mercado_Livre_2026-03-25.xlsx',
      );
      await getControl(page, t('salesImport.review.import', { count: 10 })).waitFor();
      await captureState('review');
      await pressRow(page, t('salesImport.categories.refunded.count', { count: 2 }));
      await captureState('refunded');
      await pressControl(page, t('common.back'));
      await pressRow(page, t('salesImport.categories.needsReview.count', { count: 1 }));
      await captureState('needs-review');
      await pressControl(page, t('common.back'));
      await fillField(page, /Jogo de Xícaras/, '84,00');
      await scrollScreen(page, 400);
      await captureState('costs');
      await pressControl(page, t('salesImport.review.import', { count: 10 }));
      await getControl(page, t('salesImport.done.viewSales')).waitFor();
      await captureState('done');
      await pressControl(page, /Falta o custo|have no cost/);
      await fillField(page, /Vaso de Cerâmica/, '9.999.999,99');
      await captureState('missing-costs');
      for (const field of await page.getByRole('textbox').all()) {
        await field.fill('20,00');
      }
      await pressControl(page, t('salesImport.costs.save'));
      await captureState('costs-complete');
      await pressControl(page, t('common.continue'));
      await pressControl(page, t('salesImport.done.importAnother'));
      await captureState('last-import');
      await pressControl(page, t('salesImport.undo.action'));
      await captureState('undo');
    },
  },
  {
    name: 'import-table',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('dashboard.shortcuts.Import'));
      await chooseFile(page, buildCsv(['%PDF-1.7']));
      await captureState('refused');
      await chooseFile(
        page,
        buildCsv([
          HEADER.replace('Data', 'Quando'),
          '03/09/2026;1;Capa;10,00;Pago',
          '04/09/2026;2;Capa;10,00;Pago',
        ]),
      );
      await captureState('missing-column');
      await pressControl(page, t('salesImport.mapping.open'));
      await captureState('mapping');
      await pressRow(page, t('salesImport.fields.date'));
      await captureState('column-sheet');
      await pressControl(page, /^Quando/, 'radio');
      await pressControl(page, t('salesImport.mapping.apply'));
      await pressControl(page, /^3 /, 'radio');
      await captureState('question');
      await pressControl(page, t('common.continue'));
      await pressControl(page, t('salesImport.review.import', { count: 2 }));
      await pressControl(page, t('salesImport.done.importAnother'));
      await chooseFile(page, buildCsv([HEADER, '2026-09-03;1;Capa;10,00;Pago']));
      await captureState('nothing-new');
      await pressControl(page, t('common.back'));
      await chooseFile(
        page,
        buildCsv([
          HEADER,
          '03/09/2026;1;Capa;10,00;Pago',
          '04/09/2026;2;Capa;10,00;Devolvido',
          `14/09/2026;3;${LONG_NAME};9.999.949,99;Pago`,
          '15/09/2026;4;;50,00;Pago',
          '16/09/2026;5;Capa;10,00;Não pago',
          ';6;Capa;10,00;Pago',
          '16/12/2026;7;Capa;10,00;Pago',
          '17/09/2026;8;Capa;dez;Pago',
        ]),
      );
      await captureState('review');
      await scrollScreen(page);
      await captureState('review-end');
      for (const [category, count] of [
        ['new', 2],
        ['changed', 1],
        ['problems', 3],
      ] as const) {
        await pressRow(page, t(`salesImport.categories.${category}.count`, { count }));
        await captureState(category);
        await pressControl(page, t('common.back'));
      }
    },
  },
  {
    name: 'import-prior',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, /^(Limite do MEI em|MEI ceiling in)/);
      await pressRow(page, t('limits.prior.title'));
      await fillField(page, /^Mar/, '900,00');
      await pressControl(page, t('limits.prior.save'));
      await page.getByText(t('limits.prior.saved')).click();
      await pressControl(page, t('common.back'));
      await pressControl(page, t('dashboard.shortcuts.Import'));
      await chooseFile(page, buildCsv(['Data;Peças;Valor;Imposto', '16/03/2026;3;150,00;9,00']));
      await pressControl(page, t('salesImport.choices.deduct.title'), 'radio');
      await captureState('extra-charge');
      await pressControl(page, t('common.continue'));
      await captureState('unused-column');
      await pressControl(page, t('salesImport.review.import', { count: 1 }));
      await captureState('total');
      await pressControl(page, t('salesImport.priorRevenue.total.yes'));
      await captureState('remainder');
    },
  },
  {
    name: 'import-large',
    options: { scenario: 'mei' },
    async visitStates({ page, t, captureState }) {
      await pressControl(page, t('dashboard.shortcuts.Import'));
      // A desktop reads the file faster than its progress can be captured.
      const session = await page.context().newCDPSession(page);
      await chooseFile(page, generateMercadoLivreExport(4_000), 'Vendas_BR.xlsx');
      await session.send('Emulation.setCPUThrottlingRate', { rate: 8 });
      await captureState('reading');
      await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
      await getControl(page, t('salesImport.costs.search'), 'searchbox').fill('modelo 2');
      await scrollScreen(page, 200);
      await captureState('search');
      await scrollScreen(page, 9_000);
      await captureState('show-more');
    },
  },
];
