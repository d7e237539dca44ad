import { paginateRows } from './paginateRows';

const ROW = { height: 10, isGroupedWithPrevious: false };
const GROUPED_ROW = { height: 10, isGroupedWithPrevious: true };

test('fills the first page and then the taller pages', () => {
  expect(paginateRows(Array(6).fill(ROW), 20, 30).map(page => page.length)).toEqual([2, 3, 1]);
});

test('moves a row to the next page with the rows that are grouped with it', () => {
  expect(paginateRows([ROW, ROW, GROUPED_ROW, GROUPED_ROW], 30, 30)).toEqual([
    [ROW],
    [ROW, GROUPED_ROW, GROUPED_ROW],
  ]);
});

test('leaves the first page empty when no row fits on it', () => {
  expect(paginateRows([ROW], 5, 30)).toEqual([[], [ROW]]);
});
