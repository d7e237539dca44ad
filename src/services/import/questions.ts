import { readText } from './cells/cellText';
import type { Table } from './table';
import type { Choice, Question, QuestionKind, QuestionOfKind, ReadingChoices, Row } from './types';

export interface QuestionLog extends Pick<ReadingChoices, 'answers'> {
  unanswered: Question[];
}

/** Returns the owner's answer. Without one, it logs `question` and returns its first choice. */
export function resolveQuestion<Kind extends QuestionKind>(
  log: QuestionLog,
  question: QuestionOfKind<Kind>,
): Choice<Kind> {
  const answer = question.choices.find(choice => choice === log.answers?.[question.id]);
  if (answer === undefined) {
    log.unanswered.push(question as Question);
  }
  return answer ?? question.choices[0];
}

/** Asks how to read a column, with the cell of `row` as the example. */
export function resolveColumnQuestion<Kind extends QuestionKind>(
  table: Table,
  row: Row,
  columnIndex: number | undefined,
  kind: Kind,
  choices: QuestionOfKind<Kind>['choices'],
): Choice<Kind> {
  return resolveQuestion(table.questionLog, {
    id: `${kind}-${columnIndex}`,
    kind,
    choices,
    example: {
      columnName: table.columnNames[columnIndex ?? 0] ?? '',
      rowNumber: row.number,
      cellText: readText(row, columnIndex),
    },
  });
}

/** Returns a function that asks about a column on its first call, so that a column that no row makes ambiguous raises no question. */
export function createLazyQuestion<Kind extends QuestionKind>(
  table: Table,
  columnIndex: number | undefined,
  kind: Kind,
  choices: QuestionOfKind<Kind>['choices'],
): (row: Row) => Choice<Kind> {
  let answer: Choice<Kind> | undefined;
  return row => (answer ??= resolveColumnQuestion(table, row, columnIndex, kind, choices));
}
