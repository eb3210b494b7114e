import { isUtf8 } from 'node:buffer';
import { CsvError, parse } from 'csv-parse/sync';
import { isDate } from './cells/dates.js';
import { tidy } from './cells/text.js';
import { HEADER_WITHIN_ROWS, MAX_ROW_BYTES, SHEET_MAX_ROWS } from './limits.js';
import { SheetError } from './SheetError.js';
import { columnLetter, count, place } from './wording.js';

/** @import { Row, Table } from './openSheet.js' */

const DELIMITERS = [',', ';', '\t', '|'];
/** Excel hides this line, so it must not count as a row. */
const SEPARATOR_HINT = /^"?sep=.*\n/i;
/** A row of a route sheet has at least a date, a crew, a customer and an address. */
const FEWEST_CELLS = 4;

/**
 * @param {string} csv With \n line ends.
 * @param {{ delimiter: string, to?: number }} options
 * @param {(row: Row) => void} onRow
 */
function eachRow(csv, options, onRow) {
  let raggedEmptyRows = 0;
  parse(csv, {
    ...options,
    record_delimiter: '\n',
    max_record_size: MAX_ROW_BYTES,
    relax_column_count: true,
    skip_empty_lines: true,
    // Together these allow the inch mark in 3.5" and still refuse text after a closing quote.
    relax_quotes: true,
    trim: true,
    on_record(cells, { records, empty_lines: emptyLines, error }) {
      // The parser builds an error for each row that is not as wide as the first, which is slow.
      if (error && !cells.some(Boolean) && ++raggedEmptyRows > SHEET_MAX_ROWS) {
        throw new SheetError(
          `The sheet has more than ${count(SHEET_MAX_ROWS)} empty rows. Delete them.`,
        );
      }
      onRow({ number: records + emptyLines, cells: cells.map(tidy) });
      return null;
    },
  });
}

/**
 * @param {CsvError} error
 * @param {Row} header
 */
function refusalFor(error, header) {
  const rowNumber = 1 + Number(error.records) + Number(error.empty_lines);
  const index = Number(error.index);
  const cause =
    error.code === 'CSV_MAX_RECORD_SIZE'
      ? `the row runs past ${MAX_ROW_BYTES / 1000} kB. Shorten it, or close the quote (") that is left open.`
      : 'the cell opens with a quote (") and does not end with one. Close the quote or remove it.';
  return new SheetError(`${place(rowNumber, { index, name: header.cells[index] })}: ${cause}`);
}

/**
 * A stray quote and a later inch mark make valid CSV, with the rows between them in one cell. Such
 * a cell holds a date between delimiters, or a line as wide as the header.
 * @param {string} cell
 * @param {string} delimiter
 * @param {number} width The header's.
 */
function holdsRows(cell, delimiter, width) {
  if (!cell.includes('\n') || cell.split(delimiter).length < FEWEST_CELLS) return false;
  const lines = cell.split('\n').map((line) => line.split(delimiter));
  return (
    lines.flat().some((piece) => isDate(piece.trim())) ||
    lines.slice(1).some((line) => line.length === width && line.every((one) => one[0] !== ' '))
  );
}

/**
 * Refuses the first row whose cells do not lie under their columns' names.
 * @param {Row[]} rows
 * @param {string[]} names
 * @param {string} delimiter
 */
function checkAlignment(rows, names, delimiter) {
  // Some exports end every row with a delimiter. On a few rows only, it means shifted cells.
  const narrowest = rows.reduce((least, row) => Math.min(least, row.cells.length), Infinity);
  for (const { number, cells } of rows) {
    const index = cells.findIndex((cell) => holdsRows(cell, delimiter, names.length));
    if (index >= 0) {
      throw new SheetError(
        `${place(number, { index, name: names[index] })}: the cell seems to hold the rows below ` +
          'it. Close or remove its opening quote ("), or take out its line breaks.',
      );
    }
    if (cells.length > Math.max(names.length, narrowest) || cells.slice(names.length).join('')) {
      throw new SheetError(
        `Row ${number}, column ${columnLetter(names.length)}: the row has ${cells.length} cells ` +
          `and the header ${names.length}. Put quotes around text that holds ` +
          `${delimiter === '\t' ? 'a tab' : `"${delimiter}"`}, or remove the extra cells.`,
      );
    }
  }
}

/**
 * @param {string} csv
 * @param {string} delimiter
 * @returns {Table}
 */
function tableOf(csv, delimiter) {
  /** @type {Row[]} */
  const topRows = [];
  try {
    const options = { delimiter, to: HEADER_WITHIN_ROWS };
    eachRow(csv.slice(0, MAX_ROW_BYTES), options, (row) => topRows.push(row));
  } catch (error) {
    // Expected with the wrong delimiter. With the right one, reading the rows reports it.
    if (!(error instanceof CsvError)) throw error;
  }
  return {
    topRows,
    eachRow(onRow, header) {
      try {
        eachRow(csv, { delimiter }, onRow);
      } catch (error) {
        throw error instanceof CsvError ? refusalFor(error, header) : error;
      }
    },
    checkAlignment: (rows, names) => checkAlignment(rows, names, delimiter),
  };
}

/**
 * The file under each delimiter. Its header shows which is the right one.
 * @param {Uint8Array} bytes
 */
export function csvTables(bytes) {
  // UTF-16 without its mark passes for UTF-8, with a zero after each letter.
  if (!isUtf8(bytes) || bytes[1] === 0) {
    throw new SheetError(
      'The file is not UTF-8 text or an .xlsx workbook. In Excel choose Save As, then ' +
        '"Excel Workbook", without a password, or "CSV UTF-8".',
    );
  }
  const csv = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n').replace(SEPARATOR_HINT, '');
  return DELIMITERS.map((delimiter) => tableOf(csv, delimiter));
}
