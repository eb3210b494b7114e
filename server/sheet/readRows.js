import { CsvError } from 'csv-parse/sync';
import { eachCsvRow } from './csv.js';
import { MAX_ROW_BYTES, SHEET_MAX_ROWS } from './limits.js';
import { checkColumnCount } from './rowShape.js';
import { SheetError } from './SheetError.js';
import { count, place } from './wording.js';

/** @import { Header } from './findHeader.js' */

/** @typedef {{ number: number, cells: string[] }} Row */

const NEWLINE = 0x0a;
const ROW_SIZE = `${count(MAX_ROW_BYTES / 1000)} kB`;

/**
 * The parser's own size limit leaves out delimiters, so it would read millions of empty cells.
 * @param {Buffer} csv
 * @returns {number | undefined} how far to parse to learn the row of the first overlong line
 */
function cutOffInOverlongLine(csv) {
  for (let start = 0; start + MAX_ROW_BYTES < csv.length;) {
    const next = csv.lastIndexOf(NEWLINE, start + MAX_ROW_BYTES) + 1;
    if (next <= start) return start + 2 * MAX_ROW_BYTES;
    start = next;
  }
  return undefined;
}

/**
 * @param {CsvError} error
 * @param {Header} header
 */
function refusalFor(error, header) {
  const rowNumber = header.number + 1 + Number(error.records) + Number(error.empty_lines);
  const index = Number(error.index);
  const cause =
    error.code === 'CSV_MAX_RECORD_SIZE'
      ? `the row runs past ${ROW_SIZE}. Shorten it, or close the quote (") that is left open.`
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
    const number = header.number + 1 + index;
    checkColumnCount(number, cells);
    const isHeader = header.columns.every((column) => cells[column.index] === column.name);
    if (isHeader || !cells.some(Boolean)) skipped += 1;
    else rows.push({ number, cells });

    if (rows.length > SHEET_MAX_ROWS) {
      throw new SheetError(
        `The sheet has more than ${count(SHEET_MAX_ROWS)} rows. Split it into several files.`,
      );
    }
    if (skipped > SHEET_MAX_ROWS) {
      throw new SheetError(
        `The sheet has more than ${count(SHEET_MAX_ROWS)} empty rows. Delete them.`,
      );
    }
  }

  // The parser is slow on rows that differ in width from its first, so it must not see a title.
  const body = csv.subarray(header.endOffset);
  const cutOff = cutOffInOverlongLine(body);
  try {
    eachCsvRow(body.subarray(0, cutOff), header.delimiter, keep);
  } catch (error) {
    throw error instanceof CsvError ? refusalFor(error, header) : error;
  }
  if (cutOff) throw new SheetError(`A row runs past ${ROW_SIZE}. Shorten it.`);
  if (rows.length === 0) {
    throw new SheetError(
      `The sheet has no stops. Add them below the header, row ${header.number}.`,
    );
  }
  return rows;
}
