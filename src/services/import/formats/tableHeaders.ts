// Headers are written as `normalizeHeader` returns them.
import type { ImportSource } from '../../../domain/import/order';
import { mapColumns, normalizeHeader } from '../cells/cellText';
import type { ColumnMapping, Row, TableField } from '../types';

/** Any of these can be the gross amount, so a table with two of them raises a question. */
export const VAGUE_GROSS_HEADERS = [
  'valor total',
  'vlr total',
  'valor final',
  'total',
  'valor da venda',
  'valor de venda',
  'valor venda',
  'valor cobrado',
  'vendido por',
  'valor',
  'vlr',
  'valor pago',
  'receita',
  'faturamento',
  'entrada',
  'preco de venda',
  'preco',
  'amount',
  'revenue',
  'price',
];

/** A column that may be deducted from the gross amount. */
export const CHARGE_HEADER_PATTERN =
  /\b(taxa|tarifa|comiss|imposto|juros|desconto|cupom|frete|embalage|tax|fee|discount)/;

const TABLE_HEADERS: Record<TableField, readonly string[]> = {
  date: [
    'data da venda',
    'data de venda',
    'data venda',
    'data da transacao',
    'data do pedido',
    'data da compra date created',
    'data e hora',
    'data hora',
    'data',
    'data da compra',
    'data de criacao',
    'data do pagamento',
    'data de pagamento',
    'dt',
    'dia',
    'sale date',
    'order date',
    'date',
  ],
  gross: [
    'valor bruto',
    'total da venda',
    'valor da transacao',
    'valor do pedido',
    'total do pedido',
    'valor do produto transaction amount',
    'receita bruta',
    'total bruto',
    'bruto',
    'preco total',
    'gross amount',
    'gross',
    ...VAGUE_GROSS_HEADERS,
    'valor unitario',
    'preco unitario',
    'valor unit',
    'preco unit',
    'valor un',
    'preco un',
    'vlr unit',
    'vlr un',
    'unit price',
  ],
  description: [
    'descricao',
    'descricao do produto',
    'nome do produto',
    'produto',
    'produto servico',
    'servico',
    'mercadoria',
    'peca',
    'item',
    'descricao da operacao reason',
    'description',
    'product',
  ],
  quantity: [
    'quantidade',
    'qtd',
    'qtde',
    'qtd vendida',
    'quantidade vendida',
    'quant',
    'qnt',
    'unidades',
    'quantity',
    'qty',
  ],
  cost: [
    'custo unitario',
    'custo unit',
    'custo un',
    'custo por unidade',
    'custo',
    'custo do produto',
    'preco de custo',
    'valor de custo',
    'preco de compra',
    'valor de compra',
    'unit cost',
    'cost',
    // Last, because beside another cost column these include the fees.
    'custo total',
    'total cost',
  ],
  fee: [
    'taxa',
    'taxas',
    'valor taxa',
    'valor da taxa',
    'taxa aplicada valor',
    'desconto de mdr',
    'tarifa do mercado pago mercadopago fee',
    'tarifa',
    'tarifas',
    'comissao',
    'fee',
    'fees',
    'taxa %',
    '% taxa',
    'comissao %',
    'fee %',
  ],
  shipping: [
    'frete',
    'valor do frete',
    'custo do frete',
    'custo de envio',
    'frete shipping cost',
    'shipping',
  ],
  packaging: ['embalagem', 'custo da embalagem', 'packaging'],
  net: [
    'valor liquido',
    'liquido',
    'total liquido',
    'valor total recebido net received amount',
    'net amount',
    'net',
  ],
  status: [
    'status',
    'ultimo status',
    'status da venda',
    'status do pedido',
    'status da transacao',
    'status da operacao status',
    'situacao',
  ],
  orderId: [
    'n do pedido',
    'no do pedido',
    'n pedido',
    'numero do pedido',
    'id do pedido',
    'codigo do pedido',
    'codigo da transacao',
    'id da transacao',
    'numero da transacao do mercado pago operation id',
    'stone id',
    'identificador',
    'n da venda',
    'numero da venda',
    'codigo da venda',
    'pedido',
    'nsu',
    'order id',
    'order',
    'id',
  ],
  channel: ['canal', 'canal de venda', 'plataforma', 'channel'],
  activity: ['atividade', 'activity'],
  invoice: ['nota fiscal', 'nf', 'nf e', 'invoice'],
  payer: ['pagador', 'payer'],
};

/** A file is from the first source whose headers it has in full. */
const SOURCE_SIGNATURES: readonly [ImportSource, string[]][] = [
  ['mercadoLivre', ['receita por produtos']],
  ['shopee', ['id do pedido', 'subtotal do produto']],
  ['sobra', ['valor da venda', 'custo unitario', 'embalagem', 'lucro', 'atividade', 'pagador']],
  ['cardTerminal', ['bandeira']],
  ['cardTerminal', ['nsu']],
  ['cardTerminal', ['valor do produto transaction amount']],
];

const KNOWN_HEADERS = new Set([
  ...Object.values(TABLE_HEADERS).flat(),
  ...SOURCE_SIGNATURES.flatMap(([, headers]) => headers),
]);

export function isKnownHeader(header: string): boolean {
  return KNOWN_HEADERS.has(header);
}

export function countKnownHeaders(cells: Row['cells']): number {
  return cells.filter(cell => isKnownHeader(normalizeHeader(cell))).length;
}

export function detectSource(headers: readonly string[]): ImportSource {
  const match = SOURCE_SIGNATURES.find(([, signature]) =>
    signature.every(header => headers.includes(header)),
  );
  return match?.[0] ?? 'spreadsheet';
}

export function mapTableColumns(headers: readonly string[]): ColumnMapping {
  // In a card terminal's report, "Produto" is the payment method.
  const isCardTerminal = detectSource(headers) === 'cardTerminal';
  return mapColumns(
    headers.map(header => (isCardTerminal && header === 'produto' ? '' : header)),
    TABLE_HEADERS,
  );
}
