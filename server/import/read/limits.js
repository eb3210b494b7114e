export { SHEET_MAX_BYTES, SHEET_MAX_ROWS } from '../../forms/sheet.js';

export const MAX_COLUMNS = 256;
export const MAX_ROW_BYTES = 64_000;
export const HEADER_WITHIN_ROWS = 50;
/** Rows times columns, empty cells included. */
export const MAX_CELLS = 2_000_000;
/** What a workbook may unpack to. */
export const WORKBOOK_MAX_BYTES = 32 * 2 ** 20;
