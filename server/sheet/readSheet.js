import { groupByKind } from './columns.js';
import { checkCrewDaySizes } from './crewDaySize.js';
import { dateReaderFor } from './dateOrder.js';
import { findHeader } from './findHeader.js';
import { SHEET_MAX_BYTES } from './limits.js';
import { readRows } from './readRows.js';
import { readStop } from './readStop.js';
import { RowFields } from './RowFields.js';
import { shapeCheckFor } from './rowShape.js';
import { SheetError } from './SheetError.js';
import { columnLetter, excerpt } from './wording.js';

/**
 * @import { Header } from './findHeader.js'
 * @import { Row } from './readRows.js'
 */

/**
 * Missing text is ''.
 * @typedef {object} SheetStop
 * @property {string} date YYYY-MM-DD
 * @property {string} crew
 * @property {string} customerName
 * @property {string} streetLine
 * @property {string} addressLine the street line with city, state and zip
 * @property {number | null} lat
 * @property {number | null} lng
 * @property {string | null} windowStart HH:mm
 * @property {string | null} windowEnd HH:mm
 * @property {string[]} services
 * @property {number | null} estMinutes
 * @property {string} instructions
 * @property {string} accessNotes
 */

const BAD_ROWS_LISTED = 5;
/** Excel hides this line, so it must not count as a row. */
const SEPARATOR_HINT = /^"?sep=.*\n/i;

/** @param {Uint8Array} bytes */
function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new SheetError(
      'The file is not UTF-8 text. In Excel choose Save As, then "CSV UTF-8"; ' +
        'in Google Sheets choose File, Download, then "Comma-separated values".',
    );
  }
}

/**
 * Reads on past a bad row, so that several can be fixed at once.
 * @param {Row[]} rows
 * @param {(row: Row) => SheetStop} read
 */
function readAll(rows, read) {
  const stops = [];
  /** @type {string[]} */
  const problems = [];
  for (const row of rows) {
    try {
      stops.push(read(row));
    } catch (error) {
      if (!(error instanceof SheetError)) throw error;
      const listIsFull = problems.length === BAD_ROWS_LISTED;
      problems.push(listIsFull ? 'Later rows have problems too.' : error.message);
      if (listIsFull) break;
    }
  }
  if (problems.length > 0) throw new SheetError(problems.join('\n'));
  return stops;
}

/**
 * @param {Row[]} rows
 * @param {Header} header
 */
const ignoredColumns = (rows, { names, columns }) =>
  names.flatMap((name, index) => {
    if (columns.some((column) => column.index === index)) return [];
    if (name) return [excerpt(name)];
    return rows.some(({ cells }) => cells[index]) ? [`unnamed column ${columnLetter(index)}`] : [];
  });

/**
 * Reads a whole route sheet, or throws a SheetError.
 * @param {Uint8Array} bytes
 * @param {{ dates?: import('./cells/dates.js').DateOrder }} [options]
 * @returns {{ stops: SheetStop[], ignoredColumns: string[] }} the stops in sheet order
 */
export function readSheet(bytes, { dates } = {}) {
  if (bytes.length > SHEET_MAX_BYTES) {
    throw new SheetError(
      `The file is larger than ${SHEET_MAX_BYTES / 2 ** 20} MB. Split it into several files.`,
    );
  }
  const csv = Buffer.from(decode(bytes).replace(/\r\n?/g, '\n').replace(SEPARATOR_HINT, ''));
  const header = findHeader(csv);
  const rows = readRows(csv, header);

  const columnsByKind = groupByKind(header.columns);
  const readDate = dateReaderFor(rows, columnsByKind.get('date') ?? [], dates);
  const checkShape = shapeCheckFor(rows, header);
  const stops = readAll(rows, (row) => {
    checkShape(row);
    return readStop(new RowFields(row, columnsByKind), readDate);
  });
  checkCrewDaySizes(stops, rows);

  return { stops, ignoredColumns: ignoredColumns(rows, header) };
}
