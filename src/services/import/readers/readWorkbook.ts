import type { Parser } from 'saxen';
import { ImportError } from '../importError';
import { MAX_ROW_COUNT } from '../limits';
import { mapProgressRange, type ProgressReporter } from '../progress';
import type { Row, Sheet } from '../types';
import {
  createRelationshipsParser,
  createSharedStringsParser,
  createStylesParser,
  createWorkbookParser,
  type Workbook,
} from './workbookParts';
import { createWorksheetParser } from './worksheet';
import { createEntryReader, listZipEntries } from './zip';

const WORKBOOK_ENTRY_NAME = 'xl/workbook.xml';
const FIRST_PASS_PROGRESS = 0.1;

/** Reads the visible sheets of an xlsx file. Entries come in any order, so the sheets take a second pass. */
export async function readWorkbook(
  bytes: Uint8Array,
  reportProgress: ProgressReporter,
): Promise<Sheet[]> {
  const entryNames = listZipEntries(bytes);
  if (!entryNames.includes(WORKBOOK_ENTRY_NAME)) {
    throw new ImportError('unsupported');
  }
  const readEntries = createEntryReader(bytes);

  const workbook: Workbook = {
    visibleSheets: [],
    entryNamesByRelationshipId: new Map(),
    sharedStrings: [],
    numberFormats: [],
    uses1904Dates: false,
  };
  const partParsers: [string, Parser][] = [
    [WORKBOOK_ENTRY_NAME, createWorkbookParser(workbook)],
    ['xl/_rels/workbook.xml.rels', createRelationshipsParser(workbook)],
    ['xl/sharedStrings.xml', createSharedStringsParser(workbook)],
    ['xl/styles.xml', createStylesParser(workbook)],
  ];
  await readEntries(
    new Map(partParsers.filter(([entryName]) => entryNames.includes(entryName))),
    mapProgressRange(reportProgress, 0, FIRST_PASS_PROGRESS),
  );

  let rowCount = 0;
  function appendRow(rows: Row[], row: Row): void {
    rowCount += 1;
    if (rowCount > MAX_ROW_COUNT) {
      throw new ImportError('tooManyRows');
    }
    rows.push(row);
  }

  const sheets: Sheet[] = [];
  const sheetParsers = new Map<string, Parser>();
  for (const { name, relationshipId } of workbook.visibleSheets) {
    const entryName = workbook.entryNamesByRelationshipId.get(relationshipId);
    if (entryName === undefined) {
      throw new ImportError('damaged');
    }
    const rows: Row[] = [];
    sheets.push({ name, rows });
    sheetParsers.set(
      entryName,
      createWorksheetParser(workbook, row => appendRow(rows, row)),
    );
  }
  await readEntries(sheetParsers, mapProgressRange(reportProgress, FIRST_PASS_PROGRESS, 1));
  return sheets;
}
