import { isUtf8 } from 'node:buffer';
import { CsvError, parse } from 'csv-parse/sync';
import { tidy } from './cells/text.js';
import { HEADER_WITHIN_ROWS, MAX_ROW_BYTES } from './limits.js';
import { SheetError } from './SheetError.js';
import { count, place } from './wording.js';

/**
 * @import { Table } from './findHeader.js'
 * @import { Row } from './readRows.js'
 */

const DELIMITERS = [',', ';', '\t', '|'];
const NEWLINE = 0x0a;
const ROW_SIZE = `${count(MAX_ROW_BYTES / 1000)} kB`;
/** Excel hides this line, so it must not count as a row. */
const SEPARATOR_HINT = /^"?sep=.*\n/i;

/** @param {Uint8Array} bytes */
function decode(bytes) {
  // UTF-16 without its mark passes for UTF-8, with a zero after each letter.
  if (isUtf8(bytes) && bytes[1] !== 0) return new TextDecoder().decode(bytes);
  throw new SheetError(
    'The file is not UTF-8 text or an .xlsx workbook. In Excel choose Save As, then ' +
      '"Excel Workbook", without a password, or "CSV UTF-8".',
  );
}

/**
 * Calls `onRow` with each row that is not an empty line.
 * @param {Buffer} csv With \n line ends.
 * @param {{ delimiter: string, firstNumber: number, maxRows?: number }} options
 * @param {(row: Row, endOffset: number) => void} onRow
 */
function eachRow(csv, { delimiter, firstNumber, maxRows }, onRow) {
  parse(csv, {
    delimiter,
    record_delimiter: '\n',
    to: maxRows,
    max_record_size: MAX_ROW_BYTES,
    relax_column_count: true,
    skip_empty_lines: true,
    // Together these allow the inch mark in 3.5" and still refuse text after a closing quote.
    relax_quotes: true,
    trim: true,
    on_record: (cells, { records, empty_lines: emptyLines, bytes }) => {
      onRow({ number: firstNumber + records + emptyLines - 1, cells: cells.map(tidy) }, bytes);
      return null;
    },
  });
}

/**
 * The parser's own size limit leaves out delimiters, so it would read millions of empty cells.
 * @param {Buffer} csv
 * @returns {number | undefined} How far to parse to learn the row of the first overlong line.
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
 * @param {Row} header
 */
function refusalFor(error, header) {
  const rowNumber = header.number + 1 + Number(error.records) + Number(error.empty_lines);
  const index = Number(error.index);
  const cause =
    error.code === 'CSV_MAX_RECORD_SIZE'
      ? `the row runs past ${ROW_SIZE}. Shorten it, or close the quote (") that is left open.`
      : 'the cell opens with a quote (") and does not end with one. Close the quote or remove it.';
  return new SheetError(
    `${place(rowNumber, { index, name: header.cells[index] ?? '' })}: ${cause}`,
  );
}

/**
 * @param {Buffer} csv
 * @param {string} delimiter
 * @returns {Table}
 */
function tableOf(csv, delimiter) {
  /** @type {Map<Row, number>} */
  const endOffsets = new Map();
  try {
    const options = { delimiter, firstNumber: 1, maxRows: HEADER_WITHIN_ROWS };
    eachRow(csv.subarray(0, MAX_ROW_BYTES), options, (row, end) => endOffsets.set(row, end));
  } catch (error) {
    // Expected with the wrong delimiter. With the right one, reading the rows reports it.
    if (!(error instanceof CsvError)) throw error;
  }

  return {
    delimiter,
    topRows: [...endOffsets.keys()],
    eachRowBelow(header, onRow) {
      // The parser is slow on rows that differ in width from its first, so it must not see a title.
      const body = csv.subarray(endOffsets.get(header));
      const cutOff = cutOffInOverlongLine(body);
      try {
        eachRow(body.subarray(0, cutOff), { delimiter, firstNumber: header.number + 1 }, onRow);
      } catch (error) {
        throw error instanceof CsvError ? refusalFor(error, header) : error;
      }
      if (cutOff) throw new SheetError(`A row runs past ${ROW_SIZE}. Shorten it.`);
    },
  };
}

/**
 * The file under each delimiter. Its header shows which is the right one.
 * @param {Uint8Array} bytes
 */
export function csvTables(bytes) {
  const csv = Buffer.from(decode(bytes).replace(/\r\n?/g, '\n').replace(SEPARATOR_HINT, ''));
  return DELIMITERS.map((delimiter) => tableOf(csv, delimiter));
}
