// Headers and values are Portuguese in either app language: the sales import recognizes them.
import type {
  Activity,
  Expense,
  ExpenseCategory,
  Refund,
  Sale,
  Withdrawal,
} from '../../domain/records';
import { computeRefundLoss } from '../../domain/refund';
import { computeFee, hasMissingCost } from '../../domain/sale';
import type { RecordByKind, RecordKind } from '../../domain/storedData';
import { formatAmountCell, formatDateCell, formatTextCell, type CsvColumn } from './csv';

/** Resolves the ids that records hold. */
export interface RecordLookups {
  channelNames: ReadonlyMap<string, string>;
  findSale(refund: Refund): Sale | undefined;
}

const ACTIVITY_NAMES: Record<Activity, string> = {
  resale: 'Revenda',
  manufacturing: 'Produção',
  service: 'Serviço',
};

const CATEGORY_NAMES: Record<ExpenseCategory, string> = {
  shipping: 'Frete',
  packaging: 'Embalagem',
  fees: 'Taxas',
  refunds: 'Devoluções',
  logistics: 'Logística',
  other: 'Outras',
};

const TAX_COLUMNS: CsvColumn<Sale | Refund>[] = [
  ['Atividade', record => ACTIVITY_NAMES[record.activity]],
  ['Nota fiscal', record => (record.hasInvoice ? 'Sim' : 'Não')],
  ['Pagador', record => (record.payerType === 'company' ? 'Empresa' : 'Pessoa física')],
];

const EXPENSE_COLUMNS: CsvColumn<Expense>[] = [
  ['Data', expense => formatDateCell(expense.date)],
  ['Categoria', expense => CATEGORY_NAMES[expense.category]],
  ['Valor da despesa', expense => formatAmountCell(expense.amount)],
  ['Anotação', expense => formatTextCell(expense.note)],
];

const WITHDRAWAL_COLUMNS: CsvColumn<Withdrawal>[] = [
  ['Data', withdrawal => formatDateCell(withdrawal.date)],
  ['Valor da retirada', withdrawal => formatAmountCell(withdrawal.amount)],
  ['Anotação', withdrawal => formatTextCell(withdrawal.note)],
];

function listSaleColumns({ channelNames }: RecordLookups): CsvColumn<Sale>[] {
  return [
    ['Data', sale => formatDateCell(sale.date)],
    ['Nº do pedido', sale => formatTextCell(sale.externalId)],
    ['Descrição', sale => formatTextCell(sale.description)],
    ['Quantidade', sale => String(sale.quantity)],
    ['Valor da venda', sale => formatAmountCell(sale.grossValue)],
    ['Custo unitário', sale => formatAmountCell(sale.unitCost)],
    ['Taxa', sale => formatAmountCell(computeFee(sale))],
    ['Frete', sale => formatAmountCell(sale.shipping)],
    ['Embalagem', sale => formatAmountCell(sale.packaging)],
    ['Lucro', sale => formatAmountCell(hasMissingCost(sale) ? null : sale.netProfit)],
    ['Canal', sale => formatTextCell(channelNames.get(sale.channelId ?? ''))],
    ...TAX_COLUMNS,
  ];
}

function listRefundColumns({ findSale }: RecordLookups): CsvColumn<Refund>[] {
  return [
    ['Data', refund => formatDateCell(refund.date)],
    ['Tipo', refund => (refund.type === 'return' ? 'Devolução' : 'Cancelamento')],
    ['Valor devolvido', refund => formatAmountCell(refund.amount)],
    ['Custo recuperado', refund => formatAmountCell(refund.recoveredCost)],
    ['Taxas recuperadas', refund => formatAmountCell(refund.recoveredFees)],
    ['Efeito no lucro', refund => formatAmountCell(-computeRefundLoss(refund))],
    ['Motivo', refund => formatTextCell(refund.reason)],
    ['Data da venda', refund => formatDateCell(findSale(refund)?.date)],
    ['Nº do pedido', refund => formatTextCell(findSale(refund)?.externalId)],
    ['Descrição', refund => formatTextCell(findSale(refund)?.description)],
    ...TAX_COLUMNS,
    ['Comprovante', refund => formatTextCell(refund.attachmentName)],
  ];
}

export function getColumnsByKind(lookups: RecordLookups): {
  [Kind in RecordKind]: CsvColumn<RecordByKind[Kind]>[];
} {
  return {
    sales: listSaleColumns(lookups),
    expenses: EXPENSE_COLUMNS,
    refunds: listRefundColumns(lookups),
    withdrawals: WITHDRAWAL_COLUMNS,
  };
}
