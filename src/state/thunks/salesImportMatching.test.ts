import { buildRefund, buildSale } from '../../../test/builders';
import {
  buildExport,
  createImporter,
  DELIVERED,
  DELIVERED_WITH_HIGHER_CHARGES,
  PACK,
  RETURNED,
} from '../../../test/importer';
import { buildCsv, SOBRA_HEADER } from '../../../test/importFiles';
import { computeProfit } from '../../domain/totals';
import { commitLedgerChanges } from './ledger';
import { deleteSale, editSale } from './sales';

describe('sales that are already stored', () => {
  const buildEqualRows = (count: number) =>
    buildCsv(['Data;Produto;Valor', ...Array(count).fill('16/05/2026;Capa;10')]);

  test('counts equal rows without ids one by one', async () => {
    const { importFile, listCategories } = await createImporter();
    await importFile(buildEqualRows(3));

    expect(await listCategories(buildEqualRows(4))).toEqual([
      'present',
      'present',
      'present',
      'new',
    ]);
  });

  test('recognizes a sale without an id after the owner edited it', async () => {
    const { importFile, listCategories, listSales, store } = await createImporter();
    await importFile(buildEqualRows(1));

    await store.dispatch(
      editSale(listSales()[0], { date: '2026-07-01', description: 'Outra', grossValue: 12_00 }),
    );

    expect(await listCategories(buildEqualRows(1))).toEqual(['present']);
  });

  test.each([
    ['an order number that restarts', '16/05/2026;1;Capa;10', '16/06/2026;1;Capa;10', 'new'],
    ['an equal sale with another id', '16/05/2026;1;Capa;10', '16/05/2026;2;Capa;10', 'new'],
    ['a row number reused on the same day', '16/05/2026;1;Capa;10', '16/05/2026;1;Fone;20', 'new'],
    [
      'an id that lost its leading zeros',
      '16/05/2026;0007;Capa;10',
      '16/05/2026;7;Capa;10',
      'present',
    ],
    ['a row that gained an id', '16/05/2026;;Capa;10', '16/05/2026;7;Capa;10', 'present'],
    ['a renamed product', '16/05/2026;7;Capa;10', '16/05/2026;7;Capa azul;10', 'present'],
    ['a corrected amount', '16/05/2026;7;Capa;10', '16/05/2026;7;Capa;12', 'changed'],
    ['a corrected day', '16/05/2026;P-0472;Capa;10', '17/05/2026;P-0472;Capa;10', 'changed'],
  ])('handles %s', async (_name, firstRow, laterRow, category) => {
    const { importFile, listCategories } = await createImporter();
    await importFile(buildCsv(['Data;Pedido;Produto;Valor', firstRow]));

    expect(await listCategories(buildCsv(['Data;Pedido;Produto;Valor', laterRow]))).toEqual([
      category,
    ]);
  });

  test('does not cancel a sale for its equal cancelled attempt', async () => {
    const bytes = buildCsv([
      'Data;Valor;Status',
      '16/05/2026;10;Cancelada',
      '16/05/2026;10;Aprovada',
    ]);
    const { importFile, listCategories } = await createImporter();
    await importFile(bytes);

    expect(await listCategories(bytes)).toEqual(['refunded', 'present']);
  });

  test.each([
    ['mercado-livre', 'present'],
    ['pix', 'new'],
  ])('with an equal amount typed that day on %s, an order is %s', async (channelId, category) => {
    const { listCategories } = await createImporter({
      sales: [buildSale({ date: '2026-05-16', channelId })],
    });

    expect(await listCategories(DELIVERED)).toEqual([category]);
  });

  test("recognizes typed and edited sales in Sobra's own export", async () => {
    const { importFile, listCategories, listSales, store } = await createImporter({
      sales: [buildSale({ description: '' })],
    });
    await importFile(DELIVERED);
    await store.dispatch(editSale(listSales()[0], { date: '2026-05-20', grossValue: 90_00 }));

    const ownExport = buildCsv([
      SOBRA_HEADER,
      "20/05/2026;'20001;Capa;1;90,00;;10,00;15,00;0,00;65,00;Mercado Livre;Revenda;Não;Pessoa física",
      '14/10/2026;;;1;100,00;0,00;0,00;0,00;0,00;100,00;;Revenda;Não;Pessoa física',
    ]);

    expect(await listCategories(ownExport)).toEqual(['present', 'present']);
  });

  test('recognizes an exchanged order under its new id', async () => {
    const { importFile, listCategories } = await createImporter();
    await importFile(DELIVERED);

    const exchange = buildExport(
      '20009;2026-06-02;Venda com solicitação de alteração;;100;-10;;-15;;75;;',
      '20009;2026-06-02;Troca entregue;1;;;;;;;Capa;100',
      '20001;2026-05-16;Devolução finalizada;1;;;;;;;Capa;100',
    );

    expect(await listCategories(exchange)).toEqual(['present']);
  });

  test.each([
    ['partly refunded', '20001;2026-05-16;Entregue;1;100;-10;;-15;-30;45;Capa;100'],
    ['cancelled without amounts', '20001;2026-05-16;Cancelada;1;;;;;;;Capa;100'],
  ])('asks to review a stored order that is now %s', async (_name, row) => {
    const { importFile, planFile, listSales } = await createImporter();
    await importFile(DELIVERED);

    expect((await planFile(buildExport(row))).orders).toMatchObject([
      { category: 'needsReview', storedSale: listSales()[0] },
    ]);
  });

  test('does not bring back an item that the owner deleted from a pack', async () => {
    const { importFile, listCategories, listSales, store } = await createImporter();
    await importFile(PACK);

    await store.dispatch(deleteSale(listSales()[0]));

    expect(await listCategories(PACK)).toEqual(['present']);
  });
});

