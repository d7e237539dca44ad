import { EXPENSE_PERIODS, type ExpenseTableRow } from '../../domain/expenseTable';
import { formatDecimal, sumBy } from '../../domain/money';
import { estimateAmountWidthEm } from '../../theme/typography';

const CELL_GAP_EM = 0.6;
const MIN_CELL_WIDTH_EM = 3.6;
const LABEL_WIDTH_EM = 8;
/** Amounts shrink to this fraction of their size before the labels move to a line of their own. */
const MIN_INLINE_SCALE = 0.85;

export interface TableLayout {
  /** True when each label sits above its three amounts. */
  isStacked: boolean;
  fontSize: number;
  columnWidths: number[];
}

/** Fits the three amount columns side by side in `width`, whatever their digits and the text size. */
export function computeTableLayout(
  rows: readonly ExpenseTableRow[],
  width: number,
  preferredFontSize: number,
): TableLayout {
  const widthsEm = EXPENSE_PERIODS.map(period =>
    Math.max(
      MIN_CELL_WIDTH_EM,
      ...rows.map(row => estimateAmountWidthEm(formatDecimal(row[period])) + CELL_GAP_EM),
    ),
  );
  const totalEm = sumBy(widthsEm, widthEm => widthEm);
  const inlineWidth = width - LABEL_WIDTH_EM * preferredFontSize;
  const isStacked = inlineWidth / totalEm < preferredFontSize * MIN_INLINE_SCALE;
  const pixelsPerEm = (isStacked ? width : inlineWidth) / totalEm;
  return {
    isStacked,
    fontSize: Math.min(preferredFontSize, pixelsPerEm),
    columnWidths: widthsEm.map(widthEm => widthEm * pixelsPerEm),
  };
}
