import { buildWorkbook } from '../../../../bench/buildWorkbook';
import { parseCsv, SOBRA_HEADER } from '../../../../test/importFiles';
import { parseSalesFile } from '../parseSalesFile';

async function readOnlyOrder(header: string, row: string) {
  const { orders, questions } = await parseCsv([header, row]);
  expect(questions).toEqual([]);
  return orders[0];
}

describe('questions', () => {
  test.each([
    ['dateOrder', ['Data;Valor', '01/02/2026;10'], 'monthFirst', { date: '2026-01-02' }],
    [
      'dateOrder',
      ['Data;Valor', '01/02/2026;10', '02/13/2026;10'],
      'dayFirst',
      { date: '2026-02-01' },
    ],
    ['separator', ['Data;Valor', '16/05/2026;1.500'], 'decimal', { grossCents: 1_50 }],
    [
      'separator',
      ['Data;Valor', '16/05/2026;1.500', '16/05/2026;12.50'],
      'thousands',
      { grossCents: 1_500_00 },
    ],
    [
      'amountBasis',
      ['Data;Qtd;Total;Custo', '16/05/2026;2;50;10'],
      'unit',
      { items: [{ unitCostCents: 10_00 }] },
    ],
    [
      'amountBasis',
      ['Data;Qtd;Total;Custo', '16/05/2026;2;50;10'],
      'total',
      { items: [{ unitCostCents: 5_00 }] },
    ],
    ['amountBasis', ['Data;Qtd;Preço', '16/05/2026;2;50'], 'unit', { grossCents: 100_00 }],
    ['amountBasis', ['Data;Qtd;Valor', '16/05/2026;50;2,50'], 'unit', { grossCents: 125_00 }],
    [
      'grossColumn',
      ['Data;Qtd;Valor de venda;Total', '16/05/2026;3;50;150'],
      'Total',
      { grossCents: 150_00 },
    ],
    [
      'extraCharge',
      ['Data;Valor;Taxa;Comissão', '16/05/2026;100;4;14%'],
      'deduct',
      { feeCents: 18_00 },
    ],
    [
      'extraCharge',
      ['Data;Valor;Taxa;Desconto', '16/05/2026;100;4;10'],
      'ignore',
      { feeCents: 4_00 },
    ],
    ['netAmount', ['Data;Valor;Taxa;Líquido', '16/05/2026;100;3;95'], 'payout', { feeCents: 5_00 }],
    ['netAmount', ['Data;Valor;Taxa;Líquido', '16/05/2026;100;3;57'], 'profit', { feeCents: 3_00 }],
    [
      'netAmount',
      ['Data;Valor;Taxa;Custo;Líquido', '16/05/2026;100;3;40;51'],
      'profit',
      { feeCents: 9_00 },
    ],
    [
      'grossColumn',
      ['Data;Valor;Taxa;Total', '16/05/2026;50;5;45'],
      'Valor',
      { grossCents: 50_00 },
    ],
  ])('asks %s about %j and follows the answer %s', async (kind, lines, answer, expectedOrder) => {
    const { questions } = await parseCsv(lines);
    expect(questions).toMatchObject([{ kind }]);

    expect(await parseCsv(lines, { answers: { [questions[0].id]: answer } })).toMatchObject({
      questions: [],
      orders: { 0: expectedOrder },
    });
  });

  test('settles an ambiguous date and amount from the rest of their columns', async () => {
    const { orders, questions } = await parseCsv([
      'Data;Valor',
      '01/02/2026;1.500',
      '13/02/2026;12,50',
    ]);

    expect(questions).toEqual([]);
    expect(orders[0]).toMatchObject({ date: '2026-02-01', grossCents: 1_500_00 });
  });

  test('asks which of the sheets with dates holds the sales', async () => {
    const bytes = buildWorkbook({
      Notas: [['Comprar caixas']],
      Despesas: [
        ['Data', 'Valor'],
        ['16/05/2026', 5],
      ],
      Vendas: [
        ['Data', 'Valor'],
        ['16/05/2026', 80],
      ],
    });

    expect((await parseSalesFile(bytes)).questions).toMatchObject([
      { choices: ['Despesas', 'Vendas'] },
    ]);
    expect((await parseSalesFile(bytes, { answers: { sheet: 'Vendas' } })).orders).toMatchObject([
      { grossCents: 80_00 },
    ]);
  });
});