describe('a later export', () => {
  test('updates only the fields that the owner did not edit', async () => {
    const { importFile, listSales, store } = await createImporter();
    await importFile(DELIVERED);
    await store.dispatch(editSale(listSales()[0], { shipping: 5_00 }));

    await importFile(DELIVERED_WITH_HIGHER_CHARGES);

    expect(listSales()).toMatchObject([{ feeValue: 12_00, shipping: 5_00 }]);
  });

  test("adds the refund of a returned order and keeps the owner's edits", async () => {
    const { importFile, listSales, listRefunds, getTotals, store } = await createImporter();
    const edits = { description: 'Capa azul', unitCost: 30_00, packaging: 2_00 };
    await importFile(DELIVERED);
    await store.dispatch(editSale(listSales()[0], edits));

    await importFile(RETURNED);

    expect(listSales()).toMatchObject([edits]);
    expect(listRefunds()).toMatchObject([
      { date: '2026-05-16', type: 'return', amount: 100_00, recoveredCost: 30_00 },
    ]);
    expect(computeProfit(getTotals())).toBe(-22_00);
  });

  test('refunds only what the owner has not refunded', async () => {
    const { importFile, listSales, getTotals, store } = await createImporter();
    await importFile(DELIVERED);
    await store.dispatch(
      commitLedgerChanges({
        refunds: { added: [buildRefund({ saleId: listSales()[0].id, amount: 40_00 })] },
      }),
    );

    await importFile(RETURNED);

    expect(getTotals().refunds).toBe(100_00);
  });

  test('does not bring back a refund that the owner deleted', async () => {
    const { importFile, listRefunds, listCategories, store } = await createImporter();
    await importFile(RETURNED);

    await store.dispatch(commitLedgerChanges({ refunds: { removed: listRefunds() } }));

    expect(await listCategories(RETURNED)).toEqual(['present']);
  });

  test('is not reverted by an older export of a returned order', async () => {
    const { importFile, listCategories } = await createImporter();
    await importFile(RETURNED);

    expect(await listCategories(DELIVERED_WITH_HIGHER_CHARGES)).toEqual(['present']);
  });
});
