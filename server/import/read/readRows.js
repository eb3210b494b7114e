import { MAX_CELLS, SHEET_MAX_ROWS } from './limits.js';
import { checkColumnCount } from './rowShape.js';
import { sharing } from './sharing.js';
import { SheetError } from './SheetError.js';
import { count } from './wording.js';

/**
 * @typedef {object} Row
 * @property {number} number As a spreadsheet numbers it.
 * @property {string[]} cells
 */

/**
 * The rows below the header, without empty ones and repeats of the header.
 * @param {import('./findHeader.js').Header} header
 */
export function readRows({ table, row: headerRow, mapping }) {
  /** @type {Row[]} */
  const rows = [];
  let skipped = 0;
  const used = Object.values(mapping.byField).flat();

  const shared = sharing();

  table.eachRowBelow(headerRow, (row) => {
    checkColumnCount(row);
    const isHeader = used.length > 0 && used.every(({ index, name }) => row.cells[index] === name);
    if (isHeader || !row.cells.some(Boolean)) skipped += 1;
    else rows.push({ number: row.number, cells: row.cells.map((text) => shared(text)) });

    if (rows.length > SHEET_MAX_ROWS) {
      throw new SheetError(
        `The sheet has more than ${count(SHEET_MAX_ROWS)} rows. Split it into several files.`,
      );
    }
    if (rows.length * mapping.columns.length > MAX_CELLS) {
      throw new SheetError(
        `The sheet has more than ${count(MAX_CELLS)} cells. Delete its unused columns, or split it.`,
      );
    }
    if (skipped > SHEET_MAX_ROWS) {
      throw new SheetError(
        `The sheet has more than ${count(SHEET_MAX_ROWS)} empty rows. Delete them.`,
      );
    }
  });
  return rows;
}
