export interface MeasuredRow {
  /** An upper bound on the printed height, in pixels. */
  height: number;
  /** Forbids a page break between this row and the previous one. */
  isGroupedWithPrevious: boolean;
}

function measureGroup(rows: readonly MeasuredRow[], index: number): number {
  const nextHeight = rows[index + 1]?.isGroupedWithPrevious ? measureGroup(rows, index + 1) : 0;
  return (rows[index]?.height ?? 0) + nextHeight;
}

/** Distributes `rows` over pages in order. The first page always exists, and is empty if no row fits in `firstPageHeight`. */
export function paginateRows<Row extends MeasuredRow>(
  rows: readonly Row[],
  firstPageHeight: number,
  pageHeight: number,
): Row[][] {
  let page: Row[] = [];
  let freeHeight = firstPageHeight;
  const pages = [page];
  rows.forEach((row, index) => {
    if (!row.isGroupedWithPrevious && measureGroup(rows, index) > freeHeight) {
      page = [];
      pages.push(page);
      freeHeight = pageHeight;
    }
    page.push(row);
    freeHeight -= row.height;
  });
  return pages;
}