describe('columns', () => {
  test('offers the columns of a table with unknown headers for mapping', async () => {
    await expect(parseCsv(['Caderno', 'Quando;Quanto', '16/05/2026;10,00'])).rejects.toMatchObject({
      details: {
        layout: {
          columns: [
            { name: 'Quando', example: '16/05/2026' },
            { name: 'Quanto', example: '10,00' },
          ],
        },
      },
    });
  });

  test('lists the unused columns whose numbers may matter', async () => {
    const { layout } = await parseCsv(['Data;Cliente;Peças;Valor;Lucro', '16/05/2026;Ana;3;50;20']);

    expect(layout.unusedColumnNames).toEqual(['Peças']);
  });

  test('reads the first row of a table without a header through a mapping', async () => {
    const { orders } = await parseCsv(['16/05/2026;10,00', '17/05/2026;20,00'], {
      mapping: { date: 0, gross: 1 },
    });

    expect(orders).toMatchObject([{ grossCents: 10_00 }, { grossCents: 20_00 }]);
  });

  test('reads formatted dates and percentages of a workbook', async () => {
    const row = [
      { value: 46_158.9, format: 'date' } as const,
      1.125,
      { value: 0.5, format: 'percent' } as const,
    ];

    const { orders } = await parseSalesFile(
      buildWorkbook({ Vendas: [['Data', 'Valor', 'Taxa'], row] }),
    );

    expect(orders).toMatchObject([{ date: '2026-05-16', grossCents: 1_13, feeCents: 57 }]);
  });

  test.each([
    ['a unit price', 'Data;Qtd;Preço unitário', '16/05/2026;3;10', { grossCents: 30_00 }],
    ['a percent column', 'Data;Valor;Taxa (%)', '16/05/2026;30;4,35', { feeCents: 1_31 }],
    [
      'charges written as negatives',
      'Data;Valor;Taxa;Frete',
      '16/05/2026;30;-2;-5',
      { payoutCents: 23_00 },
    ],
    [
      "a card terminal's net amount below the listed fee",
      'Data;Bandeira;Valor;Taxa;Líquido',
      '16/05/2026;Visa;100;3;95',
      { feeCents: 5_00 },
    ],
    [
      'a net amount before shipping',
      'Data;Valor;Taxa;Líquido;Frete',
      '16/05/2026;100;5;95;20',
      { feeCents: 5_00 },
    ],
    [
      'a net amount after packaging',
      'Data;Valor;Taxa;Embalagem;Líquido;Custo',
      '16/05/2026;100;5;2;93;40',
      { feeCents: 5_00 },
    ],
    [
      'one fee as a rate and an amount',
      'Data;Valor;Taxa (%);Taxa (R$)',
      '16/05/2026;100;12%;12',
      { feeCents: 12_00 },
    ],
    [
      'the product cost beside a total cost',
      'Data;Valor;Custo do produto;Taxa;Custo total',
      '16/05/2026;100;40;5;45',
      { items: [{ unitCostCents: 40_00 }] },
    ],
    [
      'a cost of zero as unknown',
      'Data;Valor;Custo total',
      '16/05/2026;100;0,00',
      { items: [{ unitCostCents: null }] },
    ],
    [
      'the sale date beside a purchase date',
      'Data da compra;Data;Valor',
      '13/03/2026;16/05/2026;100',
      { date: '2026-05-16' },
    ],
    [
      'a net amount that is the profit',
      'Data;Valor;Taxa;Custo;Líquido',
      '16/05/2026;100;3;40;57',
      { feeCents: 3_00 },
    ],
    [
      'an id in scientific notation',
      'Data;Valor;Pedido',
      '16/05/2026;30;2,0001E+15',
      { externalId: undefined },
    ],
    [
      'a product named like a total',
      'Produto;Data;Valor',
      'Total Care;16/05/2026;30',
      { grossCents: 30_00 },
    ],
    [
      "a card terminal's payment method",
      'DATA DA VENDA;BANDEIRA;PRODUTO;VALOR BRUTO;VALOR LIQUIDO',
      '03/04/2026 10:00;Visa;Credito;1.686,000000;1.635,925800',
      { date: '2026-04-03', feeCents: 50_07, items: [{ description: '' }] },
    ],
    [
      "Mercado Pago's copy of a Mercado Livre sale",
      'Data da compra (date_created);Valor do produto (transaction_amount);Número da venda no Mercado Livre (order_id)',
      '16/05/2026;30.00;2000001',
      { outcome: 'skipped' },
    ],
  ])('reads %s', async (_name, header, row, expectedOrder) => {
    expect(await readOnlyOrder(header, row)).toMatchObject(expectedOrder);
  });

  test("reads every column of Sobra's own export", async () => {
    expect(
      await readOnlyOrder(
        SOBRA_HEADER,
        "01/02/2026;'0012;'=Capa;2;100,00;10,00;-3,50;-1,00;2,00;82,50;Pix;Produção;Sim;Empresa",
      ),
    ).toMatchObject({
      date: '2026-02-01',
      externalId: '0012',
      grossCents: 100_00,
      feeCents: -3_50,
      shippingCents: -1_00,
      packagingCents: 2_00,
      items: [{ description: '=Capa', quantity: 2, unitCostCents: 10_00 }],
      channelName: 'Pix',
      activity: 'manufacturing',
      hasInvoice: true,
      payerType: 'company',
    });
  });
});

