import type { ProblemCause, RowProblem } from '../../domain/import/order';
import type { Row, TableLayout } from './types';

export type ImportErrorCode =
  | 'cancelled'
  | 'unreadable'
  | 'empty'
  | 'fileTooLarge'
  | 'contentTooLarge'
  | 'tooManyRows'
  | 'pdf'
  | 'legacyExcel'
  | 'passwordProtected'
  | 'unsupported'
  | 'damaged'
  | 'unbalancedQuotes'
  | 'incompleteExport'
  | 'missingDateColumn'
  | 'missingAmountColumn';

interface ImportErrorDetails {
  rowNumber?: number;
  /** Set when the owner can resolve the error by mapping the columns. */
  layout?: TableLayout;
  cause?: unknown;
}

/** The whole file is refused. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly details: ImportErrorDetails;

  constructor(code: ImportErrorCode, details: ImportErrorDetails = {}) {
    super(`Cannot import the file: ${code}`);
    this.name = 'ImportError';
    this.code = code;
    this.details = details;
  }
}

const MAX_CELL_TEXT_LENGTH = 40;

/** One order is refused; the rest of the file is still read. */
export class RowError extends Error {
  readonly problem: RowProblem;

  constructor(row: Row, cause: ProblemCause, cellText?: string) {
    super(`Cannot read row ${row.number}: ${cause}`);
    this.name = 'RowError';
    this.problem = {
      rowNumber: row.number,
      cause,
      cellText: cellText?.slice(0, MAX_CELL_TEXT_LENGTH),
    };
  }
}
