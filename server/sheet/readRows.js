import { CsvError } from 'csv-parse/sync';
import { eachCsvRow } from './csv.js';
import { MAX_COLUMNS, MAX_ROW_BYTES, SHEET_MAX_ROWS } from './limits.js';
import { SheetError } from './SheetError.js';
import { count, place } from './wording.js';

/** @import { Header } from './findHeader.js' */

/** @typedef {{ number: number, cells: string[] }} Row */

/**
 * @param {CsvError} error
 * @param {Header} header
 */
function refusalFor(error, header) {
  const rowNumber = header.number + Number(error.records) + Number(error.empty_lines);
  const index = Number(error.index);
  const cause =
    error.code === 'CSV_MAX_RECORD_SIZE'
      ? `the row runs past ${count(MAX_ROW_BYTES / 1000)} kB. Shorten it, or close the quote (") that is left open.`
      : 'the cell opens with a quote (") and does not end with one. Close the quote or remove it.';
  return new SheetError(
    `${place(rowNumber, { index, name: header.names[index] ?? '' })}: ${cause}`,
  );
}

/**
 * The rows below the header, without empty ones and repeats of the header.
 * @param {Buffer} csv
 * @param {Header} header
 * @returns {Row[]}
 */
export function readRows(csv, header) {
  /** @type {Row[]} */
  const rows = [];
  let skipped = 0;

  /** @param {{ cells: string[], index: number }} row */
  function keep({ cells, index }) {
    const number = header.number + index;
    if (cells.length > MAX_COLUMNS) {
      throw new SheetError(
        `Row ${number} has more than ${count(MAX_COLUMNS)} columns. Delete the unused ones.`,
      );
    }
    const isHeader = header.columns.every((column) => cells[column.index] === column.name);
    if (isHeader || !cells.some(Boolean)) skipped += 1;
    else rows.push({ number, cells });

    if (rows.length > SHEET_MAX_ROWS) {
      throw new SheetError(
        `The sheet has more than ${count(SHEET_MAX_ROWS)} rows. Split it into several files.`,
      );
    }
    if (skipped > SHEET_MAX_ROWS + 1) {
      throw new SheetError(
        `The sheet has more than ${count(SHEET_MAX_ROWS)} empty rows. Delete them.`,
      );
    }
  }

  try {
    // The parser is slow on rows that differ in width from its first, so it starts at the header.
    eachCsvRow(csv.subarray(header.offset), header.delimiter, keep);
  } catch (error) {
    throw error instanceof CsvError ? refusalFor(error, header) : error;
  }
  if (rows.length === 0) {
    throw new SheetError(
      `The sheet has no stops. Add them below the header, row ${header.number}.`,
    );
  }
  return rows;
}
