import { decode, Parser, type Attributes } from 'saxen';
import { convertSerialDate } from '../cells/dateText';
import { MAX_COLUMN_COUNT } from '../limits';
import type { Cell, Row } from '../types';
import { getLocalName, type Workbook } from './workbookParts';

const DAYS_FROM_1900_TO_1904 = 1_462;
const LETTER_COUNT = 26;
const CHAR_CODE_A = 65;

/** Returns the 0-based column of a cell reference: `AB7` is 27. */
function getColumnIndex(reference: string): number {
  let columnNumber = 0;
  for (let index = 0; reference.charCodeAt(index) >= CHAR_CODE_A; index += 1) {
    columnNumber = columnNumber * LETTER_COUNT + reference.charCodeAt(index) - CHAR_CODE_A + 1;
  }
  return columnNumber - 1;
}

/** Returns the letters of a 0-based column: 27 is `AB`. */
export function getColumnLetters(columnIndex: number): string {
  const prefix =
    columnIndex < LETTER_COUNT ? '' : getColumnLetters(Math.floor(columnIndex / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode(CHAR_CODE_A + (columnIndex % LETTER_COUNT));
}

/** A date or a percentage is a number with a format. It becomes text, so that it cannot pass as an amount. */
function convertNumber(value: number, styleIndex: number, workbook: Workbook): Cell {
  switch (workbook.numberFormats[styleIndex]) {
    case 'date':
      return (
        convertSerialDate(value + (workbook.uses1904Dates ? DAYS_FROM_1900_TO_1904 : 0)) ?? value
      );
    case 'percent':
      return `${(value * 100).toFixed(2)}%`;
    default:
      return value;
  }
}

function convertCell(
  text: string,
  { t: type = 'n', s: style = '0' }: Attributes,
  workbook: Workbook,
): Cell {
  if (type === 's') {
    return workbook.sharedStrings[Number(text)] ?? '';
  }
  return type === 'n' && Number.isFinite(Number(text))
    ? convertNumber(Number(text), Number(style), workbook)
    : decode(text).trim();
}

/** Calls `onRow` for each row that is not empty. Rows and cells may omit their references. */
export function createWorksheetParser(workbook: Workbook, onRow: (row: Row) => void): Parser {
  let rowNumber = 0;
  let cells: Cell[] = [];
  let columnIndex = -1;
  let cellAttributes: Attributes = {};
  let cellText = '';
  let isInsideValue = false;

  return new Parser()
    .on('openTag', (tagName, getAttributes) => {
      const localName = getLocalName(tagName);
      isInsideValue = localName === 'v' || localName === 't';
      if (localName === 'c') {
        cellAttributes = getAttributes();
        columnIndex = cellAttributes.r ? getColumnIndex(cellAttributes.r) : columnIndex + 1;
        cellText = '';
      } else if (localName === 'row') {
        rowNumber = Number(getAttributes().r) || rowNumber + 1;
        cells = [];
        columnIndex = -1;
      }
    })
    .on('text', text => {
      if (isInsideValue) {
        cellText += text;
      }
    })
    .on('closeTag', tagName => {
      const localName = getLocalName(tagName);
      isInsideValue = false;
      if (localName === 'c' && cellText !== '' && columnIndex < MAX_COLUMN_COUNT) {
        cells[columnIndex] = convertCell(cellText, cellAttributes, workbook);
      } else if (localName === 'row' && cells.some(cell => cell !== '')) {
        onRow({ number: rowNumber, cells });
      }
    });
}
