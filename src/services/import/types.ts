import type { SalesFile } from '../../domain/import/order';

/** A number only where a workbook stores one. */
export type Cell = string | number;

export interface Row {
  /** 1-based, counting empty rows. */
  number: number;
  cells: readonly (Cell | undefined)[];
}

export interface Sheet {
  /** Undefined for a CSV file. */
  name?: string;
  /** Empty rows are left out. */
  rows: Row[];
}

export const TABLE_FIELDS = [
  'date',
  'gross',
  'description',
  'quantity',
  'cost',
  'fee',
  'shipping',
  'packaging',
  'net',
  'status',
  'orderId',
  'channel',
  'activity',
  'invoice',
  'payer',
] as const;

export type TableField = (typeof TABLE_FIELDS)[number];

/** The 0-based column index of each field that the table has. */
export type ColumnMapping<Field extends string = TableField> = Partial<Record<Field, number>>;

export interface TableColumn {
  /** The header, or the column's letter when it has none. */
  name: string;
  /** A date or an amount from the column. Other text could identify a buyer. */
  example?: string;
}

export interface TableLayout {
  columns: TableColumn[];
  mapping: ColumnMapping;
  /** The columns of the owner's spreadsheet that hold numbers of unknown meaning. */
  unusedColumnNames: string[];
}

interface ChoiceByKind {
  sheet: string;
  grossColumn: string;
  dateOrder: 'dayFirst' | 'monthFirst';
  separator: 'thousands' | 'decimal';
  amountBasis: 'total' | 'unit';
  extraCharge: 'deduct' | 'ignore';
  netAmount: 'payout' | 'profit';
}

export type QuestionKind = keyof ChoiceByKind;
export type Choice<Kind extends QuestionKind> = ChoiceByKind[Kind];

/** Something that the file's content leaves ambiguous. */
export interface QuestionOfKind<Kind extends QuestionKind> {
  id: string;
  kind: Kind;
  /** The most likely choice comes first. */
  choices: readonly [Choice<Kind>, ...Choice<Kind>[]];
  /** The first cell that can be read in both ways. */
  example?: { columnName: string; rowNumber: number; cellText: string };
}

export type Question = { [Kind in QuestionKind]: QuestionOfKind<Kind> }[QuestionKind];

/** The owner's corrections to how a file is read. */
export interface ReadingChoices {
  /** Choices by question id. */
  answers?: Readonly<Record<string, string | undefined>>;
  /** Replaces the mapping found from the headers. */
  mapping?: ColumnMapping;
}

export interface ParseOptions extends ReadingChoices {
  signal?: { readonly aborted: boolean };
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface ParsedFile extends SalesFile {
  /** While this is not empty, `orders` is provisional: it assumes each question's first choice. */
  questions: Question[];
  /** Undefined for a marketplace export, whose columns are fixed. */
  layout?: TableLayout;
}
