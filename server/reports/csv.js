import { BYTE_ORDER_MARK, csvLines } from '../import/download.js';

/** @typedef {string | number | null} Cell */

/**
 * A report may be printed on a terminal, where a note's control characters would be commands.
 * @param {Cell[][]} rows
 */
export const reportLines = (rows) =>
  csvLines(
    rows.map((row) =>
      row.map((cell) => (typeof cell === 'string' ? cell.replace(/[^\P{Cc}\t\n]/gu, ' ') : cell)),
    ),
  );

/** @param {Cell[][]} rows The header first. */
export const reportFile = (rows) => BYTE_ORDER_MARK + reportLines(rows);

/**
 * Such as 1052.50, which a spreadsheet can sum.
 * @param {number | null} cents
 */
export const moneyCell = (cents) => (cents === null ? null : (cents / 100).toFixed(2));
