const MEGABYTE = 1_024 * 1_024;

export const MAX_FILE_BYTES = 20 * MEGABYTE;
export const MAX_INFLATED_BYTES = 100 * MEGABYTE;
/** Counts the non-empty rows below the header. */
export const MAX_DATA_ROW_COUNT = 50_000;
/** The header is among this many leading non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** The readers stop here, before the header is known. */
export const MAX_ROW_COUNT = MAX_DATA_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;
/** Later columns are ignored. */
export const MAX_COLUMN_COUNT = 256;
