import { MERCADO_LIVRE_HEADER, parseCsv } from '../../../../test/importFiles';

describe('Mercado Livre', () => {
  test.each([
    ['blank amounts on a cancellation', 'Cancelada;1;;;;;;', 'skipped'],
    [
      'blank amounts on a return that paid the seller',
      'Devolução. Te demos o dinheiro;1;;;;;;',
      'needsReview',
    ],
    ['no payout and no refund', 'Entregue;1;10;-2;;-9;;-1', 'needsReview'],
    ['a return that keeps its shipping income', 'Devolvido;1;100;-10;8;;-90;8', 'returned'],
    ['a partial refund', 'Entregue;1;100;-10;;;-30;60', 'needsReview'],
    ['a pack without its item rows', 'Pacote de 2 produtos;;100;-10;;;;90', 'needsReview'],
  ])('classifies %s', async (_name, cells, outcome) => {
    const { orders } = await parseCsv([MERCADO_LIVRE_HEADER, `20001;2026-05-16;${cells};Capa;100`]);

    expect(orders).toMatchObject([{ outcome }]);
  });

  test('refuses an export without its Total column', async () => {
    await expect(
      parseCsv(['Data da venda;Estado;Receita por produtos', '2026-05-16;Entregue;10']),
    ).rejects.toMatchObject({ code: 'incompleteExport' });
  });
});

describe('Shopee', () => {
  const header =
    'ID do pedido;Data de criação do pedido;Status do pedido;Status da Devolução / Reembolso;Quantidade;Returned quantity;Subtotal do produto;Taxa de comissão;Taxa de serviço';

  async function readOrders(...rows: string[]) {
    return (await parseCsv([header, ...rows.map(row => `A1;2026-05-16;Concluído;${row}`)])).orders;
  }

  test('reads the fees of an older export', async () => {
    expect(await readOrders(';1;0;100.00;14.00;6.00')).toMatchObject([{ payoutCents: 80_00 }]);
  });

  test('recognizes a refund written with a non-breaking space', async () => {
    expect(await readOrders('Solicitação\u00A0aprovada;1;1;100.00;0;0')).toMatchObject([
      { outcome: 'returned' },
    ]);
  });

  test.each([
    ['one of two items', ['Solicitação aprovada;1;1;60.00;7.00;3.00', ';1;0;40.00;7.00;3.00']],
    ['one of two units', ['Solicitação aprovada;2;1;60.00;7.00;3.00']],
  ])('leaves the return of %s for review', async (_name, rows) => {
    expect(await readOrders(...rows)).toMatchObject([
      { outcome: 'needsReview', reason: 'partialRefund' },
    ]);
  });
});
