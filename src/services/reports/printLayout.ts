// Printed dimensions in CSS pixels. The stylesheet and the pagination both read them.

/**
 * A4 with 12 mm margins is 703 × 1031 in Chromium and about 659 × 967 in WebKit, which prints at 90 dpi.
 * The page fits both.
 */
export const PAGE = { width: 650, height: 950, footerHeight: 32, spareHeight: 16 };

/** `baseHeight` excludes the lines of the owner's name. */
export const HEADER = { baseHeight: 100, nameWidth: 310, fontSize: 12, lineHeight: 18 };

/** `spacing` is a row's vertical padding plus its border. */
export const ROW = { fontSize: 11, lineHeight: 15, spacing: 7 };

export const CASH_BOOK = { descriptionWidth: 274, amountWidth: 100, tilesHeight: 72 };

export const SECTION_TITLE_HEIGHT = 40;
export const NOTE_LINE_HEIGHT = 14;

export function getRowHeight(lineCount: number): number {
  return lineCount * ROW.lineHeight + ROW.spacing;
}
