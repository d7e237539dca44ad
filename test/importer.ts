import { listRecords } from '../src/domain/collection';
import { listAddedLines, planImport } from '../src/domain/import/planImport';
import {
  createCostResolver,
  listProducts,
  NO_COST_ANSWERS,
} from '../src/domain/import/productCosts';
import { computeTotals } from '../src/domain/totals';
import { parseSalesFile } from '../src/services/import/parseSalesFile';
import { commitImport, type ImportRequest } from '../src/state/thunks/salesImport';
import type { DataOverrides } from './builders';
import { TEST_TODAY } from './fakes/services';
import { buildCsv, MERCADO_LIVRE_HEADER } from './importFiles';
import { createTestStore } from './store';

/** Builds a Mercado Livre export of `rows`. */
export const buildExport = (...rows: string[]) => buildCsv([MERCADO_LIVRE_HEADER, ...rows]);

export const DELIVERED = buildExport('20001;2026-05-16;Entregue;1;100;-10;;-15;;75;Capa;100');
export const DELIVERED_WITH_HIGHER_CHARGES = buildExport(
  '20001;2026-05-16;Entregue;1;100;-12;;-18;;70;Capa;100',
);
export const RETURNED = buildExport('20001;2026-05-16;Devolvido;1;100;-10;;-15;-95;-20;Capa;100');
export const NEXT_ORDER = buildExport('20002;2026-06-20;Entregue;1;100;-10;;-15;;75;CAPA;100');
export const PACK = buildExport(
  '20003;2026-05-16;Pacote de 2 produtos;;30;-1;;-10;;19;;',
  '20004;2026-05-16;Entregue;1;;;;;;;Capa;10',
  '20005;2026-05-16;Entregue;2;;;;;;;Fone;10',
);

/** Opens a store on `data`, with functions that import a file into it as the import screen does. */
export async function createImporter(data?: DataOverrides) {
  const { store, services } = await createTestStore(data);
  const listSales = () => listRecords(store.getState().sales);
  const listRefunds = () => listRecords(store.getState().refunds);
  const planFile = async (bytes: Uint8Array) =>
    planImport(await parseSalesFile(bytes), store.getState(), TEST_TODAY);

  async function importFile(bytes: Uint8Array, overrides: Partial<ImportRequest> = {}) {
    const plan = await planFile(bytes);
    const products = listProducts(
      listAddedLines(plan).map(line => line.values),
      listSales(),
    );
    await store.dispatch(
      commitImport({
        plan,
        fileName: 'vendas.csv',
        defaults: { activity: 'resale', hasInvoice: false },
        resolveCost: createCostResolver(products, NO_COST_ANSWERS),
        replacedMonths: [],
        ...overrides,
      }),
    );
  }

  return {
    store,
    services,
    listSales,
    listRefunds,
    planFile,
    importFile,
    getTotals: () => computeTotals({ sales: listSales(), refunds: listRefunds() }),
    listCategories: async (bytes: Uint8Array) =>
      (await planFile(bytes)).orders.map(order => order.category),
  };
}
