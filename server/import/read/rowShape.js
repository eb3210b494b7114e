import { isDate } from './cells/dates.js';
import { REQUIRED_FIELDS } from './fields.js';
import { MAX_COLUMNS } from './limits.js';
import { SheetError } from './SheetError.js';
import { columnLetter, count, place } from './wording.js';

/**
 * @import { Sheet } from './openSheet.js'
 * @import { Row } from './readRows.js'
 */

/** @param {Row} row */
export function checkColumnCount({ number, cells }) {
  if (cells.length > MAX_COLUMNS) {
    throw new SheetError(
      `Row ${number} has more than ${count(MAX_COLUMNS)} columns. Delete the unused ones.`,
    );
  }
}

/**
 * A stray quote and a later inch mark make valid CSV, with the rows between them in one cell.
 * @param {string} cell
 * @param {string} delimiter
 */
function holdsRows(cell, delimiter) {
  if (!cell.includes('\n') || cell.split(delimiter).length < REQUIRED_FIELDS.length) return false;
  return cell
    .split('\n')
    .flatMap((line) => line.split(delimiter))
    .some((piece) => isDate(piece.trim()));
}

/**
 * Makes the check that a row's cells lie under the right column names.
 * @param {Sheet} sheet
 * @returns {(row: Row) => void}
 */
export function shapeCheckFor({ rows, headerRow: { cells: names }, delimiter }) {
  // A workbook's cells cannot shift.
  if (!delimiter) return () => {};

  // Some exports end every row with a delimiter. On a few rows only, it means shifted cells.
  const narrowest = rows.reduce((least, row) => Math.min(least, row.cells.length), Infinity);
  const maxWidth = Math.max(names.length, narrowest);

  return ({ number, cells }) => {
    const index = cells.findIndex((cell) => holdsRows(cell, delimiter));
    if (index >= 0) {
      throw new SheetError(
        `${place(number, { index, name: names[index] ?? '' })}: the cell seems to hold the rows ` +
          'below it. Close or remove its opening quote ("), or take out its line breaks.',
      );
    }
    if (cells.length > maxWidth || cells.slice(names.length).some(Boolean)) {
      const separator = delimiter === '\t' ? 'a tab' : `"${delimiter}"`;
      throw new SheetError(
        `Row ${number}, column ${columnLetter(names.length)}: the row has ${cells.length} cells ` +
          `and the header ${names.length}. Put quotes around text that holds ${separator}, ` +
          'or remove the extra cells.',
      );
    }
  };
}
