// Finds what marks a row as not a plain sale outside its status column.
import type { Classification } from '../../../domain/import/order';
import { readText } from '../cells/cellText';
import type { Table } from '../table';
import type { Row } from '../types';

interface RowMarker extends Classification {
  /** The text of the cell that marks the row. */
  status: string;
}

interface MarkerRule extends Classification {
  headerPattern: RegExp;
  labelPattern: RegExp;
}

/** Mercado Pago's report repeats Mercado Livre's sales. */
const MERCADO_LIVRE_RULE: MarkerRule = {
  headerPattern: /^(numero|n|codigo|id) d[aeo] (venda|pedido) [nd]o mercado li[vb]re/,
  labelPattern: /./,
  outcome: 'skipped',
  reason: 'mercadoLivreOrder',
};

const SPREADSHEET_RULES: readonly MarkerRule[] = [
  MERCADO_LIVRE_RULE,
  {
    headerPattern: /^(tipo|categoria|moviment|operacao|natureza|lancamento|entrada saida|type)/,
    labelPattern: /^(saida|despesa|gasto|compra|expense)s?\b/,
    outcome: 'skipped',
    reason: 'expense',
  },
  {
    headerPattern: /^(pago|pagou|recebido|paid)$/,
    labelPattern: /^(nao|n|no|falso|false)$/,
    outcome: 'skipped',
    reason: 'unpaid',
  },
  {
    headerPattern: /^(obs|anotac|notes?$|(forma de )?pagamento$)/,
    labelPattern: /cancel|devol|estorn|reembols|fiado|nao pag|pendente/,
    outcome: 'needsReview',
    reason: 'unknownStatus',
  },
];

/** Matches a whole cell, so that a product such as `Total Care` is a sale. */
const SUMMARY_LABEL_PATTERN =
  /^((sub)?total|soma|saldo)( (d[aeo] .+|geral|mensal|semanal|anterior|inicial|final))?:?$/i;

function findSummaryLabel({ cells }: Row): string | undefined {
  return cells.map(String).find(text => SUMMARY_LABEL_PATTERN.test(text));
}

export function createMarkerFinder(
  table: Table,
  dataRows: readonly Row[],
): (row: Row) => RowMarker | undefined {
  const isSpreadsheet = table.source === 'spreadsheet';
  const columnRules = (isSpreadsheet ? SPREADSHEET_RULES : [MERCADO_LIVRE_RULE]).flatMap(rule =>
    table.headers.flatMap((header, columnIndex) =>
      rule.headerPattern.test(header) ? { ...rule, columnIndex } : [],
    ),
  );
  // In a table that holds only daily totals, they are the sales.
  const canHaveSummaryRows = isSpreadsheet && !dataRows.every(findSummaryLabel);

  return row => {
    const rule = columnRules.find(({ labelPattern, columnIndex }) =>
      labelPattern.test(table.readLabel(row, columnIndex)),
    );
    if (rule) {
      return {
        outcome: rule.outcome,
        reason: rule.reason,
        status: readText(row, rule.columnIndex),
      };
    }
    const status = canHaveSummaryRows && findSummaryLabel(row);
    return status ? { outcome: 'needsReview', reason: 'summaryRow', status } : undefined;
  };
}