test.each([
  ['', 'sale'],
  ['Pago', 'sale'],
  ['Não pago', 'skipped'],
  ['Cancelada', 'cancelled'],
  ['Estornada', 'returned'],
  ['Estorno parcial', 'needsReview'],
  ['Não entregue', 'needsReview'],
  ['Fiado', 'needsReview'],
  ['A ser pago', 'skipped'],
  ['Pago parcial', 'needsReview'],
  ['Pago, entrega pendente', 'needsReview'],
  ['Devolução negada', 'needsReview'],
])('classifies the status "%s" as %s', async (status, outcome) => {
  expect(await readOnlyOrder('Data;Valor;Status', `16/05/2026;10;${status}`)).toMatchObject({
    outcome,
  });
});

test.each([
  ['Tipo', 'Despesa', 'expense'],
  ['Pago?', 'Não', 'unpaid'],
  ['Obs.', 'CANCELADO', 'unknownStatus'],
  ['Produto', 'Total do dia', 'summaryRow'],
  ['Histórico', 'Saldo anterior', 'summaryRow'],
])('keeps a row whose "%s" is "%s" out of the sales', async (header, cellText, reason) => {
  const { orders } = await parseCsv([
    `Data;Valor;${header}`,
    '16/05/2026;10;',
    `16/05/2026;10;${cellText}`,
  ]);

  expect(orders).toMatchObject([{ outcome: 'sale' }, { reason }]);
});

test('reads a table of daily totals as sales', async () => {
  expect(await readOnlyOrder('Data;Descrição;Valor', '16/05/2026;Total do dia;150')).toMatchObject({
    outcome: 'sale',
  });
});

test.each([
  [';1;10', 'missingDate'],
  ['31/02/2026;1;10', 'invalidDate'],
  ['05/13/2026;1;10', 'invalidDate'],
  ['16/05/2026;1;', 'missingAmount'],
  ['16/05/2026;1;dez', 'invalidAmount'],
  ['16/05/2026;1;-10', 'amountOutOfRange'],
  ['16/05/2026;1;10000000', 'amountOutOfRange'],
  ['16/05/2026;1,5;10', 'invalidQuantity'],
  ['16/05/2026;1;10;50', 'extraCells'],
])('reports the row "%s" as %s and reads the others', async (row, cause) => {
  const { orders, problems } = await parseCsv(['Data;Qtd;Valor', '', row, '17/05/2026;1;20']);

  expect(problems).toMatchObject([{ rowNumber: 3, cause }]);
  expect(orders).toHaveLength(1);
});
