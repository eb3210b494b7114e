import { CsvError } from 'csv-parse/sync';
import { isDate } from './cells/dates.js';
import { COLUMNS, recogniseColumns, REQUIRED_KINDS } from './columns.js';
import { eachCsvRow } from './csv.js';
import { HEADER_WITHIN_ROWS, MAX_COLUMNS, MAX_ROW_BYTES } from './limits.js';
import { checkColumnCount } from './rowShape.js';
import { SheetError } from './SheetError.js';

/**
 * @typedef {object} Header
 * @property {number} number its row, as a spreadsheet numbers it
 * @property {number} endOffset the first byte below it
 * @property {string} delimiter
 * @property {string[]} names
 * @property {import('./columns.js').Column[]} columns
 */

const DELIMITERS = [',', ';', '\t', '|'];

/** @param {Header} header */
const missingKinds = ({ columns }) =>
  REQUIRED_KINDS.filter((kind) => !columns.some((column) => column.kind === kind));

/**
 * @param {Buffer} csv
 * @param {string} delimiter
 */
function candidates(csv, delimiter) {
  /** @type {Header[]} */
  const found = [];
  try {
    eachCsvRow(
      csv.subarray(0, MAX_ROW_BYTES),
      delimiter,
      ({ cells, index, endOffset }) => {
        const columns = recogniseColumns(cells.slice(0, MAX_COLUMNS));
        found.push({ number: index + 1, endOffset, delimiter, names: cells, columns });
      },
      HEADER_WITHIN_ROWS,
    );
  } catch (error) {
    // Expected with the wrong delimiter. With the right one, reading the rows reports it.
    if (!(error instanceof CsvError)) throw error;
  }
  return found;
}

/**
 * Sorting a sheet can move its header down among the stops, which must not pass for a title.
 * @param {Header} row
 * @param {Header} header
 */
const isStopAbove = (row, header) =>
  row.delimiter === header.delimiter &&
  row.number < header.number &&
  row.names.filter(Boolean).length >= REQUIRED_KINDS.length &&
  header.columns.some(({ kind, index }) => kind === 'date' && isDate(row.names[index] ?? ''));

/**
 * The header is the first row, under any delimiter, that names the required columns.
 * @param {Buffer} csv
 * @returns {Header}
 */
export function findHeader(csv) {
  const topRows = DELIMITERS.flatMap((delimiter) => candidates(csv, delimiter));
  const [header] = topRows
    .filter(({ columns }) => columns.length >= 2)
    .sort((a, b) => missingKinds(a).length - missingKinds(b).length);

  if (!header) {
    throw new SheetError(
      `No header was found in the first ${HEADER_WITHIN_ROWS} rows. Put a row that names the ` +
        'columns Date, Crew, Customer and Address above the stops, and save as "CSV UTF-8".',
    );
  }
  checkColumnCount(header.number, header.names);
  const missing = missingKinds(header).map((kind) => COLUMNS[kind].names[0]);
  if (missing.length > 0) {
    throw new SheetError(
      `Row ${header.number}: the header has no ${missing.join(' or ')} column. ` +
        'Add what is missing, or give that name to the column that holds it.',
    );
  }
  const stray = topRows.find((row) => isStopAbove(row, header));
  if (stray) {
    throw new SheetError(
      `Row ${stray.number} looks like a stop, but the header is below it, in row ` +
        `${header.number}. Move the header to the top.`,
    );
  }
  return header;
}
