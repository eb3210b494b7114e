import { isDate } from './cells/dates.js';
import { REQUIRED_KINDS } from './columns.js';
import { MAX_COLUMNS } from './limits.js';
import { SheetError } from './SheetError.js';
import { columnLetter, count, place } from './wording.js';

/**
 * @import { Header } from './findHeader.js'
 * @import { Row } from './readRows.js'
 */

/** @param {number} rowNumber @param {string[]} cells */
export function checkColumnCount(rowNumber, cells) {
  if (cells.length > MAX_COLUMNS) {
    throw new SheetError(
      `Row ${rowNumber} has more than ${count(MAX_COLUMNS)} columns. Delete the unused ones.`,
    );
  }
}

/**
 * A stray quote and a later inch mark make valid CSV, with the rows between them in one cell.
 * @param {string} cell
 * @param {string} delimiter
 */
function holdsRows(cell, delimiter) {
  if (!cell.includes('\n') || cell.split(delimiter).length < REQUIRED_KINDS.length) return false;
  return cell
    .split('\n')
    .flatMap((line) => line.split(delimiter))
    .some((piece) => isDate(piece.trim()));
}

/**
 * Makes the check that a row's cells lie under the right column names.
 * @param {Row[]} rows
 * @param {Header} header
 * @returns {(row: Row) => void}
 */
export function shapeCheckFor(rows, { names, delimiter }) {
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
