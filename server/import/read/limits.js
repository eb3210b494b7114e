export { SHEET_MAX_BYTES, SHEET_MAX_ROWS } from '../../../src/utils/rules/limits.js';

export const MAX_COLUMNS = 256;
export const MAX_ROW_BYTES = 64_000;
export const HEADER_WITHIN_ROWS = 50;

export const LINE_MAX_CHARACTERS = 200;
export const NOTE_MAX_CHARACTERS = 2_000;

// A phone stores a crew-day as one value, with its notes and photo list, and Android cannot read
// back a value of 2 MB.
export const CREW_DAY_MAX_STOPS = 500;
export const CREW_DAY_MAX_BYTES = 750_000;

// Rows times columns, empty cells included. In a workbook, all of the tabs count.
export const MAX_CELLS = 2_000_000;
// What a workbook may unpack to.
export const WORKBOOK_MAX_BYTES = 32 * 2 ** 20;
