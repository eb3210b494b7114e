import { isDate } from './cells/dates.js';
import { REQUIRED_FIELDS } from './fields.js';
import { HEADER_WITHIN_ROWS, MAX_COLUMNS } from './limits.js';
import { headerKey, mapColumns, unusedColumns } from './mapping.js';
import { checkColumnCount } from './rowShape.js';
import { SheetError } from './SheetError.js';

/**
 * @import { Choices, Mapping } from './mapping.js'
 * @import { Row } from './readRows.js'
 */

/**
 * One way to see a file as rows: CSV under one delimiter, or one tab of a workbook.
 * @typedef {object} Table
 * @property {Row[]} topRows
 * @property {(header: Row, onRow: (row: Row) => void) => void} eachRowBelow
 * @property {string} [delimiter]
 * @property {string} [tab]
 * @property {Set<number>} [hiddenRows]
 */

/** @typedef {{ table: Table, row: Row, mapping: Mapping }} Header */

/**
 * @typedef {object} ColumnOptions
 * @property {Choices} [columns]
 * @property {Map<string, Choices>} [remembered] Earlier choices, by header key.
 */

/** @param {Row} row */
const filledCells = ({ cells }) => cells.filter(Boolean).length;

/** @param {Header} header */
const faults = ({ mapping }) => mapping.missing.length + mapping.unknown.length;

/** @param {Header} header */
const namesFields = ({ mapping }) => mapping.columns.length - unusedColumns(mapping).length >= 2;

/**
 * A header in words that we do not know, which the owner can still match to the fields.
 * @param {Header} header
 */
const looksLikeNames = ({ row }) => filledCells(row) >= 3 && !row.cells.some(isDate);

/**
 * Sorting a sheet can move its header down among the stops, which must not pass for a title.
 * @param {Header} header
 */
const stopAbove = ({ table, row, mapping }) =>
  table.topRows.find(
    (above) =>
      above.number < row.number &&
      filledCells(above) >= REQUIRED_FIELDS.length &&
      mapping.byField.date.some(({ index }) => isDate(above.cells[index] ?? '')),
  );

/**
 * The header is the first row, of any table, that names the required fields, or else the nearest.
 * @param {Table[]} tables
 * @param {ColumnOptions} options
 * @returns {Header & { otherTabs: string[] }} `otherTabs` also have a usable header.
 */
export function findHeader(tables, { columns, remembered }) {
  const candidates = tables.flatMap((table) =>
    table.topRows.map((row) => {
      const names = row.cells.slice(0, MAX_COLUMNS);
      const choices = { ...remembered?.get(headerKey(names)), ...columns };
      return { table, row, mapping: mapColumns(names, choices) };
    }),
  );
  const [header] = [
    ...candidates.filter(namesFields).sort((a, b) => faults(a) - faults(b)),
    ...candidates.filter(looksLikeNames).sort((a, b) => filledCells(b.row) - filledCells(a.row)),
  ];
  if (!header) {
    throw new SheetError(
      `No header was found in the first ${HEADER_WITHIN_ROWS} rows. Put a row that names the ` +
        'columns Date, Crew, Customer and Address above the stops, and save as .xlsx or "CSV UTF-8".',
    );
  }
  checkColumnCount(header.row);
  const stray = stopAbove(header);
  if (stray) {
    throw new SheetError(
      `Row ${stray.number} looks like a stop, but the header is below it, in row ` +
        `${header.row.number}. Move the header to the top.`,
    );
  }
  const usable = candidates.filter((one) => one.table !== header.table && faults(one) === 0);
  return { ...header, otherTabs: [...new Set(usable.flatMap(({ table }) => table.tab ?? []))] };
}
