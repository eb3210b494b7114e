/** Finds a file's header and rows, which the owner can look at even when their cells are refused. */
import { isDate } from './cells/dates.js';
import { csvTables } from './csv.js';
import { HEADER_WITHIN_ROWS, MAX_CELLS, MAX_COLUMNS } from './limits.js';
import { SHEET_MAX_BYTES, SHEET_MAX_ROWS } from './limits.js';
import { mapColumns, rememberedFor } from './mapping.js';
import { SheetError } from './SheetError.js';
import { count } from './wording.js';
import { workbookTables } from './workbook.js';

/**
 * @import { Choices, Mapping } from './mapping.js'
 * @typedef {{ number: number, cells: string[], isHidden?: boolean }} Row Numbered from 1.
 * @typedef {{ table: Table, header: Row, mapping: Mapping }} Candidate
 * @typedef {ReturnType<typeof openSheet>} OpenSheet
 */

/**
 * One way to see a file as rows: CSV under one delimiter, or one tab of a workbook.
 * @typedef {object} Table
 * @property {string} [tab]
 * @property {Row[]} topRows
 * @property {(onRow: (row: Row) => void, header: Row) => void} eachRow
 * @property {(rows: Row[], names: string[]) => void} [checkAlignment] Only CSV's cells can shift.
 */

/**
 * The owner's choices, which take the place of the reader's guesses.
 * @typedef {object} HeaderOptions
 * @property {number} [headerRow]
 * @property {Choices} [columns]
 * @property {Map<string, Choices>} [remembered] Earlier choices by header key, the oldest first.
 */

const MEGABYTES = `${SHEET_MAX_BYTES / 2 ** 20} MB`;

/** @param {Row} row */
const filledCells = ({ cells }) => cells.filter(Boolean).length;

/** A total has no word but its own name. @param {string[]} cells */
const isTotal = (cells) => /^\P{L}*(grand |sub)?totals?\P{L}*$/iu.test(cells.join());

/** @param {Candidate} candidate */
const faults = ({ mapping }) => mapping.missing.length + mapping.unknown.length;

/**
 * The header is the first row, of any table, that names the required columns. Failing that, it is
 * the row without a date that names most of them, so that the owner can choose the others.
 * @param {Candidate[]} candidates
 * @param {number} [headerRow]
 */
function findHeader(candidates, headerRow) {
  const isLikely = (/** @type {Row} */ row) =>
    headerRow ? row.number === headerRow : filledCells(row) > 1 && !row.cells.some(isDate);
  const found =
    candidates.find(
      (one) => faults(one) === 0 && one.header.number === (headerRow ?? one.header.number),
    ) ??
    candidates
      .filter(({ header }) => isLikely(header))
      .sort((a, b) => faults(a) - faults(b) || filledCells(b.header) - filledCells(a.header))[0];
  if (found) return found;
  throw new SheetError(
    headerRow
      ? `Row ${headerRow} cannot be the header, which is a filled row among the first ${HEADER_WITHIN_ROWS}.`
      : `No header was found in the first ${HEADER_WITHIN_ROWS} rows. Put a row that names the ` +
          'columns, such as Customer and Address, above the others, and save as .xlsx or "CSV UTF-8".',
  );
}

/**
 * The rows below the header, without empty ones, totals and repeats of the header.
 * @param {Candidate} candidate
 */
function rowsBelow({ table, header, mapping }) {
  /** @type {Row[]} */
  const rows = [];
  let characters = 0;
  const used = Object.values(mapping.byField).flat();
  /** @param {string} what */
  const tooMuch = (what) =>
    new SheetError(`The sheet has more than ${what}. Delete what is not needed, or split it.`);

  table.eachRow((row) => {
    const { number, cells } = row;
    if (number < header.number || !cells.some(Boolean)) return;
    if (cells.length > MAX_COLUMNS) throw tooMuch(`${MAX_COLUMNS} columns in row ${number}`);
    const isRepeat = used.length > 0 && used.every(({ index, name }) => cells[index] === name);
    if (number === header.number || isRepeat || isTotal(cells)) return;
    if (rows.push(row) > SHEET_MAX_ROWS) throw tooMuch(`${count(SHEET_MAX_ROWS)} rows`);
    if (rows.length * header.cells.length > MAX_CELLS) throw tooMuch(`${count(MAX_CELLS)} cells`);
    // A workbook stores a text once, however many cells show it.
    for (const text of cells) characters += text.length;
    if (characters > SHEET_MAX_BYTES) throw tooMuch(`${MEGABYTES} of text`);
  }, header);
  return rows;
}

/**
 * Opens CSV or .xlsx, whatever the file is called.
 * @param {Uint8Array} bytes
 * @param {HeaderOptions} options
 */
export function openSheet(bytes, { headerRow, columns, remembered }) {
  if (bytes.length > SHEET_MAX_BYTES) {
    throw new SheetError(`The file is larger than ${MEGABYTES}. Split it into several files.`);
  }
  const isZip = Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));
  const candidates = (isZip ? workbookTables(bytes) : csvTables(bytes)).flatMap((table) =>
    table.topRows.map((header) => {
      const names = header.cells.slice(0, MAX_COLUMNS);
      const choices = { ...rememberedFor(names, remembered), ...columns };
      return { table, header, mapping: mapColumns(names, choices) };
    }),
  );
  const found = findHeader(candidates, headerRow);
  const usable = candidates.filter((one) => one.table !== found.table && faults(one) === 0);
  const otherTabs = [...new Set(usable.flatMap(({ table }) => table.tab ?? []))];
  return { ...found, rows: rowsBelow(found), otherTabs };
}
