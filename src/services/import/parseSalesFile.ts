import type { Order, RowProblem } from '../../domain/import/order';
import { createGenericReader } from './formats/genericTable';
import { createMercadoLivreReader } from './formats/mercadoLivre';
import { createShopeeReader } from './formats/shopee';
import { ImportError, RowError } from './importError';
import { createProgressReporter, mapProgressRange, type ProgressReporter } from './progress';
import type { QuestionLog } from './questions';
import { readSheets } from './readers/readSheets';
import { chooseTable, type OrderReader, type Table } from './table';
import type { ParsedFile, ParseOptions } from './types';

/** The share of the progress bar that reading the cells takes. */
const CELL_READING_PROGRESS = 0.85;
const ORDERS_PER_PROGRESS_REPORT = 100;

function createOrderReader(table: Table, { mapping }: ParseOptions): OrderReader {
  switch (table.source) {
    case 'mercadoLivre':
      return createMercadoLivreReader(table);
    case 'shopee':
      return createShopeeReader(table);
    default:
      return createGenericReader(table, mapping);
  }
}

async function readOrders(
  { rowGroups, readOrder }: OrderReader,
  reportProgress: ProgressReporter,
): Promise<Pick<ParsedFile, 'orders' | 'problems'>> {
  const orders: Order[] = [];
  const problems: RowProblem[] = [];
  for (const [index, rows] of rowGroups.entries()) {
    if (index % ORDERS_PER_PROGRESS_REPORT === 0) {
      await reportProgress(index / rowGroups.length);
    }
    try {
      orders.push(readOrder(rows));
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      problems.push(error.problem);
    }
  }
  return { orders, problems };
}

/**
 * Reads the orders of an xlsx or CSV file, recognizing its format from the content. The result holds no buyer data.
 * Rejects with `ImportError` when the file is refused or `options.signal` aborts.
 */
export async function parseSalesFile(
  bytes: Uint8Array,
  options: ParseOptions = {},
): Promise<ParsedFile> {
  const reportProgress = createProgressReporter(options);
  const sheets = await readSheets(
    bytes,
    mapProgressRange(reportProgress, 0, CELL_READING_PROGRESS),
  );

  const questionLog: QuestionLog = { answers: options.answers, unanswered: [] };
  const table = chooseTable(sheets, questionLog);
  const reader = createOrderReader(table, options);
  if (reader.rowGroups.length === 0) {
    throw new ImportError('empty');
  }

  const { orders, problems } = await readOrders(
    reader,
    mapProgressRange(reportProgress, CELL_READING_PROGRESS, 1),
  );
  return {
    source: table.source,
    orders,
    problems,
    questions: questionLog.unanswered,
    layout: reader.layout,
  };
}
