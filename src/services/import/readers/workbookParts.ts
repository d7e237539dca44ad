// Parsers for the parts of a workbook that its sheets depend on. Each one fills `Workbook` as it reads.
import { decode, Parser } from 'saxen';

type NumberFormat = 'date' | 'percent' | 'plain';

export interface Workbook {
  visibleSheets: { name: string; relationshipId: string }[];
  entryNamesByRelationshipId: Map<string, string>;
  sharedStrings: string[];
  /** Indexed by a cell's style number. */
  numberFormats: NumberFormat[];
  uses1904Dates: boolean;
}

const BUILT_IN_PERCENT_FORMAT_IDS = ['9', '10'];
const BUILT_IN_DATE_FORMAT_IDS = ['14', '15', '16', '17', '22'];

/** Removes a namespace prefix: `x:row` is `row`. */
export function getLocalName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

export function createWorkbookParser(workbook: Workbook): Parser {
  return new Parser().on('openTag', (tagName, getAttributes) => {
    const { name = '', state = 'visible', date1904, 'r:id': relationshipId = '' } = getAttributes();
    if (getLocalName(tagName) === 'sheet' && state === 'visible') {
      workbook.visibleSheets.push({ name: decode(name), relationshipId });
    } else if (date1904 === '1' || date1904 === 'true') {
      workbook.uses1904Dates = true;
    }
  });
}

export function createRelationshipsParser(workbook: Workbook): Parser {
  return new Parser().on('openTag', (_tagName, getAttributes) => {
    const { Id: id, Target: target } = getAttributes();
    if (id && target) {
      workbook.entryNamesByRelationshipId.set(
        id,
        target.startsWith('/') ? target.slice(1) : `xl/${target}`,
      );
    }
  });
}

/** A string with rich-text runs has several `t` elements. */
export function createSharedStringsParser(workbook: Workbook): Parser {
  let sharedString = '';
  let isInsideText = false;
  return new Parser()
    .on('openTag', tagName => {
      isInsideText = getLocalName(tagName) === 't';
    })
    .on('text', text => {
      if (isInsideText) {
        sharedString += decode(text);
      }
    })
    .on('closeTag', tagName => {
      isInsideText = false;
      if (getLocalName(tagName) === 'si') {
        workbook.sharedStrings.push(sharedString.trim());
        sharedString = '';
      }
    });
}

function classifyNumberFormat(formatId: string, formatCode = ''): NumberFormat {
  const symbols = formatCode.replace(/"[^"]*"|\[[^\]]*\]|\\./g, '');
  if (BUILT_IN_DATE_FORMAT_IDS.includes(formatId) || /[dy]/i.test(symbols)) {
    return 'date';
  }
  return BUILT_IN_PERCENT_FORMAT_IDS.includes(formatId) || symbols.includes('%')
    ? 'percent'
    : 'plain';
}

export function createStylesParser(workbook: Workbook): Parser {
  const formatCodesById = new Map<string, string>();
  let isAtCellStyles = false;
  return new Parser().on('openTag', (tagName, getAttributes) => {
    const localName = getLocalName(tagName);
    const { numFmtId: formatId = '0', formatCode = '' } = getAttributes();
    if (localName === 'numFmt') {
      formatCodesById.set(formatId, decode(formatCode));
    } else if (localName === 'cellXfs') {
      isAtCellStyles = true;
    } else if (localName === 'xf' && isAtCellStyles) {
      workbook.numberFormats.push(classifyNumberFormat(formatId, formatCodesById.get(formatId)));
    }
  });
}
